import { CARD_GAP, createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: CARD_GAP, marginBottom: CARD_GAP },
  footer: { gap: CARD_GAP, marginTop: 2 * CARD_GAP },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // The text takes a shared line's spare width, so the button grows only on a line of its own.
  summaryText: { flexGrow: 1000, maxWidth: '100%' },
  syncButton: { flexGrow: 1 },
  flaggedRow: { borderColor: colors.error, backgroundColor: colors.surface },
  detailsButton: { alignSelf: 'flex-start', marginLeft: -8, marginBottom: -8 },
}));
