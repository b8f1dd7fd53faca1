import {
  createRatingPreset,
  formatRatingPresetName,
  ITEM_TYPES,
  LIMITS,
  RATING_PRESET_NAMES,
} from '@tallywalk/core';
import memoize from 'lodash/memoize.js';
import range from 'lodash/range.js';
import type { ConsoleTranslate } from '../../../hooks/useI18n';
import { isScorableType, type ItemValues, type RatingScale } from './itemValues';

// An answer kind is one option of an item's Answer select: a type, with a scale for a rating.

export const CUSTOM_LABELS_KIND = 'customLabels';

const OTHER_TYPES = ITEM_TYPES.filter((type) => type !== 'rating');

interface AnswerKind {
  value: string;
  label: string;
  fields: Pick<ItemValues, 'type'> & Partial<ItemValues>;
}

const listAnswerKinds = memoize((t: ConsoleTranslate): AnswerKind[] => [
  ...range(LIMITS.maxRating, 0).map((maxRating): AnswerKind => ({
    value: String(maxRating),
    label: t('console.itemEditor.scale', { maxRating }),
    fields: { type: 'rating', maxRating, ratingLabels: null, minPassingRating: null },
  })),
  ...RATING_PRESET_NAMES.map((presetName): AnswerKind => {
    const preset = createRatingPreset({ t }, presetName);
    return {
      value: presetName,
      label: formatRatingPresetName({ t }, presetName),
      fields: { type: 'rating', ...preset, ratingLabels: preset.ratingLabels.join('\n') },
    };
  }),
  {
    value: CUSTOM_LABELS_KIND,
    label: t('console.itemEditor.customLabels'),
    fields: { type: 'rating' },
  },
  ...OTHER_TYPES.map((type) => ({
    value: type,
    label: t(`console.itemEditor.types.${type}`),
    fields: { type },
  })),
]);

/** Returns the `data` of a `NativeSelect`. */
export function listAnswerOptions(t: ConsoleTranslate, omittedKind?: string) {
  const kinds = listAnswerKinds(t).filter(({ value }) => value !== omittedKind);
  return (['rating', 'other'] as const).map((groupName) => ({
    group: t(`console.itemEditor.answerGroups.${groupName}`),
    items: kinds
      .filter(({ fields }) => (fields.type === 'rating') === (groupName === 'rating'))
      .map(({ value, label }) => ({ value, label })),
  }));
}

export function getAnswerKind(t: ConsoleTranslate, item: ItemValues): string {
  if (item.type !== 'rating') return item.type;
  if (item.ratingLabels === null) return String(item.maxRating);
  const preset = listAnswerKinds(t).find(({ fields }) => fields.ratingLabels === item.ratingLabels);
  return preset?.value ?? CUSTOM_LABELS_KIND;
}

/** A type that cannot fail loses the settings that depend on a failure. */
export function applyAnswerKind(t: ConsoleTranslate, item: ItemValues, kind: string): ItemValues {
  const changed = { ...item, ...listAnswerKinds(t).find(({ value }) => value === kind)?.fields };
  if (kind === CUSTOM_LABELS_KIND) changed.ratingLabels ??= '';
  if (isScorableType(changed.type)) return changed;
  const photoRequirement = item.photoRequirement === 'always' ? 'always' : 'none';
  return { ...changed, isCritical: false, failureReasons: '', photoRequirement };
}

/** `Poor`, `Fair or worse`, or `Never`. */
export function formatFailingRatings(
  t: ConsoleTranslate,
  { ratingLabels }: RatingScale,
  minPassingRating: number,
): string {
  if (minPassingRating === 0) return t('console.itemEditor.failure.never');
  const rating = ratingLabels?.[minPassingRating - 1] ?? String(minPassingRating - 1);
  return minPassingRating === 1 ? rating : t('console.itemEditor.failure.orWorse', { rating });
}

/** Each option's value is a `minPassingRating`. */
export function listFailureOptions(t: ConsoleTranslate, scale: RatingScale, offersNever: boolean) {
  return range(scale.maxRating, offersNever ? -1 : 0).map((minPassingRating) => ({
    value: String(minPassingRating),
    label: formatFailingRatings(t, scale, minPassingRating),
  }));
}
