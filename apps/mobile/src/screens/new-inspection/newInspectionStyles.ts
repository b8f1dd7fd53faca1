import { RADII } from '@tallywalk/core';
import { createThemedStyles, SCREEN_MARGIN } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  pickedNames: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  borderless: { borderWidth: 0 },
  searchField: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 12,
    marginBottom: 4,
    paddingLeft: 14,
    paddingRight: 2,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.controlBorder,
  },
  focusedSearchField: { borderColor: colors.primary },
  searchInput: { alignSelf: 'stretch', paddingVertical: 8 },
  results: { padding: SCREEN_MARGIN, paddingTop: 8 },
}));
