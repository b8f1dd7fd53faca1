import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Card, type CardProps } from './Card';
import { Icon, type IconName } from './Icon';

interface ListRowProps extends CardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the chevron of a pressable row, and moves below the text when text is large. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  trailing,
  children,
  ...cardProps
}: ListRowProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <Card {...cardProps}>
      <View style={styles.row}>
        {icon && !isLargeText && <Icon name={icon} color={iconColor} />}
        <View style={styles.content}>
          <View style={styles.text}>
            <AppText variant="label">{title}</AppText>
            {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
          </View>
          {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
        {!trailing && cardProps.onPress && <Icon name="chevron-right" />}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  content: isLargeText
    ? { flex: 1, gap: 6 }
    : { flex: 1, gap: 10, flexDirection: 'row', alignItems: 'center' },
  text: isLargeText ? {} : { flex: 1 },
  trailing: { alignItems: 'flex-start' },
}));
