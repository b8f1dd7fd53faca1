import intersection from 'lodash/intersection.js';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import type { ConsoleTranslate } from '../../../hooks/useI18n';

/** Two edits that started from `base`: the form's own, and the one that the server has stored. */
export type Edits<Value> = Record<'base' | 'own' | 'stored', Value>;

export interface MergeResult<Value> {
  value: Value;
  /** Describes for users each stored change that `value` replaces. */
  conflicts: string[];
}

type Merger<Value> = (edits: Edits<Value>) => MergeResult<Value>;

/** `null` is for a field that the record does not store, and keeps the form's value. */
export type FieldMergers<Values> = { [Field in keyof Values]: Merger<Values[Field]> | null };

/** Takes the edit that changed the value, or `own` where both did. */
export function mergeValue<Value>(
  { base, own, stored }: Edits<Value>,
  storedDescription: string,
): MergeResult<Value> {
  if (isEqual(own, base)) return { value: stored, conflicts: [] };
  const hasConflict = !isEqual(stored, base) && !isEqual(stored, own);
  return { value: own, conflicts: hasConflict ? [storedDescription] : [] };
}

/** Merges a field as one value, and describes a conflict as `label: stored value`. */
export function createValueMerger<Value>(
  t: ConsoleTranslate,
  label: string,
  formatValue: (value: Value) => string = String,
): Merger<Value> {
  return (edits) =>
    mergeValue(
      edits,
      `${label}: ${formatValue(edits.stored) || t('console.setup.merge.emptyValue')}`,
    );
}

/** Returns the keys of both edits. A key that only one of them has follows its predecessor there. */
function mergeOrder(t: ConsoleTranslate, keys: Edits<string[]>): MergeResult<string[]> {
  const orders = mapValues(keys, (list) => intersection(list, ...Object.values(keys)));
  const { value: order, conflicts } = mergeValue(orders, t('console.setup.merge.differentOrder'));
  const [primary, secondary] =
    order === orders.own ? [keys.own, keys.stored] : [keys.stored, keys.own];
  const value = [...primary];
  let index = -1;
  for (const key of secondary) {
    if (!value.includes(key)) value.splice(index + 1, 0, key);
    index = value.indexOf(key);
  }
  return { value, conflicts };
}

/** Applies the additions, removals, changes and moves of both edits, entry by entry. */
export function mergeList<Entry>(
  t: ConsoleTranslate,
  edits: Edits<Entry[]>,
  getKey: (entry: Entry) => string,
  describeStored: (entry: Edits<Entry | undefined>) => string = ({ stored }) => String(stored),
): MergeResult<Entry[]> {
  const entryMaps = mapValues(
    edits,
    (list) => new Map(list.map((entry) => [getKey(entry), entry])),
  );
  const order = mergeOrder(
    t,
    mapValues(entryMaps, (entryByKey) => [...entryByKey.keys()]),
  );
  const results = order.value.map((key) => {
    const entry = mapValues(entryMaps, (entryByKey) => entryByKey.get(key));
    return mergeValue(entry, describeStored(entry));
  });
  return {
    value: results.flatMap(({ value }) => (value === undefined ? [] : [value])),
    conflicts: [...results, order].flatMap(({ conflicts }) => conflicts),
  };
}

export function mergeFields<Values extends Record<string, unknown>>(
  edits: Edits<Values>,
  mergers: FieldMergers<Values>,
): MergeResult<Values> {
  const merged: MergeResult<Values> = { value: { ...edits.own }, conflicts: [] };
  for (const field in merged.value) {
    const mergeField = mergers[field];
    if (!mergeField) continue;
    const { value, conflicts } = mergeField(mapValues(edits, (values) => values[field]));
    merged.value[field] = value;
    merged.conflicts.push(...conflicts);
  }
  return merged;
}
