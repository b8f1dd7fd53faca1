import { createThemedStyles, MIN_TARGET_SIZE, SCREEN_MARGIN } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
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
  list: { padding: 12 },
  hiddenList: { opacity: 0, pointerEvents: 'none' },
  narrowList: { paddingVertical: 8 },
  submitButton: { flexGrow: 0, minWidth: '28%' },
  summaryScoreRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
}));
