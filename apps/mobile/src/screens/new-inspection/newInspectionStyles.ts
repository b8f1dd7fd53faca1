import { createThemedStyles, SCREEN_MARGIN } from '../../theme';

export const useStyles = createThemedStyles(() => ({
  fill: { flex: 1 },
  pickedNames: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  borderless: { borderWidth: 0 },
  results: { padding: SCREEN_MARGIN, paddingTop: 8 },
}));
