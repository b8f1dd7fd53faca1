import { Button, Group, Text } from '@mantine/core';
import { hasPermission, type Inspection } from '@tallywalk/core';
import { useState } from 'react';
import { useSetupData } from '../../api/bootstrap';
import { useCurrentUser } from '../../api/session';
import { DividedList } from '../../components/DividedList';
import { EmailStatusChip } from '../../components/EmailStatusChip';
import { SectionCard } from '../../components/SectionCard';
import { TextLink } from '../../components/TextLink';
import { SendScoreDialog } from './SendScoreDialog';

export function RecipientsCard({ inspection }: { inspection: Inspection }) {
  const isAdmin = hasPermission(useCurrentUser().role, 'manageSetup');
  const siteEmails = useSetupData().siteById.get(inspection.siteId)?.recipientEmails ?? [];
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <SectionCard title="Score e-mails">
      {inspection.recipients.length === 0 && (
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
      {siteEmails.length > 0 && (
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
