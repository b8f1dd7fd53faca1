import isEqual from 'lodash/isEqual.js';
import isUndefined from 'lodash/isUndefined.js';
import omitBy from 'lodash/omitBy.js';
import {
  createMessage,
  LIMITS,
  parseDecimal,
  parseIssueText,
  splitLines,
  type Message,
} from '../../common';
import {
  itemBodySchema,
  mergeItemWrite,
  type PhotoRequirement,
  type TemplateItem,
} from '../../items';
import type { PreviewText } from '../plans';
import { createWordParser, quoteCell } from '../sheets/cellText';
import type { ItemField } from '../sheets/importFields';
import type { FieldValues } from '../sheets/layout';
import { parseScale } from './scales';

const EXPONENT_NOTATION = /^-?\d+(?:\.\d+)?e[-+]?\d+$/i;

const parseFlag = createWordParser({
  yes: 'yes, y, true, 1, x, ✓, ✔, ☑, *, sí, s, verdadero, critical, crítico, required, obligatorio',
  no: 'no, n, false, 0, ☐, falso',
});
const parsePhotoRequirement = createWordParser<PhotoRequirement>({
  none: 'no, never, none, nunca',
  on_failure: 'on failure, si falla',
  always: 'always, yes, x, siempre, sí',
});

export function parseNumber(text: string): number | undefined {
  const value = EXPONENT_NOTATION.test(text)
    ? Number(text)
    : parseDecimal(text.replace(/ ?%$/, ''));
  return Number.isFinite(value) ? value : undefined;
}

export function parseBoolean(text: string): boolean | undefined {
  const flag = parseFlag(text);
  return flag && flag === 'yes';
}

const keepText = (text: string) => text;

/** Each item property with its field and its parser, which returns `undefined` for bad text. */
const PROPERTY_PARSERS: [property: string, field: ItemField, parse: (text: string) => unknown][] = [
  ['label', 'label', keepText],
  ['section', 'section', keepText],
  ['guidance', 'guidance', keepText],
  ['weight', 'weight', parseNumber],
  ['isCritical', 'critical', parseBoolean],
  ['isRequired', 'required', parseBoolean],
  ['photoRequirement', 'photo', parsePhotoRequirement],
  ['failureReasons', 'reasons', splitLines],
  ['ratingLabels', 'answers', splitLines],
  ['options', 'answers', splitLines],
  ['minPassingRating', 'passingRating', parseNumber],
  ['unit', 'unit', keepText],
  ['minValue', 'minValue', parseNumber],
  ['maxValue', 'maxValue', parseNumber],
  // The template's own, so that an unreadable value is a problem of its row.
  ['isInternal', 'internal', parseBoolean],
];

export type BuiltItem = { item: TemplateItem } | { field: ItemField; problem: Message };

/** Applies the non-blank `values` to the `stored` item, or to a new one with the id `id`. */
export function buildItem(
  values: FieldValues,
  id: string,
  stored: TemplateItem | undefined,
): BuiltItem {
  const scale = values.scale ? parseScale(values.scale) : {};
  if (!scale)
    return {
      field: 'scale',
      problem: createMessage('console.templateImport.unknownScale', quoteCell(values.scale)),
    };

  const properties: Record<string, unknown> = {};
  for (const [property, field, parseText] of PROPERTY_PARSERS) {
    const text = values[field];
    properties[property] = text && parseText(text);
    if (!text || properties[property] !== undefined) continue;
    const code =
      parseText === parseNumber
        ? 'console.templateImport.notNumber'
        : 'console.templateImport.notFlag';
    return { field, problem: createMessage(code, quoteCell(values[field])) };
  }

  // These are the editor's defaults for a new item.
  const defaults = { id, order: 0, maxRating: LIMITS.maxRating, isRequired: true };
  // Unchanged labels keep the stored `minPassingRating`.
  const hasSameLabels =
    stored?.type === 'rating' && isEqual(stored.ratingLabels, scale.ratingLabels);
  const write = { ...(!hasSameLabels && scale), ...omitBy(properties, isUndefined) };
  const { data, error } = itemBodySchema.safeParse({
    ...defaults,
    ...mergeItemWrite(stored, write),
  });
  if (data) return { item: data };
  const [issue] = error.issues;
  const field = PROPERTY_PARSERS.find(([property]) => property === issue?.path[0])?.[1] ?? 'scale';
  return {
    field,
    problem: parseIssueText(issue?.message ?? '') ?? createMessage('common.validation.invalid'),
  };
}

export function describeFlag(isSet: boolean): Message {
  return createMessage(isSet ? 'common.items.presetLabels.yes' : 'common.items.presetLabels.no');
}

function describeTypeFields(item: TemplateItem): Partial<Record<ItemField, PreviewText>> {
  const formatNumber = (value: number | null) => (value === null ? '' : String(value));
  switch (item.type) {
    case 'rating':
      return {
        scale: createMessage('console.templateImport.scales.rating', { maxRating: item.maxRating }),
        weight: formatNumber(item.weight),
        answers: item.ratingLabels?.join('\n') ?? '',
        passingRating: formatNumber(item.minPassingRating),
      };
    case 'number':
      return {
        scale: createMessage('console.templateImport.scales.number'),
        weight: formatNumber(item.weight),
        unit: item.unit ?? '',
        minValue: formatNumber(item.minValue),
        maxValue: formatNumber(item.maxValue),
      };
    case 'choice':
      return {
        scale: createMessage(
          `console.templateImport.scales.${item.allowsMultiple ? 'multipleChoice' : 'choice'}`,
        ),
        answers: item.options.join('\n'),
      };
    case 'text':
    case 'signature':
      return { scale: createMessage(`console.templateImport.scales.${item.type}`) };
  }
}

/** The inverse of `buildItem`. */
export function describeItem(item: TemplateItem): Partial<Record<ItemField, PreviewText>> {
  return {
    label: item.label,
    section: item.section ?? '',
    guidance: item.guidance ?? '',
    critical: describeFlag(item.isCritical),
    required: describeFlag(item.isRequired),
    photo: createMessage(`console.templateImport.photo.${item.photoRequirement}`),
    reasons: item.failureReasons.join('\n'),
    ...describeTypeFields(item),
  };
}
