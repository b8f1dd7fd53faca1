import type { I18n } from '../../i18n';
import type { NumberItem } from '../itemSchemas';
import { UNITS_PER_ITEM, type ItemTypeRules } from './itemTypeRules';

/** `41.5 °C`. It is never rounded, so a reading just outside a limit cannot look equal to it. */
export function formatReading({ unit }: Pick<NumberItem, 'unit'>, value: number): string {
  return unit ? `${value} ${unit}` : String(value);
}

/** `38 to 43 °C`, `At least 63 °C` or `At most 5 °C`. Returns `null` for an item with no limit. */
export function formatLimits(
  { t }: Pick<I18n, 't'>,
  item: Pick<NumberItem, 'unit' | 'minValue' | 'maxValue'>,
): string | null {
  const { minValue, maxValue } = item;
  if (maxValue !== null) {
    const max = formatReading(item, maxValue);
    return minValue === null
      ? t('common.items.limits.atMost', { max })
      : t('common.items.limits.range', { min: minValue, max });
  }
  return minValue === null
    ? null
    : t('common.items.limits.atLeast', { min: formatReading(item, minValue) });
}

export const NUMBER_RULES: ItemTypeRules<'number'> = {
  readAnswer: (_item, { value }) =>
    typeof value === 'number' && Number.isFinite(value) ? { type: 'number', value } : null,
  describeExpectedValue: () => 'a number',
  formatAnswer: (item, { value }) => formatReading(item, value),
  scoring: {
    getWeight: ({ minValue, maxValue, weight }) =>
      minValue === null && maxValue === null ? null : weight,
    evaluateAnswer: ({ minValue, maxValue }, { value }) => {
      const isFailing = value < (minValue ?? -Infinity) || value > (maxValue ?? Infinity);
      return { earnedUnits: isFailing ? 0 : UNITS_PER_ITEM, isFailing };
    },
  },
};
