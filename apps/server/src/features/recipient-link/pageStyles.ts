import { PALETTE, RADII } from '@tallywalk/core';

export const FONT_SUBSETS = ['latin', 'latin-ext', 'cyrillic'] as const;

// Each subset is a family of its own, which a browser fetches only when the one before lacks a character.
const FONT_FAMILIES = FONT_SUBSETS.map((subset) => `'Montserrat ${subset}'`).join(', ');

const CHIP_RULES = (['primary', 'success', 'warning', 'error'] as const).map(
  (tone) => `.${tone} { color: ${PALETTE[tone]}; background: ${PALETTE[`${tone}Tint`]}; }`,
);

/** `basePath` is the path under which the browser reaches this feature's routes. */
export function createPageStyles(basePath: string): string {
  const fontFaces = FONT_SUBSETS.map(
    (subset) => `@font-face {
  font-family: 'Montserrat ${subset}'; font-weight: 100 900; font-display: swap;
  src: url(${basePath}/fonts/${subset}) format('woff2');
}`,
  );
  return `${fontFaces.join('\n')}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 400 0.9375rem/1.45 ${FONT_FAMILIES}, system-ui, sans-serif;
  color: ${PALETTE.text}; background: ${PALETTE.card}; overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%; print-color-adjust: exact;
}
header {
  padding: 20px 0 60px; color: ${PALETTE.onPrimary};
  background: radial-gradient(88% 230% at 6% -40%, ${PALETTE.primary} 99.8%, ${PALETTE.primaryDark});
}
header > div, main, footer { max-width: 760px; margin: 0 auto; padding: 0 16px; }
header > div { display: flex; align-items: center; gap: 12px; }
header svg { flex: none; width: 40px; }
header strong { display: block; font-size: 1.125rem; line-height: 1.3; }
main { margin-top: -40px; }
footer { padding-block: 24px 40px; font-size: 0.8125rem; color: ${PALETTE.mutedText}; text-align: center; }
h1 { font-size: 1.375rem; line-height: 1.25; }
h2 { display: flex; justify-content: space-between; gap: 12px; margin: 24px 0 8px; font-size: 1rem; }
h2 data { flex: none; }
h3 { flex: 1 1 8rem; font-size: inherit; font-weight: 600; padding-top: 2px; }
ul { display: grid; gap: 8px; list-style: none; }
section.card, li {
  background: ${PALETTE.surface}; border: 1px solid ${PALETTE.border}; border-radius: ${RADII.control}px;
  break-inside: avoid;
}
section.card { display: grid; grid-template-columns: 100%; gap: 16px; padding: clamp(16px, 4vw, 24px); }
li { display: grid; grid-template-columns: 100%; gap: 8px; padding: 12px 16px; }
li > svg { width: min(100%, 16rem); border-bottom: 1px solid ${PALETTE.mutedText}; }
.row, .tags { display: flex; flex-wrap: wrap; align-items: start; gap: 8px; }
.overview { display: flex; flex-wrap: wrap; align-items: center; gap: 16px; }
.overview > :last-child { flex: 1 1 8rem; max-width: 100%; overflow-wrap: break-word; }
.overview h1 { margin: 4px 0; }
.score { display: grid; place-items: center; width: 6.25rem; font-size: 1.5rem; font-weight: 700; }
.score > * { grid-area: 1 / 1; }
.muted, dt { color: ${PALETTE.mutedText}; }
dl { display: grid; gap: 6px; padding-top: 16px; border-top: 1px solid ${PALETTE.border}; font-size: 0.875rem; }
dl > div { display: flex; flex-wrap: wrap; }
dt { width: 5.75rem; }
dd { flex: 1 1 9rem; font-weight: 500; }
.chip {
  display: inline-block; padding: 4px 10px; border-radius: ${RADII.chip}px;
  font-size: 0.8125rem; font-weight: 600;
}
${CHIP_RULES.join('\n')}
.notices { display: grid; gap: 8px; font-size: 0.875rem; font-weight: 600; }
.notices p { padding: 8px 12px; border-radius: ${RADII.chip}px; }
.caption { font-size: 0.8125rem; color: ${PALETTE.mutedText}; }
.answer { font-weight: 500; }
.answer + .note { color: ${PALETTE.mutedText}; }
.reasons { font-weight: 500; color: ${PALETTE.error}; }
.answer, .note { white-space: pre-wrap; }
.photos { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8px; padding-bottom: 4px; }
.proof { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; }
.proof figcaption { margin-bottom: 4px; font-size: 0.8125rem; font-weight: 600; color: ${PALETTE.mutedText}; }
.proof .photos { grid-template-columns: repeat(auto-fit, minmax(min(100%, 9rem), 1fr)); }
.photos img {
  display: block; width: 100%; aspect-ratio: 4 / 3; object-fit: cover;
  border-radius: ${RADII.chip}px; background: ${PALETTE.primaryTint};
}
.button {
  padding: 13px 24px; border-radius: ${RADII.control}px; font-weight: 600; text-align: center;
  text-decoration: none; color: ${PALETTE.onPrimary}; background: ${PALETTE.primary};
}
.button:hover { background: ${PALETTE.primaryDark}; }
a:active { opacity: 0.8; }
a:focus-visible { outline: 3px solid ${PALETTE.primary}; outline-offset: 2px; }
@media (min-width: 560px) { .button { justify-self: start; } }
@media print { .button, footer { display: none; } }`;
}
