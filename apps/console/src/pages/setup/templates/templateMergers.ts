import { splitLines } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import type { ConsoleTranslate } from '../../../hooks/useI18n';
import {
  createValueMerger,
  type Edits,
  type FieldMergers,
  mergeFields,
  mergeList,
  type MergeResult,
} from '../common/mergeEdits';
import { formatFailingRatings } from './answerKinds';
import { getRatingScale, type ItemValues } from './itemValues';
import { isItemRow, type RowValues } from './rowValues';
import { dropTrailingBlankItems, type TemplateValues } from './templateValues';

/** These depend on each other, so they merge as one value. */
const ANSWER_FIELDS = ['type', 'maxRating', 'ratingLabels', 'minPassingRating'] as const;

type NamedField = Exclude<keyof ItemValues, 'id' | (typeof ANSWER_FIELDS)[number]> | 'answer';

function describeAnswer(t: ConsoleTranslate, item: ItemValues): string {
  if (item.type !== 'rating') return t(`console.itemEditor.types.${item.type}`);
  const scale = getRatingScale(item);
  const { maxRating, ratingLabels, minPassingRating } = scale;
  const ratings = ratingLabels?.join(' / ') ?? t('console.itemEditor.scale', { maxRating });
  if (minPassingRating === null) return ratings;
  const failingRatings = formatFailingRatings(t, scale, minPassingRating);
  return t('console.templateEditor.storedScale', { ratings, failingRatings });
}

function mergeItem(t: ConsoleTranslate, edits: Edits<ItemValues>): MergeResult<ItemValues> {
  function createMerger<Value>(field: NamedField, formatValue?: (value: Value) => string) {
    const fieldName = t(`console.itemEditor.fields.${field}`);
    return createValueMerger(t, `${edits.own.label} · ${fieldName}`, formatValue);
  }
  const formatFlag = (isSet: boolean) => t(`console.itemEditor.flags.${isSet ? 'yes' : 'no'}`);
  const formatLines = (text: string) => splitLines(text).join('; ');

  const answerEdits = mapValues(edits, (item) => pick(item, ANSWER_FIELDS));
  const mergeAnswer = createMerger<typeof answerEdits.own>('answer', () =>
    describeAnswer(t, edits.stored),
  );
  const answer = mergeAnswer(answerEdits);
  const others = mergeFields<Omit<ItemValues, (typeof ANSWER_FIELDS)[number]>>(edits, {
    id: null,
    label: createMerger('label'),
    guidance: createMerger('guidance'),
    isRequired: createMerger('isRequired', formatFlag),
    isCritical: createMerger('isCritical', formatFlag),
    photoRequirement: createMerger('photoRequirement', (requirement) =>
      t(`console.itemEditor.photoRequirements.${requirement}`),
    ),
    failureReasons: createMerger('failureReasons', formatLines),
    weight: createMerger('weight'),
    unit: createMerger('unit'),
    minValue: createMerger('minValue'),
    maxValue: createMerger('maxValue'),
    options: createMerger('options', formatLines),
    allowsMultiple: createMerger('allowsMultiple', formatFlag),
  });
  return {
    value: { ...others.value, ...answer.value },
    conflicts: [...answer.conflicts, ...others.conflicts],
  };
}

/** An item that both edits kept is merged field by field, and then counts as unchanged in the list. */
function mergeRows(t: ConsoleTranslate, edits: Edits<RowValues[]>): MergeResult<RowValues[]> {
  const itemIndexes = mapValues(edits, (rows) => keyBy(rows.filter(isItemRow), 'id'));
  const itemResults = compact(
    Object.values(itemIndexes.own).map((own) => {
      const [base, stored] = [itemIndexes.base[own.id], itemIndexes.stored[own.id]];
      return base && stored && mergeItem(t, { base, own, stored });
    }),
  );
  const itemResultById = keyBy(itemResults, ({ value }) => value.id);
  const list = mergeList(
    t,
    mapValues(edits, (rows) => rows.map((row) => itemResultById[row.id]?.value ?? row)),
    (row) => row.id,
    ({ base, stored }) =>
      stored
        ? t('console.templateEditor.storedChange', { label: stored.label })
        : t('console.templateEditor.storedRemoval', { label: base?.label ?? '' }),
  );
  return { ...list, conflicts: [...itemResults, list].flatMap(({ conflicts }) => conflicts) };
}

export function createTemplateMergers(t: ConsoleTranslate): FieldMergers<TemplateValues> {
  return {
    name: createValueMerger(t, t('console.fields.name')),
    passThreshold: createValueMerger(t, t('console.templates.passMark')),
    areaTypes: (edits) => mergeList(t, edits, String),
    isInternal: createValueMerger(t, t('common.internalUse.label')),
    rows: (edits) => mergeRows(t, { ...edits, own: dropTrailingBlankItems(edits.own, edits.base) }),
  };
}
