import type { PhotoRequirement } from '@tallywalk/core';
import keyBy from 'lodash/keyBy.js';
import pickBy from 'lodash/pickBy.js';
import type { ConsoleTranslate } from '../../../hooks/useI18n';
import { applyAnswerKind } from './answerKinds';
import { isScorableType, type ItemValues } from './itemValues';
import type { RowValues } from './rowValues';

/** Empty text leaves a field as it is. */
export const NO_BULK_CHANGES = {
  answerKind: '',
  weight: '',
  isRequired: '' as '' | 'yes' | 'no',
  isCritical: '' as '' | 'yes' | 'no',
  minPassingRating: '',
  photoRequirement: '' as '' | PhotoRequirement,
  failureReasons: '',
};

export type BulkChanges = typeof NO_BULK_CHANGES;

/** A change that depends on a failure skips an item that cannot fail. */
export function applyBulkChanges(
  t: ConsoleTranslate,
  item: ItemValues,
  changes: BulkChanges,
): ItemValues {
  const { answerKind, isRequired, isCritical, minPassingRating, photoRequirement } = changes;
  const changed = answerKind ? applyAnswerKind(t, item, answerKind) : { ...item };
  const isScorable = isScorableType(changed.type);
  if (isRequired) changed.isRequired = isRequired === 'yes';
  if (photoRequirement && (isScorable || photoRequirement !== 'on_failure'))
    changed.photoRequirement = photoRequirement;
  if (!isScorable) return changed;
  if (isCritical) changed.isCritical = isCritical === 'yes';
  if (minPassingRating) changed.minPassingRating = Number(minPassingRating);
  changed.weight = changes.weight.trim() || item.weight;
  changed.failureReasons = changes.failureReasons.trim() || item.failureReasons;
  return changed;
}

/** Reverts the fields in which `changedItems` differ from `previousItems`, and no later edit of another. */
export function revertBulkChanges(
  rows: readonly RowValues[],
  previousItems: readonly ItemValues[],
  changedItems: readonly ItemValues[],
): RowValues[] {
  const previousById = keyBy(previousItems, 'id');
  const changedById = keyBy(changedItems, 'id');
  return rows.map((row) => ({
    ...row,
    ...(pickBy(
      previousById[row.id],
      (value, field) => value !== changedById[row.id]?.[field as keyof ItemValues],
    ) as object),
  }));
}
