import { CARD_GAP, CONTENT_COLUMN, createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: CARD_GAP, padding: 24 },
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingBottom: 24,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
}));
