import { TextInput } from '@mantine/core';
import { type Area, areaBodySchema, getAreaMatchKey } from '@tallywalk/core';
import { useSetupData } from '../../../api/bootstrap';
import { FormDialog } from '../../../forms/FormDialog';
import { useI18n } from '../../../hooks/useI18n';
import { createValueMerger } from '../common/mergeEdits';
import { MergeNotice } from '../common/MergeNotice';
import { useSaveRecord } from '../common/useSaveRecord';
import { useSetupForm } from '../common/useSetupForm';

interface AreaDialogProps {
  siteId: string;
  area?: Area;
  onClose: () => void;
}

export function AreaDialog({ siteId, area, onClose }: AreaDialogProps) {
  const { t } = useI18n();
  const siteAreas = useSetupData().areasBySiteId.get(siteId);
  const { form, handleSubmit, isSaving, conflicts } = useSetupForm({
    record: area,
    createValues: (record) => ({ name: record?.name ?? '', code: record?.code ?? '' }),
    bodySchema: areaBodySchema,
    buildBody: (values, base) => ({ ...values, siteId, archived: base?.archived }),
    fieldMergers: {
      name: createValueMerger(t, t('console.fields.name')),
      code: createValueMerger(t, t('console.fields.code')),
    },
    validateValues: (values) => {
      const key = getAreaMatchKey(values);
      if (area && getAreaMatchKey(area) === key) return {};
      const duplicate = siteAreas?.find(
        (other) => other.id !== area?.id && getAreaMatchKey(other) === key,
      );
      if (!duplicate) return {};
      const field = values.code.trim() ? 'code' : 'name';
      const state = duplicate.archived ? 'archived' : 'active';
      return { [field]: t(`console.areas.duplicate.${field}.${state}`) };
    },
    saveRecord: useSaveRecord('areas'),
    onSaved: onClose,
  });

  return (
    <FormDialog
      title={area ? t('console.areas.edit') : t('console.areas.add')}
      isSaving={isSaving}
      isDirty={form.isDirty()}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <MergeNotice conflicts={conflicts} />
      <TextInput label={t('console.fields.name')} data-autofocus {...form.getInputProps('name')} />
      <TextInput
        label={t('console.areas.code')}
        description={t('console.areas.codeHint')}
        {...form.getInputProps('code')}
      />
    </FormDialog>
  );
}
