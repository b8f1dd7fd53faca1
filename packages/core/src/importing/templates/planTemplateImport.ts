import compact from 'lodash/compact.js';
import isEqual from 'lodash/isEqual.js';
import sortBy from 'lodash/sortBy.js';
import { createMessage, LIMITS, parseIssueText, splitLines, type Message } from '../../common';
import { DEFAULT_PASS_THRESHOLD } from '../../inspections';
import { isScoredItem, type TemplateItem } from '../../items';
import { getMatchKey, templateBodySchema, type Template } from '../../setup';
import {
  appendToGroup,
  createSkippedRow,
  findSkippedRow,
  groupEntries,
  isLeftOutByDefault,
  type FieldChange,
  type ImportPlan,
  type PlannedRow,
  type PreviewText,
} from '../plans';
import { ITEM_FIELD_NAMES, type ItemField } from '../sheets/importFields';
import type { SourceTable } from '../sheets/records';
import { buildItem, describeItem, parseBoolean, parseNumber } from './itemValues';
import { readOutline, type OutlineRecord } from './outline';
import { describeTemplate } from './templateRows';

export interface PlannedSection {
  /** Empty for the items before the first section. */
  name: string;
  /** Its heading and its items, whether or not they are left out. */
  rows: number[];
  itemCount: number;
  isIncluded: boolean;
}

export interface PlannedTemplate {
  id: string;
  body: Omit<Template, 'id' | 'orgId' | 'version'>;
  stored: Template | undefined;
  isChanged: boolean;
  sections: PlannedSection[];
  /** Stored items that no row names. They stay in the template. */
  unlistedItemCount: number;
  /** Why the template cannot be saved. */
  problem: Message | undefined;
}

export interface TemplateImportPlan extends ImportPlan {
  templates: PlannedTemplate[];
}

type FieldTexts = Partial<Record<ItemField, PreviewText>>;

function listChanges(from: FieldTexts, to: FieldTexts): FieldChange[] {
  return ITEM_FIELD_NAMES.map((field) => ({
    field,
    from: from[field] ?? '',
    to: to[field] ?? '',
  })).filter((change) => !isEqual(change.from, change.to));
}

/** Matches by section and label, then by label where the row or the item has no section. */
function matchItems(records: OutlineRecord[], storedItems: TemplateItem[]) {
  const itemsByLabel = groupEntries(storedItems, ({ label }) => getMatchKey(label));
  const itemByRecord = new Map<OutlineRecord, TemplateItem | undefined>();
  for (const isSameSection of [true, false]) {
    for (const record of records.filter((candidate) => !itemByRecord.has(candidate))) {
      const { label = '', section = '' } = record.values;
      const items = itemsByLabel.get(getMatchKey(label)) ?? [];
      const index = items.findIndex((item) =>
        isSameSection
          ? getMatchKey(item.section ?? '') === getMatchKey(section)
          : !section || !item.section,
      );
      if (index >= 0) itemByRecord.set(record, items.splice(index, 1)[0]);
    }
  }
  return itemByRecord;
}

/** A list that names every stored item sets the order. Else a new item goes at its section's end. */
function orderItems(listedItems: TemplateItem[], storedItems: TemplateItem[]): TemplateItem[] {
  const itemById = new Map(listedItems.map((item) => [item.id, item]));
  let items = listedItems;
  if (!storedItems.every(({ id }) => itemById.has(id))) {
    const storedIds = new Set(storedItems.map(({ id }) => id));
    const getSectionKey = ({ section }: TemplateItem) => getMatchKey(section ?? '');
    const lastItemBySection = new Map(storedItems.map((item) => [getSectionKey(item), item]));
    const successors = new Map<TemplateItem | undefined, TemplateItem[]>();
    for (const item of listedItems.filter(({ id }) => !storedIds.has(id))) {
      const lastItem = lastItemBySection.get(getSectionKey(item));
      appendToGroup(successors, lastItem, { ...item, section: (lastItem ?? item).section });
    }
    items = storedItems
      .flatMap((item) => [itemById.get(item.id) ?? item, ...(successors.get(item) ?? [])])
      .concat(successors.get(undefined) ?? []);
  }
  const isSameOrder = items.every(({ id }, index) => id === storedItems[index]?.id);
  return isSameOrder ? items : items.map((item, order) => ({ ...item, order }));
}

function createItemRow(
  row: number,
  item: TemplateItem,
  stored: TemplateItem | undefined,
): PlannedRow {
  const texts = describeItem(item);
  const changes = stored ? listChanges(describeItem(stored), texts) : [];
  const details = compact([
    item.section,
    item.type === 'rating' && item.ratingLabels
      ? [...item.ratingLabels].reverse().join(' / ')
      : texts.scale,
    'weight' in item &&
      item.weight !== 1 &&
      createMessage('console.templateImport.weight', { weight: item.weight }),
    item.isCritical && createMessage('common.items.critical'),
    item.guidance,
  ]);
  const storedOutcome = changes.length > 0 ? 'updated' : 'unchanged';
  const note =
    item.type === 'number' && item.isCritical && !isScoredItem(item)
      ? createMessage('console.templateImport.noLimits')
      : undefined;
  return {
    row,
    outcome: stored ? storedOutcome : 'created',
    title: item.label,
    details,
    changes,
    note,
  };
}

function findTemplateProblem(body: PlannedTemplate['body']): Message | undefined {
  if (body.items.length > LIMITS.templateItemCount) {
    const counts = { itemCount: body.items.length, maxCount: LIMITS.templateItemCount };
    return createMessage('console.templateImport.tooManyItems', counts);
  }
  const issue = templateBodySchema.safeParse(body).error?.issues[0];
  return issue && (parseIssueText(issue.message) ?? createMessage('common.validation.invalid'));
}

function listSections(records: OutlineRecord[]): PlannedSection[] {
  const groups = groupEntries(
    records.filter(({ values }) => values.label),
    ({ values }) => values.section ?? '',
  );
  return [...groups]
    .map(([name, members]) => {
      const items = members.filter(({ isHeading }) => !isHeading);
      const isIncluded = items.some(({ exclusion }) => !exclusion);
      return { name, rows: members.map(({ row }) => row), itemCount: items.length, isIncluded };
    })
    .filter(({ itemCount }) => itemCount > 0);
}

function planTemplate(
  table: SourceTable,
  records: OutlineRecord[],
  stored: Template | undefined,
  createId: () => string,
) {
  const rows: PlannedRow[] = [];
  const itemRecords: OutlineRecord[] = [];
  for (const record of records) {
    const { row, isHeading, values } = record;
    const skippedRow = findSkippedRow(table, record, ['label', 'template']);
    if (skippedRow) rows.push(skippedRow);
    else if (isHeading)
      rows.push({ row, outcome: 'section', title: values.section ?? '', details: [], changes: [] });
    else itemRecords.push(record);
  }

  const storedItems = stored?.items ?? [];
  const storedItemByRecord = matchItems(itemRecords, storedItems);
  const listedItems: TemplateItem[] = [];
  const itemRows: PlannedRow[] = [];
  for (const record of itemRecords) {
    const storedItem = storedItemByRecord.get(record);
    const result = buildItem(record.values, storedItem?.id ?? createId(), storedItem);
    if ('item' in result) {
      listedItems.push(result.item);
      itemRows.push(createItemRow(record.row, result.item, storedItem));
    } else {
      rows.push({
        ...createSkippedRow(record, 'problem', result.problem),
        noteField: result.field,
      });
    }
  }

  const findValue = (field: ItemField) =>
    records.find(({ values }) => values[field])?.values[field];
  const [passMark, areaTypes] = [findValue('passMark'), findValue('areaTypes')];
  const body = {
    name: stored?.name ?? findValue('template') ?? '',
    passThreshold: passMark
      ? (parseNumber(passMark) ?? NaN)
      : (stored?.passThreshold ?? DEFAULT_PASS_THRESHOLD),
    areaTypes: areaTypes ? splitLines(areaTypes) : (stored?.areaTypes ?? []),
    isInternal: parseBoolean(findValue('internal') ?? '') ?? stored?.isInternal ?? false,
    items: orderItems(listedItems, storedItems),
    archived: stored?.archived ?? false,
  };
  // A change to the template itself shows in its first row.
  const changes = stored ? listChanges(describeTemplate(stored), describeTemplate(body)) : [];
  const [firstRow] = itemRows;
  firstRow?.changes.push(...changes);
  if (firstRow?.outcome === 'unchanged' && changes.length > 0) firstRow.outcome = 'updated';

  const isChanged =
    listedItems.length > 0 && (changes.length > 0 || !isEqual(body.items, stored?.items));
  const template: PlannedTemplate = {
    id: stored?.id ?? createId(),
    body,
    stored,
    isChanged,
    sections: listSections(records),
    unlistedItemCount: body.items.length - listedItems.length,
    problem: isChanged ? findTemplateProblem(body) : undefined,
  };
  return { template, rows: [...rows, ...itemRows] };
}

/** A list that has the name of a stored template makes its next version, and removes no item. */
export function planTemplateImport(
  table: SourceTable,
  {
    templates,
    headingByRow = new Map(),
  }: { templates: Template[]; headingByRow?: ReadonlyMap<number, boolean> },
  createId: () => string,
): TemplateImportPlan {
  const templatesByKey = groupEntries(sortBy(templates, 'archived'), ({ name }) =>
    getMatchKey(name),
  );
  const records = readOutline(table, headingByRow);
  const groups = groupEntries(
    records.filter((record) => !isLeftOutByDefault(record)),
    ({ values }) => getMatchKey(values.template ?? ''),
  );
  const results = [...groups].map(([key, group]) =>
    planTemplate(table, group, templatesByKey.get(key)?.[0], createId),
  );
  const excludedRows = records
    .filter(isLeftOutByDefault)
    .flatMap((record) => findSkippedRow(table, record, []) ?? []);
  return {
    rows: sortBy([...excludedRows, ...results.flatMap(({ rows }) => rows)], 'row'),
    templates: results.map(({ template }) => template).filter(({ body }) => body.name !== ''),
  };
}
