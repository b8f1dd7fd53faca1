import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { CONTENT_COLUMN, createThemedStyles, PinnedBarTheme, SCREEN_MARGIN } from '../../theme';
import { ButtonRow } from '../common/Button';

export function ActionBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <PinnedBarTheme>
        <ButtonRow style={styles.row}>{children}</ButtonRow>
      </PinnedBarTheme>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border },
  row: { ...CONTENT_COLUMN, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
}));
