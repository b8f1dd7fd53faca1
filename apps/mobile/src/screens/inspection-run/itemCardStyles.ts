import { RADII } from '@tallywalk/core';
import { CARD_GAP, createThemedStyles, MIN_TARGET_SIZE } from '../../theme';

/** Below this window width, cards lose their side margins so that seven targets fit one row. */
export const NARROW_WINDOW_WIDTH = 352;

/** Rating targets touch each other. Only their visible faces are inset. */
const RATING_INSET = 2;

/** Keeps the placeholder on one line beside the work order button. */
const MIN_NOTE_WIDTH = 114;

export const useStyles = createThemedStyles(({ colors, fontScale, typography }) => ({
  card: { padding: 10 },
  narrowCard: { paddingHorizontal: 7, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  // The right padding is reserved for `clearButton`, so an answer never wraps the label again.
  label: { paddingLeft: 2, paddingRight: 28, paddingTop: 2, paddingBottom: 4 },
  clearButton: {
    position: 'absolute',
    top: -1,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ratings: { flexDirection: 'row', flexWrap: 'wrap', margin: -RATING_INSET },
  ratingTarget: { flexGrow: 1, flexBasis: MIN_TARGET_SIZE, padding: RATING_INSET },
  notApplicableTarget: { flexBasis: Math.max(MIN_TARGET_SIZE, 34 * fontScale) },
  ratingFace: {
    minHeight: MIN_TARGET_SIZE + 2,
    textAlign: 'center',
    // Only Android centres a text vertically. Elsewhere the line and its padding fill the height.
    verticalAlign: 'middle',
    lineHeight: typography.heading.lineHeight,
    paddingVertical: (MIN_TARGET_SIZE - typography.heading.lineHeight) / 2,
    borderWidth: 1,
    borderRadius: RADII.chip,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  failing: { borderColor: colors.error, backgroundColor: colors.error },
  noteRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 4,
    rowGap: CARD_GAP,
  },
  wrappedNoteRow: { flexWrap: 'wrap' },
  note: {
    minWidth: MIN_NOTE_WIDTH * fontScale,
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
  fullWidthNote: { minWidth: '100%' },
  focusedNote: { borderColor: colors.primary },
  invalidNote: { borderColor: colors.error },
  actions: {
    // The label of the work order button takes up to two lines.
    minHeight: 2 * typography.label.lineHeight,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  workOrderButton: { flexShrink: 1, alignSelf: 'center', marginHorizontal: 4 },
}));
