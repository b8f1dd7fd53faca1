import { RADII } from '@tallywalk/core';
import { CARD_GAP, createThemedStyles, SCREEN_MARGIN } from '../../theme';

const ADD_BUTTON_SIZE = 60;

export const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  listHeader: { gap: CARD_GAP, marginBottom: CARD_GAP },
  listFooter: { height: ADD_BUTTON_SIZE + CARD_GAP },
  addButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: 1.5 * RADII.control,
    backgroundColor: colors.primary,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.3)',
  },
  form: { gap: 12 },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  detailText: { flex: 1 },
  findingText: { marginLeft: 32 },
  historyEntry: { flexDirection: 'row', gap: 12 },
  historyRail: { width: 12, alignItems: 'center', gap: 4, paddingTop: 10 * fontScale - 6 },
  historyMarker: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.primary },
  escalationMarker: { backgroundColor: colors.warning },
  historyLine: { flex: 1, width: 2, backgroundColor: colors.border },
  historyContent: { flex: 1, gap: 2, paddingBottom: 14 },
}));
