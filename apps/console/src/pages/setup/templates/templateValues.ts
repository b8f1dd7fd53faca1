import { LIMITS, parseDecimal, type Template } from '@tallywalk/core';
import dropRightWhile from 'lodash/dropRightWhile.js';
import { v4 as createRecordId } from 'uuid';
import type { ConsoleTranslate } from '../../../hooks/useI18n';
import { createValueMerger, type Edits, type FieldMergers, mergeList } from '../common/mergeEdits';

const DEFAULT_PASS_THRESHOLD = 80;

/** Numbers are held as typed. */
export type ItemValues = Record<'id' | 'label' | 'maxRating' | 'weight', string>;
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
    items: template?.items.map((item) => ({
      id: item.id,
      label: item.label,
      maxRating: String('maxRating' in item ? item.maxRating : LIMITS.maxRating),
      weight: String('weight' in item ? item.weight : 1),
    })) ?? [createItemValues('')],
  };
}

export function createTemplateCopy(t: ConsoleTranslate, template: Template): Template {
  const items = template.items.map((item) => ({ ...item, id: createRecordId() }));
  return {
    ...template,
    name: t('console.templateEditor.copyName', { name: template.name }),
    items,
  };
}

/** Enter in the last label leaves an empty new item behind it. */
function dropTrailingEmptyItems(items: ItemValues[], storedItems: { id: string }[] = []) {
  return dropRightWhile(
    items,
    ({ id, label }, index) =>
      index > 0 && label === '' && !storedItems.some((item) => item.id === id),
  );
}

function describeStoredItem(
  t: ConsoleTranslate,
  { base, stored }: Edits<ItemValues | undefined>,
): string {
  return stored
    ? t('console.templateEditor.storedItem', stored)
    : t('console.templateEditor.storedRemoval', { label: base?.label ?? '' });
}

export function createTemplateMergers(t: ConsoleTranslate): FieldMergers<TemplateValues> {
  return {
    name: createValueMerger(t, t('console.fields.name')),
    passThreshold: createValueMerger(t, t('console.templates.passMark')),
    items: (edits) => {
      const own = dropTrailingEmptyItems(edits.own, edits.base);
      return mergeList(
        t,
        { ...edits, own },
        (item) => item.id,
        (item) => describeStoredItem(t, item),
      );
    },
  };
}

export function buildTemplateBody(values: TemplateValues, stored: Template | undefined) {
  const items = dropTrailingEmptyItems(values.items, stored?.items);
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
