import { Checkbox } from '@mantine/core';
import { type Site, siteBodySchema } from '@tallywalk/core';
import { useSetupData } from '../../../api/bootstrap';
import { SearchableSelect } from '../../../components/SearchableSelect';
import { FormDialog } from '../../../forms/FormDialog';
import { useI18n } from '../../../hooks/useI18n';
import { createValueMerger } from '../common/mergeEdits';
import { MergeNotice } from '../common/MergeNotice';
import { useSaveRecord } from '../common/useSaveRecord';
import { useSetupForm } from '../common/useSetupForm';

export function RequestSettingsDialog({ site, onClose }: { site: Site; onClose: () => void }) {
  const { t } = useI18n();
  const { staff, userById } = useSetupData();
  const { form, handleSubmit, isSaving, conflicts } = useSetupForm({
    record: site,
    createValues: (record) => ({
      acceptsRequests: record?.acceptsRequests ?? false,
      defaultAssigneeId: record?.defaultAssigneeId ?? null,
    }),
    bodySchema: siteBodySchema,
    buildBody: (values, base) => ({ ...base, ...values }),
    fieldMergers: {
      acceptsRequests: createValueMerger(t, t('console.requestSettings.accepts')),
      defaultAssigneeId: createValueMerger(
        t,
        t('console.requestSettings.assignee'),
        (id) => userById.get(id ?? '')?.label ?? '',
      ),
    },
    validateValues: ({ acceptsRequests, defaultAssigneeId }) => ({
      defaultAssigneeId:
        acceptsRequests && !defaultAssigneeId && t('common.requests.assigneeRequired'),
    }),
    saveRecord: useSaveRecord('sites'),
    onSaved: onClose,
  });

  return (
    <FormDialog
      title={t('console.requestSettings.title')}
      isSaving={isSaving}
      isDirty={form.isDirty()}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <MergeNotice conflicts={conflicts} />
      <Checkbox
        label={t('console.requestSettings.accepts')}
        description={t('console.requestSettings.acceptsHint')}
        {...form.getInputProps('acceptsRequests', { type: 'checkbox' })}
      />
      <SearchableSelect
        label={t('console.requestSettings.assignee')}
        description={t('console.requestSettings.assigneeHint')}
        data={staff
          .filter((user) => user.active || user.id === site.defaultAssigneeId)
          .map(({ id, label }) => ({ value: id, label }))}
        {...form.getInputProps('defaultAssigneeId')}
      />
    </FormDialog>
  );
}
