import { Autocomplete, NativeSelect, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { type Area, getAreaLabel, LIMITS } from '@tallywalk/core';
import { useAreas } from '../../../api/areas';
import { FormDialog } from '../../../forms/FormDialog';
import { useI18n } from '../../../hooks/useI18n';
import { formatNameSample } from '../common/formatNameSample';
import { listDistinctNames } from '../common/listDistinctNames';
import type { BulkDialogProps } from '../common/useBulkSelection';
import { useBulkChange } from './useBulkChange';

const MAX_LISTED_NAME_COUNT = 6;
const SUGGESTION_COUNT = 5;
const FIELDS = ['groupName', 'typeName'] as const;

export function ChangeAreasDialog(props: BulkDialogProps<Area>) {
  const { rows, onClose } = props;
  const i18n = useI18n();
  const { t } = i18n;
  const { areas } = useAreas();
  const change = useBulkChange('areas', props);
  const form = useForm({
    initialValues: { field: 'groupName' as (typeof FIELDS)[number], text: '' },
  });
  const { field, text } = form.values;
  // Groups belong to one site, and types to the organisation.
  const relatedAreas = areas.filter(
    ({ siteId }) => field === 'typeName' || siteId === rows[0]?.siteId,
  );

  return (
    <FormDialog
      title={t('console.bulkChange.areas.title', { count: rows.length })}
      isSaving={change.isPending}
      isDirty={text !== ''}
      onSubmit={() => change.mutate({ [field]: text })}
      onClose={onClose}
    >
      <Text c="dimmed">
        {formatNameSample(i18n, rows.map(getAreaLabel), MAX_LISTED_NAME_COUNT)}
      </Text>
      <NativeSelect
        label={t('console.bulkChange.operation')}
        data={FIELDS.map((value) => ({ value, label: t(`console.areas.${value}.heading`) }))}
        data-autofocus
        {...form.getInputProps('field')}
      />
      <Autocomplete
        label={t(`console.areas.${field}.heading`)}
        description={t('console.bulkChange.clearHint')}
        data={listDistinctNames(relatedAreas.map((area) => area[field]))}
        limit={SUGGESTION_COUNT}
        maxLength={LIMITS.nameLength}
        comboboxProps={{ position: 'top' }}
        {...form.getInputProps('text')}
      />
    </FormDialog>
  );
}
