import { useContext } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET_SIZE } from '../../theme';
import { BlockDoubleTapContext } from './DoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a minimum target size and press feedback. */
export function Touchable({ role = 'button', onPress, style, ...pressableProps }: TouchableProps) {
  const blockDoubleTap = useContext(BlockDoubleTapContext);
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={(event) => {
        // A radio button or a tab stays in place, and a repeated press keeps its selection.
        if (role === 'button') blockDoubleTap(event);
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || pressableProps.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  dimmed: { opacity: 0.6 },
});
