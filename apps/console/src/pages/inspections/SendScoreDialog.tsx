import { Group, Text } from '@mantine/core';
import type { Inspection, QueuedEmailsReply } from '@tallywalk/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { requestJson } from '../../api/client';
import { DividedList } from '../../components/DividedList';
import { EmailStatusChip } from '../../components/EmailStatusChip';
import { showError, showSuccess } from '../../components/notifications';
import { FormDialog } from '../../forms/FormDialog';
import { useI18n } from '../../hooks/useI18n';
import { EMAIL_LOG_KEY } from '../setup/email-log/emailLogQuery';

interface SendScoreDialogProps {
  inspectionId: string;
  recipients: Inspection['recipients'];
  onClose: () => void;
}

export function SendScoreDialog({ inspectionId, recipients, onClose }: SendScoreDialogProps) {
  const { t } = useI18n();
  const queryClient = useQueryClient();
  const sendScore = useMutation({
    mutationFn: () =>
      requestJson<QueuedEmailsReply>(`/inspections/${inspectionId}/send-score`, { method: 'POST' }),
    onSuccess: ({ queuedCount }) => {
      showSuccess(
        queuedCount > 0
          ? t('console.scoreEmails.queued', { count: queuedCount })
          : t('console.scoreEmails.alreadyQueued'),
      );
      onClose();
      void queryClient.invalidateQueries({ queryKey: ['inspections'] });
      void queryClient.invalidateQueries({ queryKey: [EMAIL_LOG_KEY] });
    },
    onError: (error) => showError(error),
  });

  return (
    <FormDialog
      title={t('console.scoreEmails.dialog.title')}
      submitLabel={t('console.scoreEmails.dialog.submit')}
      isSaving={sendScore.isPending}
      onSubmit={() => sendScore.mutate()}
      onClose={onClose}
    >
      <Text>{t('console.scoreEmails.dialog.text')}</Text>
      <DividedList>
        {recipients.map(({ email, ...state }) => (
          <Group component="li" key={email} justify="space-between" gap="4px 10px">
            <Text size="sm">{email}</Text>
            {state.isInSummary && <EmailStatusChip {...state} />}
          </Group>
        ))}
      </DividedList>
    </FormDialog>
  );
}
