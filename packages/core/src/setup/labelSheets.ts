import { z } from 'zod';
import { createParameterSchema, idSchema, type Locale, LOCALE_SETTINGS } from '../common';

function createSheet(
  paperSize: 'a4' | 'us-letter',
  productName: string,
  [columnCount, rowCount]: [number, number],
  [widthMm, heightMm]: [number, number],
  columnGapMm: number,
) {
  const labelCount = columnCount * rowCount;
  return {
    paperSize,
    productName,
    columnCount,
    rowCount,
    labelCount,
    widthMm,
    heightMm,
    columnGapMm,
  };
}

/** On each sheet, the labels are centred and their rows touch. */
export const LABEL_SHEETS = {
  'a4-8': createSheet('a4', 'Avery L7165', [2, 4], [99.06, 67.73], 2.54),
  'a4-14': createSheet('a4', 'Avery L7163', [2, 7], [99.06, 38.1], 2.54),
  'a4-21': createSheet('a4', 'Avery L7160', [3, 7], [63.5, 38.1], 2.54),
  'letter-6': createSheet('us-letter', 'Avery 5164', [2, 3], [101.6, 84.67], 4.76),
  'letter-10': createSheet('us-letter', 'Avery 5163', [2, 5], [101.6, 50.8], 4.76),
  'letter-30': createSheet('us-letter', 'Avery 5160', [3, 10], [66.68, 25.4], 3.18),
};
export type LabelSheetName = keyof typeof LABEL_SHEETS;
export const LABEL_SHEET_NAMES = Object.keys(LABEL_SHEETS) as LabelSheetName[];

/** Keeps the URL below the 8 KB that proxies allow by default. */
export const MAX_CHOSEN_LABEL_COUNT = 150;

export function getDefaultLabelSheet(locale: Locale): LabelSheetName {
  return LOCALE_SETTINGS[locale].paperSize === 'a4' ? 'a4-14' : 'letter-10';
}

export const labelsQuerySchema = z.object({
  sheet: createParameterSchema(z.enum(LABEL_SHEET_NAMES)),
  groupName: createParameterSchema(z.string()),
  /** Separated by commas. */
  areaIds: createParameterSchema(
    z
      .string()
      .transform((ids) => ids.split(','))
      .pipe(z.array(idSchema).max(MAX_CHOSEN_LABEL_COUNT)),
  ),
  /** The labels already peeled off the first sheet. */
  usedCount: createParameterSchema(z.coerce.number().int().min(0)),
});
export type LabelsQuery = z.infer<typeof labelsQuerySchema>;
