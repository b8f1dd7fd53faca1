import { Autocomplete, TextInput } from '@mantine/core';
import { type Area, areaBodySchema, getAreaMatchKey } from '@tallywalk/core';
import { useMemo } from 'react';
import { useAreas } from '../../../api/areas';
import { useSetupData } from '../../../api/bootstrap';
import { FormDialog } from '../../../forms/FormDialog';
import { useI18n } from '../../../hooks/useI18n';
import { listDistinctNames } from '../common/listDistinctNames';
import { createValueMerger } from '../common/mergeEdits';
import { MergeNotice } from '../common/MergeNotice';
import { useSaveRecord } from '../common/useSaveRecord';
import { useSetupForm } from '../common/useSetupForm';

const SUGGESTION_COUNT = 20;

interface AreaDialogProps {
  siteId: string;
  area?: Area;
  onClose: () => void;
}

export function AreaDialog({ siteId, area, onClose }: AreaDialogProps) {
  const { t } = useI18n();
  const { templates } = useSetupData();
  const { areas, areasBySiteId } = useAreas();
  const siteAreas = areasBySiteId.get(siteId);
  const suggestions = useMemo(
    () => ({
      groupName: listDistinctNames(siteAreas?.map(({ groupName }) => groupName) ?? []),
      typeName: listDistinctNames([
        ...areas.map(({ typeName }) => typeName),
        ...templates.flatMap(({ areaTypes }) => areaTypes),
      ]),
    }),
    [areas, siteAreas, templates],
  );
  const { form, handleSubmit, isSaving, conflicts } = useSetupForm({
    record: area,
    createValues: (record) => ({
      name: record?.name ?? '',
      code: record?.code ?? '',
      groupName: record?.groupName ?? '',
      typeName: record?.typeName ?? '',
    }),
    bodySchema: areaBodySchema,
    buildBody: (values, base) => ({ ...values, siteId, archived: base?.archived }),
    fieldMergers: {
      name: createValueMerger(t, t('console.fields.name')),
      code: createValueMerger(t, t('console.fields.code')),
      groupName: createValueMerger(t, t('console.areas.groupName.heading')),
      typeName: createValueMerger(t, t('console.areas.typeName.heading')),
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
      {(['groupName', 'typeName'] as const).map((field) => (
        <Autocomplete
          key={field}
          label={t(`console.areas.${field}.label`)}
          description={t(`console.areas.${field}.hint`)}
          data={suggestions[field]}
          limit={SUGGESTION_COUNT}
          // Below the field, the list would cover Save.
          comboboxProps={{ position: 'top' }}
          {...form.getInputProps(field)}
        />
      ))}
    </FormDialog>
  );
}
