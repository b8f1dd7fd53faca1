import { Text } from '@mantine/core';
import { type Area, getAreaLabel } from '@tallywalk/core';
import { useMutation } from '@tanstack/react-query';
import { useRefreshSetupData } from '../../api/bootstrap';
import { requestJson } from '../../api/client';
import { showError, showSuccess } from '../../components/notifications';
import { FormDialog } from '../../forms/FormDialog';
import { useI18n } from '../../hooks/useI18n';
import { PrintLabelsDialog } from './PrintLabelsDialog';

/** Replaces the area's label token, and then offers to print the new label. */
export function ReplaceLabelDialog({ area, onClose }: { area: Area; onClose: () => void }) {
  const { t } = useI18n();
  const refreshSetupData = useRefreshSetupData();
  const replaceToken = useMutation({
    mutationFn: () => requestJson(`/admin/areas/${area.id}/label-token`, { method: 'POST' }),
    onSuccess: () => {
      showSuccess(t('console.doorLabels.replace.done'));
      void refreshSetupData();
    },
    onError: (error) => showError(error),
  });
  if (replaceToken.isSuccess) {
    return <PrintLabelsDialog siteIds={[area.siteId]} areaId={area.id} onClose={onClose} />;
  }
  return (
    <FormDialog
      title={t('console.doorLabels.replace.title', { name: getAreaLabel(area) })}
      submitLabel={t('console.doorLabels.replace.action')}
      isDestructive
      isSaving={replaceToken.isPending}
      onSubmit={() => replaceToken.mutate()}
      onClose={onClose}
    >
      <Text>{t('console.doorLabels.replace.text')}</Text>
    </FormDialog>
  );
}
