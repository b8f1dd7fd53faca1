import {
  DEFAULT_PASS_THRESHOLD,
  isScoredItem,
  LIMITS,
  parseDecimal,
  type Template,
  type TemplateItem,
} from '@tallywalk/core';
import dropRightWhile from 'lodash/dropRightWhile.js';
import { v4 as createId } from 'uuid';
import type { ConsoleTranslate } from '../../../hooks/useI18n';
import { buildItem } from './itemValues';
import { createRows, isBlankItem, isItemRow, type RowValues } from './rowValues';

export type TemplateValues = {
  name: string;
  passThreshold: string;
  areaTypes: string[];
  isInternal: boolean;
  rows: RowValues[];
};

export function createTemplateValues(template: Template | undefined): TemplateValues {
  return {
    name: template?.name ?? '',
    passThreshold: String(template?.passThreshold ?? DEFAULT_PASS_THRESHOLD),
    areaTypes: template?.areaTypes ?? [],
    isInternal: template?.isInternal ?? false,
    rows: createRows(template?.items ?? [{ label: '' }]),
  };
}

export function createTemplateCopy(t: ConsoleTranslate, template: Template): Template {
  const items = template.items.map((item) => ({ ...item, id: createId() }));
  return {
    ...template,
    name: t('console.templateEditor.copyName', { name: template.name }),
    items,
  };
}

export function parsePassThreshold(text: string): number {
  return parseDecimal(text.replace(/%\s*$/, ''));
}

/** Enter in the last label leaves an empty new item behind it. */
export function dropTrailingBlankItems(rows: RowValues[], storedRows: { id: string }[] = []) {
  return dropRightWhile(
    rows,
    (row, index) => index > 0 && isBlankItem(row) && !storedRows.some(({ id }) => id === row.id),
  );
}

export function buildTemplateBody(values: TemplateValues, stored: Template | undefined) {
  const rows = dropTrailingBlankItems(values.rows, stored?.items);
  // Renumbering items that have not moved would create a version with no visible change.
  const isSameOrder = rows
    .filter(isItemRow)
    .every(({ id }, index) => id === stored?.items[index]?.id);
  const items: TemplateItem[] = [];
  let section: string | null = null;
  for (const row of rows) {
    const order = isSameOrder ? stored?.items[items.length]?.order : items.length;
    if (isItemRow(row)) items.push(buildItem(row, section, order));
    else section = row.label.trim() || null;
  }
  return {
    name: values.name,
    passThreshold: parsePassThreshold(values.passThreshold),
    areaTypes: values.areaTypes,
    isInternal: values.isInternal,
    items,
    archived: stored?.archived,
  };
}

/** Returns what the editor demands of an item beyond the API's schema, or words differently. */
export function findItemError(
  t: ConsoleTranslate,
  item: TemplateItem,
): { field: string; message: string } | null {
  if (item.type === 'number' && item.isCritical && !isScoredItem(item)) {
    return { field: 'maxValue', message: t('console.itemEditor.errors.criticalLimit') };
  }
  if (item.type !== 'rating') return null;
  if (item.ratingLabels && item.ratingLabels.length !== item.maxRating + 1) {
    const maxCount = LIMITS.maxRating + 1;
    return {
      field: 'ratingLabels',
      message: t('console.itemEditor.errors.labelCount', { maxCount }),
    };
  }
  // A scale of two ratings can fail at the lower one only.
  const hasFailingRating =
    item.minPassingRating === null ? item.maxRating === 1 : item.minPassingRating > 0;
  return item.isCritical && !hasFailingRating
    ? { field: 'minPassingRating', message: t('console.itemEditor.errors.criticalRating') }
    : null;
}
