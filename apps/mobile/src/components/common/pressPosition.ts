import type { GestureResponderEvent } from 'react-native';

export interface Position {
  left: number;
  top: number;
}

/** Returns `null` for a press by a screen reader or a keyboard. */
export function getPressPosition(event?: GestureResponderEvent): Position | null {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return pageX && pageY ? { left: pageX, top: pageY } : null;
}
