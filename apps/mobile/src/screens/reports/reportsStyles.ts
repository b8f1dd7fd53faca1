import { CARD_GAP, createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(() => ({
  header: { gap: CARD_GAP, marginBottom: CARD_GAP },
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  noteText: { flex: 1 },
  siteButton: { flexDirection: 'row', alignItems: 'center', gap: 4, marginLeft: -6 },
  areas: { gap: 12, paddingLeft: 20, paddingBottom: 4 },
  scoreBar: { flexGrow: 1, flexShrink: 1, gap: 6 },
  scoreLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  scoreName: { flex: 1 },
  stackedScoreName: { width: '100%' },
}));
