import type { I18n } from '../i18n';

const PRESETS = {
  passFail: { labelNames: ['fail', 'pass'], minPassingRating: 1 },
  yesNo: { labelNames: ['no', 'yes'], minPassingRating: 1 },
  threeLevels: { labelNames: ['poor', 'fair', 'good'], minPassingRating: 2 },
  // APPA counts down: level 1 is the best, so it is the highest rating. Levels 1 and 2 pass.
  appa: { labelNames: ['appa5', 'appa4', 'appa3', 'appa2', 'appa1'], minPassingRating: 3 },
} as const;

export type RatingPresetName = keyof typeof PRESETS;
export const RATING_PRESET_NAMES = Object.keys(PRESETS) as RatingPresetName[];

export function formatRatingPresetName(
  { t }: Pick<I18n, 't'>,
  presetName: RatingPresetName,
): string {
  return t(`common.items.presetNames.${presetName}`);
}

/** Returns the fields of a rating item. The labels are stored as text, in the editor's language. */
export function createRatingPreset({ t }: Pick<I18n, 't'>, presetName: RatingPresetName) {
  const { labelNames, minPassingRating } = PRESETS[presetName];
  return {
    maxRating: labelNames.length - 1,
    ratingLabels: labelNames.map((labelName) => t(`common.items.presetLabels.${labelName}`)),
    minPassingRating: minPassingRating as number,
  };
}
