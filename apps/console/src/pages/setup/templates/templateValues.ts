import { LIMITS, type Template, type TemplateItem } from '@tallywalk/core';
import dropRightWhile from 'lodash/dropRightWhile.js';
import { v4 as createRecordId } from 'uuid';
import { parseDecimal } from '../common/parseDecimal';

const DEFAULT_PASS_THRESHOLD = 80;

/** Numbers are held as typed. */
export type ItemValues = Record<Exclude<keyof TemplateItem, 'order'>, string>;
export type TemplateValues = { name: string; passThreshold: string; items: ItemValues[] };

/** A new item takes the rating scale of `previousItem`. */
export function createItemValues(label: string, previousItem?: ItemValues): ItemValues {
  const maxRating = previousItem?.maxRating ?? String(LIMITS.maxRating);
  return { id: createRecordId(), label, maxRating, weight: '1' };
}

export function createTemplateValues(template: Template | undefined): TemplateValues {
  return {
    name: template?.name ?? '',
    passThreshold: String(template?.passThreshold ?? DEFAULT_PASS_THRESHOLD),
    items: template?.items.map(({ id, label, maxRating, weight }) => ({
      id,
      label,
      maxRating: String(maxRating),
      weight: String(weight),
    })) ?? [createItemValues('')],
  };
}

export function createTemplateCopy(template: Template): Template {
  const items = template.items.map((item) => ({ ...item, id: createRecordId() }));
  return { ...template, name: `Copy of ${template.name}`, items };
}

export function buildTemplateBody(values: TemplateValues, stored: Template | undefined) {
  // Enter in the last label leaves an empty new item behind it.
  const items = dropRightWhile(
    values.items,
    ({ id, label }, index) =>
      index > 0 && label === '' && !stored?.items.some((item) => item.id === id),
  );
  // Renumbering items that have not moved would create a version with no visible change.
  const isSameOrder = items.every((item, index) => item.id === stored?.items[index]?.id);
  return {
    name: values.name,
    passThreshold: parseDecimal(values.passThreshold.replace(/%\s*$/, '')),
    items: items.map((item, index) => ({
      ...item,
      maxRating: Number(item.maxRating),
      weight: parseDecimal(item.weight),
      order: isSameOrder ? stored?.items[index]?.order : index,
    })),
    archived: stored?.archived,
  };
}
