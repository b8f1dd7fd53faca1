import noop from 'lodash/noop.js';
import { createContext, useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { getPressPosition, type Position } from './pressPosition';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const BLOCKED_AREA_SIZE = 64;

/** Discards a second tap at the position of the press `event`. */
export const BlockDoubleTapContext = createContext<(event: GestureResponderEvent) => void>(noop);

/**
 * A button can replace what is under the finger, so the second tap of a double tap would reach
 * another control. This covers that position for a moment; taps elsewhere are not delayed.
 */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const [blockedPosition, setBlockedPosition] = useState<Position | null>(null);
  const blockDoubleTap = useCallback((event: GestureResponderEvent) => {
    const position = getPressPosition(event);
    if (position) setBlockedPosition(position);
  }, []);

  useEffect(() => {
    if (!blockedPosition) return;
    const timer = setTimeout(() => setBlockedPosition(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [blockedPosition]);

  return (
    <BlockDoubleTapContext value={blockDoubleTap}>
      {children}
      {blockedPosition && (
        <View collapsable={false} style={[styles.blockedArea, blockedPosition]} />
      )}
    </BlockDoubleTapContext>
  );
}

const styles = StyleSheet.create({
  blockedArea: {
    position: 'absolute',
    width: BLOCKED_AREA_SIZE,
    height: BLOCKED_AREA_SIZE,
    margin: -BLOCKED_AREA_SIZE / 2,
  },
});
