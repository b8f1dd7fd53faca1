import {
  Checkbox,
  NativeSelect,
  SimpleGrid,
  Stack,
  Text,
  Textarea,
  TextInput,
} from '@mantine/core';
import type { FormErrors } from '@mantine/form';
import { getMinPassingRating, isAnswerRequired, PHOTO_REQUIREMENTS } from '@tallywalk/core';
import type { ChangeEvent } from 'react';
import { useI18n } from '../../../hooks/useI18n';
import { formatFailingRatings, listFailureOptions } from './answerKinds';
import { getRatingScale, isScorableType, type ItemValues } from './itemValues';
import { getControlPath } from './useItemEditor';

type MultilineField = 'ratingLabels' | 'options' | 'failureReasons' | 'guidance';
type TextField = MultilineField | 'unit' | 'minValue' | 'maxValue' | 'photoRequirement';

interface ItemOptionsProps {
  item: ItemValues;
  passThreshold: number;
  errors: FormErrors;
  onChange: (item: ItemValues) => void;
}

/** A critical item has no automatic choice, unless its scale leaves only one. */
function FailureSelect({ item, passThreshold, errors, onChange }: ItemOptionsProps) {
  const { t } = useI18n();
  const scale = getRatingScale(item);
  const automaticRating = getMinPassingRating({ ...scale, minPassingRating: null }, passThreshold);
  const emptyLabel =
    item.isCritical && scale.maxRating > 1
      ? t('console.itemEditor.failure.choose')
      : t('console.itemEditor.failure.automatic', {
          ratings: formatFailingRatings(t, scale, automaticRating),
        });
  return (
    <NativeSelect
      label={t(`console.itemEditor.failure.${item.isCritical ? 'criticalLabel' : 'label'}`)}
      data-path={getControlPath(item.id, 'minPassingRating')}
      data={[
        { value: '', label: emptyLabel },
        ...listFailureOptions(t, scale, !item.isCritical || scale.minPassingRating === 0),
      ]}
      value={scale.minPassingRating ?? ''}
      error={errors.minPassingRating}
      onChange={({ currentTarget: { value } }) =>
        onChange({ ...item, minPassingRating: value ? Number(value) : null })
      }
    />
  );
}

export function ItemOptions(props: ItemOptionsProps) {
  const { t } = useI18n();
  const { item, errors, onChange } = props;
  const isScorable = isScorableType(item.type);
  const photoOptions = PHOTO_REQUIREMENTS.filter(
    (value) => isScorable || value !== 'on_failure',
  ).map((value) => ({ value, label: t(`console.itemEditor.photoRequirements.${value}`) }));

  function getTextProps(field: TextField) {
    return {
      label: t(`console.itemEditor.fields.${field}`),
      'data-path': getControlPath(item.id, field),
      value: item[field] ?? '',
      error: errors[field],
      onChange: (event: { currentTarget: { value: string } }) =>
        onChange({ ...item, [field]: event.currentTarget.value }),
    };
  }

  function renderTextarea(field: MultilineField) {
    return (
      <Textarea
        {...getTextProps(field)}
        description={t(`console.itemEditor.hints.${field}`)}
        autosize
        minRows={2}
        maxRows={10}
      />
    );
  }

  function getFlagProps(field: 'isRequired' | 'isCritical' | 'allowsMultiple') {
    return {
      label: t(`console.itemEditor.fields.${field}`),
      checked: item[field],
      onChange: (event: ChangeEvent<HTMLInputElement>) =>
        onChange({ ...item, [field]: event.currentTarget.checked }),
    };
  }

  return (
    <Stack gap="sm" miw={0}>
      {item.type === 'rating' && item.ratingLabels !== null && renderTextarea('ratingLabels')}
      {item.type === 'number' && (
        <div>
          {/* A decimal keypad may have no minus sign. */}
          <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="xs">
            <TextInput {...getTextProps('minValue')} />
            <TextInput {...getTextProps('maxValue')} />
            <TextInput {...getTextProps('unit')} />
          </SimpleGrid>
          <Text size="xs" c="dimmed" mt={4}>
            {t('console.itemEditor.hints.limits')}
          </Text>
        </div>
      )}
      {item.type === 'choice' && (
        <>
          {renderTextarea('options')}
          <Checkbox {...getFlagProps('allowsMultiple')} />
        </>
      )}
      <Checkbox
        {...getFlagProps('isRequired')}
        description={t('console.itemEditor.hints.isRequired')}
        checked={isAnswerRequired(item)}
        disabled={item.isCritical}
      />
      {(isScorable || item.isCritical) && (
        <Checkbox
          {...getFlagProps('isCritical')}
          description={t('console.itemEditor.hints.isCritical')}
        />
      )}
      {item.type === 'rating' && <FailureSelect {...props} />}
      <NativeSelect {...getTextProps('photoRequirement')} data={photoOptions} />
      {isScorable && renderTextarea('failureReasons')}
      {renderTextarea('guidance')}
    </Stack>
  );
}
