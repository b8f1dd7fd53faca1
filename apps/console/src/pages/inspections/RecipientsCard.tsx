import { Alert, Button, Group, Text } from '@mantine/core';
import { canSendScore, hasPermission, type Inspection } from '@tallywalk/core';
import { useState } from 'react';
import { useSetupData } from '../../api/bootstrap';
import { useCurrentUser } from '../../api/session';
import { DividedList } from '../../components/DividedList';
import { EmailStatusChip } from '../../components/EmailStatusChip';
import { SectionCard } from '../../components/SectionCard';
import { TextLink } from '../../components/TextLink';
import { SendScoreDialog } from './SendScoreDialog';

export function RecipientsCard({ inspection }: { inspection: Inspection }) {
  const { role } = useCurrentUser();
  const isAdmin = hasPermission(role, 'manageSetup');
  const siteEmails = useSetupData().siteById.get(inspection.siteId)?.recipientEmails ?? [];
  const isWaitingForAdmin = inspection.isScoreWithheld && siteEmails.length > 0;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <SectionCard title="Score e-mails">
      {isWaitingForAdmin && (
        <Alert role="note" color="orange" p="sm" title="This score is waiting for an admin">
          The inspection is dated after its inspector was deactivated or given another role, so it
          hasn’t been e-mailed. It counts in reports.
        </Alert>
      )}
      {!isWaitingForAdmin && inspection.recipients.length === 0 && (
        <Text c="dimmed">
          {siteEmails.length > 0
            ? 'This score hasn’t been e-mailed to anyone'
            : 'No recipients are set for this site'}
        </Text>
      )}
      <DividedList>
        {inspection.recipients.map(({ email, status, willRetry }) => (
          <Group component="li" key={email} justify="space-between" wrap="nowrap" gap="xs">
            <Text size="sm">{email}</Text>
            <EmailStatusChip status={status} willRetry={willRetry} />
          </Group>
        ))}
      </DividedList>
      {isAdmin && inspection.emailStatus === 'failed' && (
        <Text size="sm" mt="sm" data-print="hidden">
          <TextLink to="/emails?status=failed">The e-mail log has the reason</TextLink>
        </Text>
      )}
      {siteEmails.length > 0 && canSendScore(role, inspection) && (
        <Button
          variant="outline"
          fullWidth
          mt="sm"
          data-print="hidden"
          onClick={() => setIsDialogOpen(true)}
        >
          Send the score
        </Button>
      )}
      {isDialogOpen && (
        <SendScoreDialog
          inspectionId={inspection.id}
          recipientEmails={siteEmails}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </SectionCard>
  );
}
