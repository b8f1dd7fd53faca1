import { SIGNATURE_SIZE } from '@tallywalk/core';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';

const { width, height, strokeWidth } = SIGNATURE_SIZE;

interface SignatureDrawingProps {
  path: string | null;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the signer's name beside it carries the meaning for screen readers. */
export function SignatureDrawing({ path, style }: SignatureDrawingProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.drawing, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {path && (
          <Path
            d={path}
            fill="none"
            stroke={colors.text}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { width: '100%', aspectRatio: width / height, pointerEvents: 'none' },
});
