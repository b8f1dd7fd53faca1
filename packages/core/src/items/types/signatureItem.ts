import clamp from 'lodash/clamp.js';
import sumBy from 'lodash/sumBy.js';
import { LIMITS } from '../../common';
import type { ItemTypeRules } from './itemTypeRules';

/** The coordinate system of a `signaturePath`. */
export const SIGNATURE_SIZE = { width: 600, height: 240, strokeWidth: 4 } as const;

export interface SignaturePoint {
  x: number;
  y: number;
}

const PATH_SYNTAX = /^M\d{1,3} \d{1,3}(?:[ML]\d{1,3} \d{1,3})+$/;
const MAX_POINT_COUNT = LIMITS.signaturePathLength / 'L600 240'.length;
const MAX_STROKE_COUNT = 200;

function formatPoint({ x, y }: SignaturePoint): string {
  const { width, height } = SIGNATURE_SIZE;
  return `${Math.round(clamp(x, 0, width))} ${Math.round(clamp(y, 0, height))}`;
}

/**
 * Returns SVG path data such as `M10 20L12 24`, or `null` for no strokes. Draw it with round caps,
 * so that a dot shows. A long drawing is thinned to fit `LIMITS.signaturePathLength`.
 */
export function encodeSignature(allStrokes: readonly (readonly SignaturePoint[])[]): string | null {
  const strokes = allStrokes.filter((stroke) => stroke.length > 0).slice(0, MAX_STROKE_COUNT);
  // Each stroke keeps its first and last points.
  const step = Math.ceil(sumBy(strokes, 'length') / (MAX_POINT_COUNT - 2 * MAX_STROKE_COUNT));
  const subpaths = strokes.map((stroke) => {
    const points = stroke.filter((_, index) => index % step === 0 || index === stroke.length - 1);
    return `M${(points.length > 1 ? points : [...points, ...points]).map(formatPoint).join('L')}`;
  });
  return subpaths.join('') || null;
}

export const SIGNATURE_RULES: ItemTypeRules<'signature'> = {
  readAnswer: (_item, { value, signaturePath }) =>
    typeof value === 'string' && (signaturePath === null || PATH_SYNTAX.test(signaturePath))
      ? { type: 'signature', value, signaturePath }
      : null,
  describeExpectedValue: () => "the signer's name, with a signaturePath such as M10 20L12 24",
  formatAnswer: (_item, { value }) => value,
};
