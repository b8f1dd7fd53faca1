import clamp from 'lodash/clamp.js';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme';

const ANIMATION_DURATION_MS = 150;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
}

/** Decorative: the text beside it gives the figure to screen readers. */
export const ProgressBar = memo(function ProgressBar({ fraction }: ProgressBarProps) {
  const styles = useStyles();
  const scale = clamp(fraction, 0, 1);
  const animatedStyle = useAnimatedStyle(
    () => ({ transform: [{ scaleX: withTiming(scale, { duration: ANIMATION_DURATION_MS }) }] }),
    [scale],
  );
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, animatedStyle]} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.primary },
}));
