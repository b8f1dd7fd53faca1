import { Alert, Button, Group, Text } from '@mantine/core';
import { canSendScore, hasPermission, type Inspection, listScoreRecipients } from '@tallywalk/core';
import { useState } from 'react';
import { useRefreshSetupData, useSetupData } from '../../api/bootstrap';
import { useCurrentUser } from '../../api/session';
import { DividedList } from '../../components/DividedList';
import { EmailStatusChip } from '../../components/EmailStatusChip';
import { SectionCard } from '../../components/SectionCard';
import { TextLink } from '../../components/TextLink';
import { useI18n } from '../../hooks/useI18n';
import { SendScoreDialog } from './SendScoreDialog';

export function RecipientsCard({ inspection }: { inspection: Inspection }) {
  const { t } = useI18n();
  const { role } = useCurrentUser();
  const isAdmin = hasPermission(role, 'manageSetup');
  const site = useSetupData().siteById.get(inspection.siteId);
  const siteEmails = site?.recipientEmails ?? [];
  // A summary does not repeat a score that its recipient already has.
  const nextRecipients = listScoreRecipients(site, inspection).filter(
    ({ email, isInSummary }) =>
      !isInSummary || inspection.recipients.every((entry) => entry.email !== email),
  );
  const unsentText =
    siteEmails.length > 0
      ? t('console.scoreEmails.notSent')
      : t('console.scoreEmails.noRecipients');
  const isWaitingForAdmin = inspection.isScoreWithheld && siteEmails.length > 0;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const refreshSetupData = useRefreshSetupData();

  function openDialog() {
    // The server sends to the stored list, which an admin may have changed since it was loaded.
    void refreshSetupData();
    setIsDialogOpen(true);
  }

  return (
    <SectionCard title={t('console.scoreEmails.title')}>
      {isWaitingForAdmin && (
        <Alert role="note" color="orange" p="sm" title={t('console.scoreEmails.withheld.title')}>
          {t('console.scoreEmails.withheld.text')}
        </Alert>
      )}
      {!isWaitingForAdmin && inspection.recipients.length === 0 && (
        <Text c="dimmed">
          {inspection.isInternal ? t('common.internalUse.notice') : unsentText}
        </Text>
      )}
      <DividedList>
        {inspection.recipients.map(({ email, ...state }) => (
          <Group component="li" key={email} justify="space-between" gap="4px 10px">
            <Text size="sm">{email}</Text>
            <EmailStatusChip {...state} />
          </Group>
        ))}
      </DividedList>
      {isAdmin && inspection.emailStatus === 'failed' && (
        <Text size="sm" mt="sm" data-print="hidden">
          <TextLink to="/emails?status=failed">{t('console.scoreEmails.logLink')}</TextLink>
        </Text>
      )}
      {nextRecipients.length > 0 && canSendScore(role, inspection) && (
        <Button variant="outline" fullWidth mt="sm" data-print="hidden" onClick={openDialog}>
          {t('console.scoreEmails.send')}
        </Button>
      )}
      {isDialogOpen && (
        <SendScoreDialog
          inspectionId={inspection.id}
          recipients={nextRecipients}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </SectionCard>
  );
}
