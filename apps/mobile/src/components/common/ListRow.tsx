import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type ColorName } from '../../theme';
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

/** A search keystroke renders a screenful of rows, so each has as few views as its layout allows. */
export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  trailing,
  children,
  style,
  ...cardProps
}: ListRowProps) {
  const { isLargeText } = useTheme();
  const columns = (
    <>
      {icon && !isLargeText && <Icon name={icon} color={iconColor} />}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        {trailing && isLargeText ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isLargeText && trailing}
      {!trailing && cardProps.onPress && <Icon name="chevron-right" />}
    </>
  );
  return (
    <Card {...cardProps} style={[!children && styles.row, style]}>
      {children ? <View style={styles.row}>{columns}</View> : columns}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  stackedTrailing: { alignItems: 'flex-start', marginTop: 6 },
});
