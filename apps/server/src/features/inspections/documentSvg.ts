import { LOGO, PALETTE, SIGNATURE_SIZE } from '@tallywalk/core';
import { html } from '../../html';
import type { InspectionDocument } from './inspectionDocument';

const RING_RADIUS = 45;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

export function createLogoSvg(colour: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${LOGO.viewBox}" aria-hidden="true">
    <g fill="none" stroke="${colour}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${LOGO.tallyPath}" stroke-width="${LOGO.tallyStrokeWidth}" stroke-opacity="${LOGO.tallyOpacity}"/>
      <path d="${LOGO.checkPath}" stroke-width="${LOGO.checkStrokeWidth}"/>
    </g>
  </svg>`;
}

export function createSignatureSvg(signaturePath: string): string {
  const { width, height, strokeWidth } = SIGNATURE_SIZE;
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    viewBox="0 0 ${width} ${height}"
    aria-hidden="true"
  >
    <path
      d="${signaturePath}"
      fill="none"
      stroke="${PALETTE.text}"
      stroke-width="${strokeWidth}"
      stroke-linecap="round"
      stroke-linejoin="round"
    />
  </svg>`.markup;
}

/** A ring filled clockwise from the top, in the colour of the score's band. */
export function createScoreRingSvg({ percent, band }: InspectionDocument['score']): string {
  const arc = `<circle r="${RING_RADIUS}" stroke="${PALETTE[band.tone]}" stroke-linecap="round"
    stroke-dasharray="${(RING_LENGTH * percent) / 100} ${RING_LENGTH}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" aria-hidden="true">
    <g fill="none" stroke-width="9" transform="translate(50 50) rotate(-90)">
      <circle r="${RING_RADIUS}" stroke="${PALETTE.border}"/>${percent > 0 ? arc : ''}
    </g>
  </svg>`;
}
