import {
  NativeSelect,
  type NativeSelectProps,
  SimpleGrid,
  Textarea,
  TextInput,
} from '@mantine/core';
import { useForm } from '@mantine/form';
import { itemWriteSchema, parseDecimal, PHOTO_REQUIREMENTS, splitLines } from '@tallywalk/core';
import mapKeys from 'lodash/mapKeys.js';
import uniqBy from 'lodash/uniqBy.js';
import { FormDialog } from '../../../forms/FormDialog';
import { useSchemaValidator } from '../../../forms/useSchemaValidator';
import { useI18n } from '../../../hooks/useI18n';
import { CUSTOM_LABELS_KIND, listAnswerOptions, listFailureOptions } from './answerKinds';
import { applyBulkChanges, type BulkChanges, NO_BULK_CHANGES } from './bulkChanges';
import { getRatingScale, type ItemValues } from './itemValues';

const typedFieldsSchema = itemWriteSchema.pick({ weight: true, failureReasons: true });

interface BulkChangeDialogProps {
  items: ItemValues[];
  onApply: (changedItems: ItemValues[]) => void;
  onClose: () => void;
}

export function BulkChangeDialog({ items, onApply, onClose }: BulkChangeDialogProps) {
  const { t } = useI18n();
  const validateFields = useSchemaValidator(typedFieldsSchema);
  const form = useForm<BulkChanges>({
    initialValues: NO_BULK_CHANGES,
    validate: ({ weight, failureReasons }) =>
      mapKeys(
        validateFields({
          weight: weight.trim() ? parseDecimal(weight) : null,
          failureReasons: splitLines(failureReasons),
        }),
        (_message, path) => path.split('.')[0],
      ),
  });
  form.watch('answerKind', () => form.setFieldValue('minPassingRating', ''));

  const changedItems = items.map((item) => applyBulkChanges(t, item, form.values));
  const [scale, otherScale] = uniqBy(
    changedItems.filter(({ type }) => type === 'rating').map(getRatingScale),
    ({ maxRating, ratingLabels }) => ratingLabels?.join() ?? maxRating,
  );
  const hasCriticalItem = changedItems.some(({ isCritical }) => isCritical);
  const unchangedLabel = t('console.templateEditor.bulk.unchanged');
  const flagOptions = (['yes', 'no'] as const).map((value) => ({
    value,
    label: t(`console.itemEditor.flags.${value}`),
  }));
  const photoOptions = PHOTO_REQUIREMENTS.map((value) => ({
    value,
    label: t(`console.itemEditor.photoRequirements.${value}`),
  }));

  function renderSelect(
    field: keyof BulkChanges,
    label: string,
    options: NativeSelectProps['data'] = [],
  ) {
    return (
      <NativeSelect
        label={label}
        data={[{ value: '', label: unchangedLabel }, ...options]}
        {...form.getInputProps(field)}
      />
    );
  }

  return (
    <FormDialog
      title={t('console.templateEditor.bulk.changeTitle', { count: items.length })}
      submitLabel={t('console.templateEditor.bulk.apply')}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit(() => (form.isDirty() ? onApply(changedItems) : onClose()))}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        {renderSelect(
          'answerKind',
          t('console.itemEditor.fields.answer'),
          listAnswerOptions(t, CUSTOM_LABELS_KIND),
        )}
        <TextInput
          label={t('console.itemEditor.fields.weight')}
          placeholder={unchangedLabel}
          inputMode="decimal"
          {...form.getInputProps('weight')}
        />
        {renderSelect('isRequired', t('console.itemEditor.fields.isRequired'), flagOptions)}
        {renderSelect(
          'photoRequirement',
          t('console.itemEditor.fields.photoRequirement'),
          photoOptions,
        )}
        {renderSelect('isCritical', t('console.itemEditor.fields.isCritical'), flagOptions)}
        {scale &&
          !otherScale &&
          renderSelect(
            'minPassingRating',
            t('console.itemEditor.failure.label'),
            listFailureOptions(t, scale, !hasCriticalItem),
          )}
      </SimpleGrid>
      <Textarea
        label={t('console.itemEditor.fields.failureReasons')}
        description={t('console.templateEditor.bulk.reasonsHint')}
        placeholder={unchangedLabel}
        rows={3}
        {...form.getInputProps('failureReasons')}
      />
    </FormDialog>
  );
}
