import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme';

const COMPACT_WINDOW_WIDTH = 360;

/** Whether a line holds little text, because the phone is narrow or the text is large. */
export function useIsCompactWindow(): boolean {
  return useWindowDimensions().width <= COMPACT_WINDOW_WIDTH * useTheme().fontScale;
}
