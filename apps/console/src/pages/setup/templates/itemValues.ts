import {
  type ItemType,
  type ItemWrite,
  LIMITS,
  parseDecimal,
  type PhotoRequirement,
  type RatingItem,
  splitLines,
  type TemplateItem,
} from '@tallywalk/core';
import clamp from 'lodash/clamp.js';
import { v4 as createId } from 'uuid';

/**
 * An item as the form holds it: numbers as typed, and lists with one entry on each line. It has the
 * fields of every type, so that a type's settings survive a change to another and back.
 */
export interface ItemValues {
  id: string;
  type: ItemType;
  label: string;
  guidance: string;
  isRequired: boolean;
  isCritical: boolean;
  photoRequirement: PhotoRequirement;
  failureReasons: string;
  weight: string;
  /** Applies while `ratingLabels` is `null`. */
  maxRating: number;
  ratingLabels: string | null;
  minPassingRating: number | null;
  unit: string;
  minValue: string;
  maxValue: string;
  options: string;
  allowsMultiple: boolean;
}

/** An item in the API's fields, of which only `label` is needed. */
export type ItemFields = Partial<ItemWrite> & { label: string };

export type RatingScale = Pick<RatingItem, 'maxRating' | 'ratingLabels' | 'minPassingRating'>;

export function createItemValues(fields: ItemFields): ItemValues {
  return {
    id: fields.id ?? createId(),
    type: fields.type ?? 'rating',
    label: fields.label,
    guidance: fields.guidance ?? '',
    isRequired: fields.isRequired ?? true,
    isCritical: fields.isCritical ?? false,
    photoRequirement: fields.photoRequirement ?? 'none',
    failureReasons: fields.failureReasons?.join('\n') ?? '',
    weight: String(fields.weight ?? 1),
    maxRating: fields.maxRating ?? LIMITS.maxRating,
    ratingLabels: fields.ratingLabels?.join('\n') ?? null,
    minPassingRating: fields.minPassingRating ?? null,
    unit: fields.unit ?? '',
    minValue: String(fields.minValue ?? ''),
    maxValue: String(fields.maxValue ?? ''),
    options: fields.options?.join('\n') ?? '',
    allowsMultiple: fields.allowsMultiple ?? false,
  };
}

/** Whether the type has a weight, and answers that can fail. */
export function isScorableType(type: ItemType): boolean {
  return type === 'rating' || type === 'number';
}

/** A `minPassingRating` outside the scale is unset. */
export function getRatingScale(values: ItemValues): RatingScale {
  const ratingLabels = values.ratingLabels === null ? null : splitLines(values.ratingLabels);
  const maxRating = ratingLabels
    ? clamp(ratingLabels.length - 1, 1, LIMITS.maxRating)
    : values.maxRating;
  const rating = values.minPassingRating;
  const isValid = rating !== null && rating <= maxRating;
  return { maxRating, ratingLabels, minPassingRating: isValid ? rating : null };
}

const parseLimit = (text: string) => (text.trim() ? parseDecimal(text) : null);

/** The result is not validated: a number that cannot be read is NaN. */
export function buildItem(
  values: ItemValues,
  section: string | null = null,
  order = 0,
): TemplateItem {
  const { id, type, label, isRequired, isCritical, photoRequirement, allowsMultiple } = values;
  const weight = parseDecimal(values.weight);
  const baseFields = {
    id,
    label,
    order,
    section,
    isRequired,
    isCritical,
    photoRequirement,
    guidance: values.guidance.trim() || null,
    failureReasons: splitLines(values.failureReasons),
  };
  switch (type) {
    case 'rating':
      return { ...baseFields, type, weight, ...getRatingScale(values) };
    case 'number':
      return {
        ...baseFields,
        type,
        weight,
        unit: values.unit.trim() || null,
        minValue: parseLimit(values.minValue),
        maxValue: parseLimit(values.maxValue),
      };
    case 'choice':
      return { ...baseFields, type, allowsMultiple, options: splitLines(values.options) };
    default:
      return { ...baseFields, type };
  }
}
