import { Dimensions } from 'react-native';
import type { SwitchStore } from './switchStore';

const LARGE_FONT_SCALE = 2;
const UNMEASURED_TEXT_SELECTOR = ':is([dir="auto"], input, textarea):not([data-scalable])';
const ICON_FONT_PATTERN = /material/i;

/** Records each new text element's enlarged metrics, which app.css applies. */
function measureTextElements(): void {
  const measurements = [...document.querySelectorAll<HTMLElement>(UNMEASURED_TEXT_SELECTOR)].map(
    (element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    },
  );
  for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
    element.dataset.scalable = String(!ICON_FONT_PATTERN.test(fontFamily));
    element.style.setProperty('--large-font-size', scaleLength(fontSize));
    element.style.setProperty('--large-line-height', scaleLength(lineHeight));
  }
}

function scaleLength(length: string): string {
  return length === 'normal' ? length : `calc(${length} * ${LARGE_FONT_SCALE})`;
}

/** Imitates the system text size, which react-native-web does not implement. */
export function followLargeTextSwitch(switchStore: SwitchStore): void {
  const observer = new MutationObserver(measureTextElements);

  // Registered before the app's listeners, so they receive the changed fontScale.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = switchStore.getState().largeText ? LARGE_FONT_SCALE : 1;
  });

  function applySwitch(): void {
    const { largeText } = switchStore.getState();
    if (largeText === Dimensions.get('window').fontScale > 1) return;
    if (largeText) {
      measureTextElements();
      observer.observe(document.body, { childList: true, subtree: true });
    } else {
      observer.disconnect();
    }
    document.body.classList.toggle('large-text', largeText);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }

  applySwitch();
  switchStore.subscribe(applySwitch);
}
