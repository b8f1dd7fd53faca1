import mapValues from 'lodash/mapValues.js';
import { memo } from 'react';
import { Text, type TextProps } from 'react-native';
import { createThemedStyles, useTheme, type ColorName, type TextVariant } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = variant === 'caption' ? 'mutedText' : 'text',
  style,
  ...textProps
}: AppTextProps) {
  const { typography } = useTheme();
  const colorStyles = useColorStyles();
  return (
    <Text
      allowFontScaling={false}
      {...textProps}
      style={[typography[variant], colorStyles[color], style]}
    />
  );
});

const useColorStyles = createThemedStyles(({ colors }) =>
  mapValues(colors, (color) => ({ color })),
);
