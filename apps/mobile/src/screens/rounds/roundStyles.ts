import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(() => ({
  menu: { gap: 8 },
}));
