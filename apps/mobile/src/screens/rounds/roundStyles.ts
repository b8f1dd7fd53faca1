import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(() => ({
  menu: { gap: 8 },
  progressRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  progressBar: { flexGrow: 1, flexBasis: 80 },
}));
