import { RADII } from '@tallywalk/core';
import { useRef, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { getPressPosition } from './pressPosition';
import { Touchable } from './Touchable';

export interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?: () => void;
  /** Replaces the card's text for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, accessibilityLabel, style, children }: CardProps) {
  const styles = useStyles();
  // A list can recycle a card for another record while the finger is down.
  const pressInHandlerRef = useRef<() => void>(null);
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      // Unlike `onPressIn`, this is never delayed.
      onStartShouldSetResponderCapture={() => {
        pressInHandlerRef.current = onPress;
        return false;
      }}
      onPress={(event) => {
        const pressInHandler = getPressPosition(event) && pressInHandlerRef.current;
        (pressInHandler ?? onPress)();
      }}
      style={[styles.card, style]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 8,
    padding: 12,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
