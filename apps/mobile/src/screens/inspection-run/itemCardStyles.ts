import { RADII } from '@tallywalk/core';
import { CARD_GAP, CONTENT_COLUMN, createThemedStyles, MIN_TARGET_SIZE } from '../../theme';

/** Below this window width, cards lose their side margins so that seven targets fit one row. */
export const NARROW_WINDOW_WIDTH = 352;

export const LIST_MARGIN = 12;
const CARD_PADDING = 10;
const NARROW_CARD_PADDING = 7;
const NOTE_PADDING = 11;

/** Keeps the placeholder on one line beside the work order button. */
const MIN_NOTE_WIDTH = 114;

export function getCardContentWidth(windowWidth: number): number {
  if (windowWidth < NARROW_WINDOW_WIDTH) return windowWidth - 2 * NARROW_CARD_PADDING;
  return Math.min(windowWidth, CONTENT_COLUMN.maxWidth) - 2 * (LIST_MARGIN + CARD_PADDING);
}

/** The height of an empty note field, and of the reasons that replace it. */
const getNoteLineHeight = (lineHeight: number) =>
  Math.max(MIN_TARGET_SIZE, lineHeight + 2 * NOTE_PADDING);

export const useStyles = createThemedStyles(({ colors, fontScale, typography }) => ({
  card: { padding: CARD_PADDING },
  narrowCard: {
    paddingHorizontal: NARROW_CARD_PADDING,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  // The right padding is reserved for `cornerButton`, so an answer never wraps the label again.
  label: { paddingLeft: 2, paddingRight: 28, paddingTop: 2, paddingBottom: 4 },
  labelBesideGuidance: { paddingRight: 28 + MIN_TARGET_SIZE },
  cornerButton: {
    position: 'absolute',
    top: -1,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  buttonBesideGuidance: { right: MIN_TARGET_SIZE },
  details: { flexShrink: 1, paddingLeft: 2 },
  // It lies on the card's top border, and takes no layout space.
  missingTag: {
    position: 'absolute',
    top: -CARD_GAP - 1,
    left: CARD_PADDING,
    paddingHorizontal: 8,
    borderRadius: RADII.chip,
    backgroundColor: colors.error,
  },
  evidence: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 4,
    rowGap: CARD_GAP,
  },
  stackedEvidence: { flexWrap: 'wrap' },
  noteLine: {
    flex: 1,
    minWidth: MIN_NOTE_WIDTH * fontScale,
    minHeight: getNoteLineHeight(typography.body.lineHeight),
    flexDirection: 'row',
    alignItems: 'center',
  },
  fullWidth: { minWidth: '100%' },
  noteField: { flex: 1, gap: CARD_GAP },
  inputRow: { flexDirection: 'row' },
  note: {
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 140 * fontScale,
    paddingHorizontal: 12,
    paddingTop: NOTE_PADDING,
    paddingBottom: NOTE_PADDING,
    borderWidth: 1,
    borderRadius: RADII.chip,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  emptyNote: { height: getNoteLineHeight(typography.body.lineHeight) },
  focusedNote: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  staffNote: { width: '100%', gap: 4 },
  staffNoteInput: { backgroundColor: colors.warningTint },
  reasonLine: { flex: 1, minWidth: MIN_TARGET_SIZE, flexDirection: 'row' },
  reasons: { gap: 4 },
  reason: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 7,
    paddingRight: 10,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  chosenReason: { borderColor: colors.error, backgroundColor: colors.errorTint },
  reasonLabel: { flexShrink: 1 },
  allReasonsButton: { borderLeftWidth: 1, borderColor: colors.border },
  actions: {
    // The label of the work order button takes up to two lines.
    minHeight: 2 * typography.label.lineHeight,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  compactActions: { gap: 2 },
  workOrderButton: { flexShrink: 1, alignSelf: 'center', marginHorizontal: 4 },
}));
