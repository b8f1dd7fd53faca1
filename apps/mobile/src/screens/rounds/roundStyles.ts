import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(() => ({
  dueLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  dueCount: { maxWidth: '100%' },
  menu: { gap: 8 },
}));
