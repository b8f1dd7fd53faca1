import clamp from 'lodash/clamp.js';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, useTheme, type ColorName } from '../../theme';

const ANIMATION_DURATION_MS = 150;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Without it the bar is decorative, and screen readers skip it. */
  label?: string;
  color?: ColorName;
}

export const ProgressBar = memo(function ProgressBar({
  fraction,
  label,
  color = 'primary',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const scale = clamp(fraction, 0, 1);
  const animatedStyle = useAnimatedStyle(
    () => ({ transform: [{ scaleX: withTiming(scale, { duration: ANIMATION_DURATION_MS }) }] }),
    [scale],
  );
  return (
    <View
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(scale * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, animatedStyle]} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border },
  fill: { flex: 1, transformOrigin: 'left' },
}));
