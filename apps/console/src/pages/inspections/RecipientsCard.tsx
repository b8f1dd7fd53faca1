import { Group, Text } from '@mantine/core';
import { hasPermission, type Inspection } from '@tallywalk/core';
import { useCurrentUser } from '../../api/session';
import { DividedList } from '../../components/DividedList';
import { EmailStatusChip } from '../../components/EmailStatusChip';
import { SectionCard } from '../../components/SectionCard';
import { TextLink } from '../../components/TextLink';

export function RecipientsCard({ inspection }: { inspection: Inspection }) {
  const isAdmin = hasPermission(useCurrentUser().role, 'manageSetup');
  return (
    <SectionCard title="Score e-mails">
      {inspection.recipients.length === 0 && (
        <Text c="dimmed">No recipients are set for this site</Text>
      )}
      <DividedList>
        {inspection.recipients.map(({ email, status }) => (
          <Group component="li" key={email} justify="space-between" wrap="nowrap" gap="xs">
            <Text size="sm">{email}</Text>
            <EmailStatusChip status={status} />
          </Group>
        ))}
      </DividedList>
      {inspection.emailStatus === 'failed' && (
        <Text size="sm" c="dimmed" mt="sm">
          {isAdmin ? (
            <TextLink to="/emails">Send it again from the e-mail log</TextLink>
          ) : (
            'Ask an admin to send the failed e-mail again.'
          )}
        </Text>
      )}
    </SectionCard>
  );
}
