import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const BLOCK_DURATION_MS = 600;

/**
 * Covers its parent for a moment after it mounts. `DoubleTapGuard` is too brief and too small where
 * a slow second tap would rate an area that the user has not seen.
 */
export function RepeatedTapBlocker() {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
