import { PALETTE, RADII } from '@tallywalk/core';

/** Added to the styles of the recipient's pages. Inputs are 16 px, below which iOS zooms in. */
export const REQUEST_STYLES = `
header > div, main, footer { max-width: 560px; }
main { display: grid; grid-template-columns: 100%; gap: 16px; padding-bottom: 32px; }
main:has(+ footer) { padding-bottom: 0; }
h2 { margin: 0 0 4px; }
form, .field { display: grid; grid-template-columns: 100%; }
form { gap: 18px; padding-top: 16px; border-top: 1px solid ${PALETTE.border}; }
.field { gap: 6px; }
label { font-weight: 600; }
input, textarea {
  width: 100%; min-height: 48px; padding: 11px 12px; font: inherit; font-size: 1rem; color: inherit;
  background: ${PALETTE.surface}; border: 1px solid ${PALETTE.controlBorder};
  border-radius: ${RADII.control}px;
}
textarea { resize: vertical; }
input[type=file] { padding: 5px; font-size: 0.8125rem; color: ${PALETTE.mutedText}; }
::file-selector-button {
  min-height: 36px; margin-right: 8px; padding: 0 10px; font: inherit; font-weight: 600; border: 0;
  border-radius: ${RADII.chip}px; color: ${PALETTE.primary}; background: ${PALETTE.primaryTint};
}
[aria-invalid=true] { border-color: ${PALETTE.error}; box-shadow: inset 0 0 0 1px ${PALETTE.error}; }
.issue { font-size: 0.875rem; font-weight: 600; color: ${PALETTE.error}; }
:is(input, textarea, button):focus-visible { outline: 3px solid ${PALETTE.primary}; outline-offset: 2px; }
button { border: 0; font: inherit; cursor: pointer; }
button:active { opacity: 0.8; }
.button { justify-self: stretch; }
.staff { text-align: center; font-size: 0.875rem; color: ${PALETTE.mutedText}; }
.link { display: inline-block; padding: 12px 0; font-weight: 600; color: ${PALETTE.primary}; }
.neutral { color: ${PALETTE.text}; background: ${PALETTE.border}; }
.progress { padding: 14px 16px; border-radius: ${RADII.control}px; }
.progress strong { display: block; font-size: 1.125rem; }
.photos { grid-template-columns: repeat(auto-fit, minmax(7rem, 1fr)); }`;
