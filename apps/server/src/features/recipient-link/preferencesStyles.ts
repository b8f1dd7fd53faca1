import { PALETTE, RADII } from '@tallywalk/core';

export const PREFERENCES_STYLES = `
main, form { display: grid; grid-template-columns: 100%; gap: 16px; }
header > div, main { max-width: 560px; }
main { padding-bottom: 32px; }
main h2 { margin: 0; }
fieldset { display: grid; gap: 8px; min-width: 0; border: 0; }
legend { padding-bottom: 8px; font-weight: 600; }
input, button { font: inherit; }
.option {
  display: flex; gap: 12px; padding: 12px; cursor: pointer;
  border: 1px solid ${PALETTE.border}; border-radius: ${RADII.control}px;
}
.option:has(:checked) { border-color: ${PALETTE.primary}; background: ${PALETTE.primaryTint}; }
.option input { flex: none; width: 1.25rem; height: 1.25rem; margin-top: 1px; accent-color: ${PALETTE.primary}; }
.option strong { display: block; font-weight: 600; }
.option small { display: block; font-size: 0.8125rem; }
.columns { grid-template-columns: repeat(auto-fit, minmax(min(100%, 7.75rem), 1fr)); }
.address { margin-top: 4px; font-weight: 600; }
button.button { border: 0; cursor: pointer; }
.button.outlined { color: ${PALETTE.primary}; background: none; box-shadow: inset 0 0 0 1px; }
.button.outlined:hover { background: ${PALETTE.primaryTint}; }
button:active { opacity: 0.8; }
:is(input, button):focus-visible { outline: 3px solid ${PALETTE.primary}; outline-offset: 2px; }`;
