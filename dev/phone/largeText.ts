import { Dimensions } from 'react-native';
import type { SwitchStore } from './switchStore';

const LARGE_FONT_SCALE = 2;

/** Imitates the system text size, which react-native-web does not implement. */
export function followLargeTextSwitch(switchStore: SwitchStore): void {
  const getFontScale = () => (switchStore.getState().largeText ? LARGE_FONT_SCALE : 1);

  // Registered before the app's listeners, so they receive the changed fontScale.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = getFontScale();
  });

  function applySwitch(): void {
    if (Dimensions.get('window').fontScale === getFontScale()) return;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }

  applySwitch();
  switchStore.subscribe(applySwitch);
}
