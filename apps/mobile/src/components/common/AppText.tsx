import { Text, type TextProps } from 'react-native';
import { useTheme, type ColorName, type TextVariant } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = variant === 'caption' ? 'mutedText' : 'text',
  style,
  ...textProps
}: AppTextProps) {
  const { typography, colors } = useTheme();
  return <Text {...textProps} style={[typography[variant], { color: colors[color] }, style]} />;
}
