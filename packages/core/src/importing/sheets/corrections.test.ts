import { expect, test, vi } from 'vitest';
import { createAreaPlanner, planAreaImport } from '../areas/planAreaImport';
import { correctTable } from './corrections';
import { proposeLayout } from './layout';
import { readTable } from './records';

const STORED = { sites: [], areas: [] };
const SHEET = {
  name: '',
  rows: [
    ['Site', 'Area', 'Type'],
    ['Depot', 'Front', 'OFFICE'],
    ['Depot', 'Yard', 'Outside'],
    ['Harbour', 'Back', 'Office'],
    ['Mill', 'Loft', 'Store'],
    ['Mil', 'Cellar', 'Store'],
  ].map((cells, index) => ({ row: index + 1, cells })),
};

test('plans again only the sites that a correction affects, with the result of a new plan', () => {
  const table = readTable('areas', SHEET, proposeLayout('areas', SHEET));
  const createId = vi.fn(() => 'id');
  const planTable = createAreaPlanner(STORED, createId);
  const firstPlan = structuredClone(planTable(table));

  for (const [inclusions, replacements, expectedIdCount] of [
    [[[3, false]], [], 2],
    // Harbour took its spelling of the type from row 2.
    [[[2, false]], [], 4],
    [[[2, false]], [{ field: 'site', from: 'mil', to: 'Mill' }], 3],
  ]) {
    const correctedTable = correctTable(table, new Map(inclusions), replacements);
    createId.mockClear();
    expect(planTable(correctedTable)).toEqual(planAreaImport(correctedTable, STORED, () => 'id'));
    expect(createId).toHaveBeenCalledTimes(expectedIdCount);
  }
  expect(planTable(table)).toEqual(firstPlan);
});
