import range from 'lodash/range.js';
import { expect, test } from 'vitest';
import { createTextShaper, loadPdfFonts } from './pdfFonts';

const fonts = await loadPdfFonts();

test('splits a long word into short runs, and keeps a combining mark with its letter', () => {
  const firstSegment = `${'q'.repeat(32)}\u0301`;

  const runs = createTextShaper(fonts).shapeText(firstSegment + 'x'.repeat(40));

  expect(runs.map((run) => run.text)).toEqual([firstSegment, 'x'.repeat(32), 'x'.repeat(8)]);
});

test('limits the layout cache by distinct words, not by the length of the text', () => {
  const { shapeText, fitsLayoutCache } = createTextShaper(fonts);

  shapeText('Stained near the door. '.repeat(10_000));
  expect(fitsLayoutCache()).toBe(true);

  shapeText(range(100_000, 120_000).join(' '));
  expect(fitsLayoutCache()).toBe(false);
});
