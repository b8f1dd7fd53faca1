import { RADII } from '@tallywalk/core';
import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  greetingRow: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 14 },
  greeting: { flex: 1 },
  settingsButton: { marginLeft: -8, marginRight: -4 },
  syncBadge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 8,
    borderRadius: RADII.control,
    backgroundColor: colors.heroControl,
  },
  syncBadgeText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 2,
  },
  promptActions: { marginTop: 8 },
}));
