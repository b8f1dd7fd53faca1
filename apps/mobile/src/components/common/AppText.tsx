import mapValues from 'lodash/mapValues.js';
import { Text, type TextProps } from 'react-native';
import { createThemedStyles, useTheme, type ColorName, type TextVariant } from '../../theme';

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
  const { typography } = useTheme();
  const colorStyles = useColorStyles();
  return <Text {...textProps} style={[typography[variant], colorStyles[color], style]} />;
}

const useColorStyles = createThemedStyles(({ colors }) =>
  mapValues(colors, (color) => ({ color })),
);
