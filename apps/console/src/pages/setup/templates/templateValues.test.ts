import { randomUUID } from 'node:crypto';
import { createI18n, templateBodySchema } from '@tallywalk/core';
import { loadConsoleCatalogue } from '@tallywalk/core/messages/console';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { answeredItemArbitrary } from '../../../../../../test/support/itemArbitraries';
import { mergeFields } from '../common/mergeEdits';
import { applyBulkChanges, NO_BULK_CHANGES, revertBulkChanges } from './bulkChanges';
import { appendItems, createRows } from './rowValues';
import { createTemplateMergers } from './templateMergers';
import { buildTemplateBody, createTemplateCopy, createTemplateValues } from './templateValues';

const { t } = createI18n(await loadConsoleCatalogue('en'));

function createTemplate(items) {
  return templateBodySchema.parse({
    name: 'Washroom',
    passThreshold: 80,
    items: items.map((item, index) => ({
      id: randomUUID(),
      label: 'Item',
      order: index * 10,
      maxRating: 5,
      ...item,
    })),
  });
}

const saveValues = (values, stored) => templateBodySchema.parse(buildTemplateBody(values, stored));

it('saves any template unchanged when nothing was edited', () => {
  fc.assert(
    fc.property(fc.array(answeredItemArbitrary), (entries) => {
      const template = createTemplate([
        { maxRating: 1, ratingLabels: ['No', 'Yes'], guidance: 'Line 1\nLine 2' },
        ...entries.map(({ item }) => item),
      ]);
      expect(saveValues(createTemplateValues(template), template)).toEqual(template);
    }),
  );
});

it('keeps the copy of an internal template internal, with its area types', () => {
  const fields = { isInternal: true, areaTypes: ['Washroom'] };
  const copy = createTemplateCopy(t, { ...createTemplate([{}]), ...fields });
  expect(saveValues(createTemplateValues(copy), undefined)).toMatchObject(fields);
});

describe('concurrent edits', () => {
  const template = createTemplate([
    { label: 'Mirrors', section: 'Basins' },
    { label: 'Water', section: 'Basins', type: 'number', maxValue: 43 },
  ]);
  const [mirrors, water] = template.items;

  function mergeTemplates(changesByLabel, storedChanges) {
    const base = createTemplateValues(template);
    const rows = base.rows.map((row) => ({ ...row, ...changesByLabel[row.label] }));
    const stored = { ...template, ...storedChanges };
    const { value, conflicts } = mergeFields(
      {
        base,
        own: { ...base, rows, areaTypes: ['Washroom'] },
        stored: createTemplateValues(stored),
      },
      createTemplateMergers(t),
    );
    return { ...saveValues(value, stored), conflicts };
  }

  it('keeps changes to different fields of one item, and an addition to a renamed section', () => {
    const merged = mergeTemplates(
      { Basins: { label: 'Sinks' }, Mirrors: { failureReasons: 'Streaks' }, Water: { unit: '°C' } },
      {
        areaTypes: ['Shower'],
        items: [
          { ...mirrors, isCritical: true, minPassingRating: 2 },
          { ...water, minValue: 38 },
          { ...mirrors, id: randomUUID(), label: 'Taps', order: 20 },
        ],
      },
    );

    expect(merged.areaTypes.toSorted()).toEqual(['Shower', 'Washroom']);
    expect(merged).toMatchObject({
      conflicts: [],
      items: [
        { section: 'Sinks', failureReasons: ['Streaks'], isCritical: true, minPassingRating: 2 },
        { section: 'Sinks', unit: '°C', minValue: 38, maxValue: 43 },
        { section: 'Sinks', label: 'Taps' },
      ],
    });
  });

  it('keeps the own scale whole, and names the stored values that it replaces', () => {
    const merged = mergeTemplates(
      { Mirrors: { maxRating: 3 }, Water: { maxValue: '45' } },
      {
        items: [
          { ...mirrors, minPassingRating: 2 },
          { ...water, maxValue: 50 },
        ],
      },
    );

    expect(merged).toMatchObject({
      items: [{ maxRating: 3, minPassingRating: null }, { maxValue: 45 }],
      conflicts: ['Mirrors · Answer: 0 to 5; fails at: 1 or worse', 'Water · Highest allowed: 50'],
    });
  });
});

describe('appendItems', () => {
  it('requires the items of a new template, and replaces its blank row', () => {
    const rows = appendItems(createTemplateValues(undefined).rows, [
      { label: 'Bins', section: 'Waste' },
    ]);
    expect(rows).toMatchObject([
      { type: 'heading', label: 'Waste' },
      { label: 'Bins', isRequired: true },
    ]);
  });

  it('continues the scale and the section, and requires nothing where nothing is required', () => {
    const rows = createRows([
      { label: 'Taps', section: 'Basins', maxRating: 3, isRequired: false },
    ]);
    expect(appendItems(rows, [{ label: 'Bins' }]).slice(rows.length)).toMatchObject([
      { label: 'Bins', maxRating: 3, isRequired: false },
    ]);
  });
});

it('changes in bulk only what fits each type, and keeps a later edit when that is reverted', () => {
  const items = createRows([{ label: 'Taps' }, { label: 'Remarks', type: 'text' }]);
  const changes = { ...NO_BULK_CHANGES, isCritical: 'yes', isRequired: 'no', weight: '2' };
  const changedItems = items.map((item) => applyBulkChanges(t, item, changes));
  expect(changedItems).toMatchObject([
    { isCritical: true, weight: '2' },
    { isCritical: false, isRequired: false },
  ]);

  const rows = changedItems.with(0, { ...changedItems[0], label: 'Basins' });
  expect(revertBulkChanges(rows, items, changedItems)).toEqual([
    { ...items[0], label: 'Basins' },
    items[1],
  ]);
});
