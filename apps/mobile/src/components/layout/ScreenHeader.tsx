import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { useIsCompactWindow } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { CONTENT_COLUMN, createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

/** A longer title uses the smaller variant, so that it fits its two lines. */
const SINGLE_LINE_TITLE_LENGTHS = { compact: 15, regular: 24 };

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
}

export function ScreenHeader({ title, subtitle, headerAction }: ScreenHeaderProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const maxTitleLength = SINGLE_LINE_TITLE_LENGTHS[useIsCompactWindow() ? 'compact' : 'regular'];
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.row}>
        <IconButton
          icon="arrow-left"
          label={COMMON_STRINGS.back}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={title.length > maxTitleLength ? 'heading' : 'title'}
            color="primary"
            numberOfLines={2}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {headerAction}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderColor: colors.primary },
  row: {
    ...CONTENT_COLUMN,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
  },
  titles: { flex: 1, paddingVertical: 4, paddingRight: 4 },
}));
