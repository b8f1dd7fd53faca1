import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n, useIsCompactWindow } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { CONTENT_COLUMN, createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

/** A longer title uses the smaller variant. */
const SINGLE_LINE_TITLE_LENGTHS = { compact: 15, regular: 24 };
/** A title or subtitle over this multiple of that length is collapsed to one line until tapped. */
const COLLAPSED_LENGTH_FACTOR = 4;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
}

export function ScreenHeader({ title, subtitle, headerAction }: ScreenHeaderProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const maxTitleLength = SINGLE_LINE_TITLE_LENGTHS[useIsCompactWindow() ? 'compact' : 'regular'];
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = (text = '') => text.length > COLLAPSED_LENGTH_FACTOR * maxTitleLength;
  const getLineLimit = (text: string) => (isCollapsible(text) && !isExpanded ? 1 : undefined);

  const titles = (
    <View style={styles.titles}>
      <AppText
        role="heading"
        aria-level={1}
        variant={title.length > maxTitleLength ? 'heading' : 'title'}
        color="primary"
        numberOfLines={getLineLimit(title)}
        ellipsizeMode="middle"
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" numberOfLines={getLineLimit(subtitle)}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.row}>
        <IconButton
          icon="arrow-left"
          label={t('phone.actions.back')}
          onPress={() => navigation.goBack()}
        />
        {isCollapsible(title) || isCollapsible(subtitle) ? (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.expander}
          >
            {titles}
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
          </Touchable>
        ) : (
          titles
        )}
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
  expander: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, paddingVertical: 4, paddingRight: 4 },
}));
