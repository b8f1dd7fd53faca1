import { useWindowDimensions } from 'react-native';
import { MIN_TARGET_SIZE, useTheme } from '../../../theme';
import { getCardContentWidth } from '../itemCardStyles';
import { getNotApplicableWidth } from './answerStyles';
import type { OptionWidth } from './OptionButton';

/** The mean character width as a share of the font size. A wider label wraps inside its button. */
const CHARACTER_WIDTH_RATIO = 0.6;
const OPTION_PADDING = 14;

/** Puts `labels` and N/A in one row where they fit, and otherwise in up to three equal columns. */
export function useOptionWidths(
  labels: readonly string[] | null,
): [optionWidth: OptionWidth, notApplicableWidth: OptionWidth] {
  const { typography, fontScale } = useTheme();
  const rowWidth = getCardContentWidth(useWindowDimensions().width);
  if (!labels) return ['sharedWidth', 'sharedWidth'];

  const maxLength = Math.max(...labels.map((label) => label.length));
  const textWidth = maxLength * typography.label.fontSize * CHARACTER_WIDTH_RATIO;
  const minWidth = Math.max(textWidth + OPTION_PADDING, MIN_TARGET_SIZE);
  if (labels.length * minWidth + getNotApplicableWidth(fontScale) <= rowWidth) {
    return ['sharedWidth', 'fixedWidth'];
  }
  // Three labels and N/A fill two columns evenly.
  if (3 * minWidth <= rowWidth && labels.length !== 3) return ['thirdWidth', 'thirdWidth'];
  return 2 * minWidth <= rowWidth ? ['halfWidth', 'halfWidth'] : ['fullWidth', 'fullWidth'];
}
