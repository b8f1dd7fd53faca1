import { memo } from 'react';
import { Text } from 'react-native';
import { useTheme, type ColorName } from '../../theme';
import { ICON_FONT_FAMILY } from '../../theme/fonts';
import { ICON_CODE_POINTS } from '../../theme/iconCodePoints';

export type IconName = keyof typeof ICON_CODE_POINTS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control beside it carries the meaning for screen readers. */
export const Icon = memo(function Icon({ name, size = 22, color = 'primary' }: IconProps) {
  const { colors } = useTheme();
  const style = { color: colors[color], fontFamily: ICON_FONT_FAMILY, fontSize: size };
  return (
    <Text aria-hidden allowFontScaling={false} selectable={false} style={style}>
      {String.fromCodePoint(ICON_CODE_POINTS[name])}
    </Text>
  );
});
