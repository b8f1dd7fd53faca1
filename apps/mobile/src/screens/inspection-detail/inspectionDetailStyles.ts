import { RADII } from '@tallywalk/core';
import { CARD_GAP, createThemedStyles } from '../../theme';

const RING_SIZE = 96;
const MAX_RING_SCALE = 1.6;

export const useStyles = createThemedStyles(({ colors, fontScale, isLargeText }) => ({
  listHeader: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  summary: { flexDirection: isLargeText ? 'column' : 'row', alignItems: 'center', gap: 14 },
  summaryText: isLargeText ? { gap: 6, alignSelf: 'stretch' } : { gap: 6, flex: 1 },
  ring: {
    width: RING_SIZE * Math.min(fontScale, MAX_RING_SCALE),
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ringArcs: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
  voidedScore: { color: colors.mutedText, textDecorationLine: 'line-through' },
  details: { gap: 6, marginTop: 4, paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
  detailLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  detailText: { flex: 1 },
  recipient: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  recipientEmail: { flexGrow: 1, maxWidth: '100%' },
  signature: { maxWidth: 240 },
  staffNote: { gap: 2, padding: 10, borderRadius: RADII.chip, backgroundColor: colors.warningTint },
  labelledChip: isLargeText
    ? { alignItems: 'flex-start', gap: 6 }
    : { flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: isLargeText ? { alignSelf: 'stretch' } : { flex: 1 },
}));
