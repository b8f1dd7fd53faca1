import { Dimensions } from 'react-native';
import type { SwitchStore } from './switchStore';

const LARGE_FONT_SCALE = 2;
/** Marks a measured element. app.css enlarges those where it is `true`. */
const MARKER_ATTRIBUTE = 'data-enlarged';
const UNMEASURED_TEXT_SELECTOR = `:is([dir="auto"], input, textarea):not([${MARKER_ATTRIBUTE}])`;
const ICON_FONT_PATTERN = /material/i;

function scaleLength(length: string): string {
  return length === 'normal' ? length : `calc(${length} * ${LARGE_FONT_SCALE})`;
}

function enlargeUnmeasuredText(): void {
  const measurements = [...document.querySelectorAll<HTMLElement>(UNMEASURED_TEXT_SELECTOR)].map(
    (element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    },
  );
  for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
    element.setAttribute(MARKER_ATTRIBUTE, String(!ICON_FONT_PATTERN.test(fontFamily)));
    element.style.setProperty('--large-font-size', scaleLength(fontSize));
    element.style.setProperty('--large-line-height', scaleLength(lineHeight));
  }
}

function clearMarker(node: Node): void {
  if (node instanceof Element) node.removeAttribute(MARKER_ATTRIBUTE);
}

/** Imitates the system text size, which react-native-web does not implement. */
export function followLargeTextSwitch(switchStore: SwitchStore): void {
  const getFontScale = () => (switchStore.getState().largeText ? LARGE_FONT_SCALE : 1);

  const observer = new MutationObserver((mutations) => {
    for (const { target } of mutations) clearMarker(target);
    enlargeUnmeasuredText();
    // Drops the mutations that this callback made.
    observer.takeRecords();
  });

  // Registered before the app's listeners, so they receive the changed fontScale.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = getFontScale();
  });

  function applySwitch(): void {
    if (Dimensions.get('window').fontScale === getFontScale()) return;
    if (switchStore.getState().largeText) {
      enlargeUnmeasuredText();
      const attributeFilter = ['class', 'style'];
      observer.observe(document.body, { childList: true, subtree: true, attributeFilter });
    } else {
      observer.disconnect();
      document.querySelectorAll(`[${MARKER_ATTRIBUTE}]`).forEach(clearMarker);
    }
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }

  applySwitch();
  switchStore.subscribe(applySwitch);
}
