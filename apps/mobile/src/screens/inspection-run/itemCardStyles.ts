import { RADII } from '@tallywalk/core';
import { createThemedStyles, MIN_TARGET_SIZE } from '../../theme';

/** Below this window width, cards lose their side margins so that seven targets fit one row. */
export const NARROW_WINDOW_WIDTH = 352;

/** Rating targets touch each other. Only their visible faces are inset. */
const RATING_INSET = 2;

export const useStyles = createThemedStyles(({ colors, fontScale, typography }) => ({
  card: { padding: 10 },
  narrowCard: { paddingHorizontal: 7, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  label: { paddingHorizontal: 2, paddingTop: 2 },
  ratings: { flexDirection: 'row', flexWrap: 'wrap', margin: -RATING_INSET },
  ratingTarget: { flexGrow: 1, flexBasis: MIN_TARGET_SIZE, padding: RATING_INSET },
  notApplicableTarget: { flexBasis: Math.max(MIN_TARGET_SIZE, 34 * fontScale) },
  ratingFace: {
    flexGrow: 1,
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.chip,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  failing: { borderColor: colors.error, backgroundColor: colors.error },
  noteRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  note: {
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 140 * fontScale,
    paddingHorizontal: 12,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: RADII.chip,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  focusedNote: { borderColor: colors.primary },
  photos: { flexDirection: 'row', gap: 8 },
}));
