import { RADII } from '@tallywalk/core';
import { createThemedStyles, MIN_TARGET_SIZE, SCREEN_MARGIN } from '../../theme';
import { LIST_MARGIN } from './itemCardStyles';

export const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  fill: { flex: 1 },
  topPanel: {
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  scoreRow: { minHeight: MIN_TARGET_SIZE + 4, flexDirection: 'row', alignItems: 'center', gap: 8 },
  status: { alignItems: 'flex-end' },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  filterButton: { marginLeft: -4, marginRight: -12 },
  list: { padding: LIST_MARGIN },
  hiddenList: { opacity: 0, pointerEvents: 'none' },
  narrowList: { paddingVertical: 8 },
  section: { paddingLeft: 4, paddingVertical: 2 },
  compactSection: { paddingLeft: 9, paddingRight: 7 },
  sectionRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  sectionButton: { width: 12 + 72 * fontScale, height: MIN_TARGET_SIZE, justifyContent: 'center' },
  sectionButtonFace: {
    paddingVertical: 8,
    textAlign: 'center',
    borderRadius: RADII.chip,
    backgroundColor: colors.primaryTint,
  },
  submitButton: { flexGrow: 0, minWidth: '28%' },
  roundButton: { width: '100%' },
  summaryScoreRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
}));
