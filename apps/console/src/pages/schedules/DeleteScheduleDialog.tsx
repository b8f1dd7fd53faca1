import { Text } from '@mantine/core';
import type { Schedule } from '@tallywalk/core';
import { useMutation } from '@tanstack/react-query';
import { requestJson } from '../../api/client';
import { showError, showSuccess } from '../../components/notifications';
import { FormDialog } from '../../forms/FormDialog';
import { useI18n } from '../../hooks/useI18n';
import { useRefreshSchedules } from './scheduleWrites';

interface DeleteScheduleDialogProps {
  schedule: Schedule;
  onClose: () => void;
}

export function DeleteScheduleDialog({
  schedule: { id, name },
  onClose,
}: DeleteScheduleDialogProps) {
  const { t } = useI18n();
  const refreshSchedules = useRefreshSchedules();
  const deleteSchedule = useMutation({
    mutationFn: () => requestJson(`/schedules/${id}`, { method: 'DELETE' }),
    onSuccess: async () => {
      await refreshSchedules();
      showSuccess(t('console.schedules.deletion.done', { name }));
      onClose();
    },
    onError: (error) => showError(error),
  });
  return (
    <FormDialog
      title={t('console.schedules.deletion.title', { name })}
      submitLabel={t('console.schedules.deletion.action')}
      isDestructive
      isSaving={deleteSchedule.isPending}
      onSubmit={() => deleteSchedule.mutate()}
      onClose={onClose}
    >
      <Text>{t('console.schedules.deletion.effect')}</Text>
      <Text>{t('console.schedules.deletion.alternative')}</Text>
    </FormDialog>
  );
}
