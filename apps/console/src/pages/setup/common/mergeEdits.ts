import capitalize from 'lodash/capitalize.js';
import intersection from 'lodash/intersection.js';
import isEqual from 'lodash/isEqual.js';
import lowerCase from 'lodash/lowerCase.js';
import mapValues from 'lodash/mapValues.js';

/** Two edits that started from `base`: the form's own, and the one that the server has stored. */
export type Edits<Value> = Record<'base' | 'own' | 'stored', Value>;

export interface MergeResult<Value> {
  value: Value;
  /** Describes for users each stored change that `value` replaces. */
  conflicts: string[];
}

export type FieldMergers<Values> = {
  [Field in keyof Values]?: (edits: Edits<Values[Field]>) => MergeResult<Values[Field]>;
};

/** Takes the edit that changed the value, or `own` where both did. */
export function mergeValue<Value>(
  { base, own, stored }: Edits<Value>,
  storedDescription: string,
): MergeResult<Value> {
  if (isEqual(own, base)) return { value: stored, conflicts: [] };
  const hasConflict = !isEqual(stored, base) && !isEqual(stored, own);
  return { value: own, conflicts: hasConflict ? [storedDescription] : [] };
}

/** Returns the keys of both edits. A key that only one of them has follows its predecessor there. */
function mergeOrder(keys: Edits<string[]>): MergeResult<string[]> {
  const orders = mapValues(keys, (list) => intersection(list, ...Object.values(keys)));
  const { value: order, conflicts } = mergeValue(orders, 'A different order');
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
  edits: Edits<Entry[]>,
  getKey: (entry: Entry) => string,
  describeStored: (entry: Edits<Entry | undefined>) => string = ({ stored }) => String(stored),
): MergeResult<Entry[]> {
  const entryMaps = mapValues(
    edits,
    (list) => new Map(list.map((entry) => [getKey(entry), entry])),
  );
  const order = mergeOrder(mapValues(entryMaps, (entryByKey) => [...entryByKey.keys()]));
  const results = order.value.map((key) => {
    const entry = mapValues(entryMaps, (entryByKey) => entryByKey.get(key));
    return mergeValue(entry, describeStored(entry));
  });
  return {
    value: results.flatMap(({ value }) => (value === undefined ? [] : [value])),
    conflicts: [...results, order].flatMap(({ conflicts }) => conflicts),
  };
}

/** Merges a form's values. A field with no entry in `mergers` is text, labelled by its name. */
export function mergeFields<Values extends Record<string, unknown>>(
  edits: Edits<Values>,
  mergers: FieldMergers<Values> = {},
): MergeResult<Values> {
  const merged: MergeResult<Values> = { value: { ...edits.own }, conflicts: [] };
  for (const field in merged.value) {
    const fieldEdits = mapValues(edits, (values) => values[field]);
    const description = `${capitalize(lowerCase(field))}: ${String(fieldEdits.stored) || 'none'}`;
    const { value, conflicts } =
      mergers[field]?.(fieldEdits) ?? mergeValue(fieldEdits, description);
    merged.value[field] = value;
    merged.conflicts.push(...conflicts);
  }
  return merged;
}
