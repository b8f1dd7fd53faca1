import { Text } from '@mantine/core';
import { formatCount, type QueuedEmailsReply } from '@tallywalk/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { requestJson } from '../../api/client';
import { DividedList } from '../../components/DividedList';
import { showError, showSuccess } from '../../components/notifications';
import { FormDialog } from '../../forms/FormDialog';
import { EMAIL_LOG_KEY } from '../setup/email-log/emailLogQuery';

interface SendScoreDialogProps {
  inspectionId: string;
  recipientEmails: string[];
  onClose: () => void;
}

export function SendScoreDialog({ inspectionId, recipientEmails, onClose }: SendScoreDialogProps) {
  const queryClient = useQueryClient();
  const sendScore = useMutation({
    mutationFn: () =>
      requestJson<QueuedEmailsReply>(`/inspections/${inspectionId}/send-score`, { method: 'POST' }),
    onSuccess: ({ queuedCount }) => {
      showSuccess(
        queuedCount > 0
          ? `Sending the score to ${formatCount(queuedCount, 'recipient')}`
          : 'The score is already waiting to be sent',
      );
      onClose();
      void queryClient.invalidateQueries({ queryKey: ['inspections'] });
      void queryClient.invalidateQueries({ queryKey: [EMAIL_LOG_KEY] });
    },
    onError: (error) => showError(error),
  });

  return (
    <FormDialog
      title="Send the score?"
      submitLabel="Send"
      isSaving={sendScore.isPending}
      onSubmit={() => sendScore.mutate()}
      onClose={onClose}
    >
      <Text>It goes to everyone who is on this site’s list now, even if they already have it.</Text>
      <DividedList>
        {recipientEmails.map((email) => (
          <Text component="li" key={email} size="sm">
            {email}
          </Text>
        ))}
      </DividedList>
    </FormDialog>
  );
}
