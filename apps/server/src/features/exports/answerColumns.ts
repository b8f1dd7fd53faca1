import {
  getDistinctLabels,
  type ItemOutcome,
  type ScoringTemplate,
  type TemplateItem,
} from '@tallywalk/core';
import countBy from 'lodash/countBy.js';
import memoize from 'lodash/memoize.js';
import uniqBy from 'lodash/uniqBy.js';
import { defineColumns, getCells, type Cell, type Column } from './exportTable';
import { getAnswerCell, LIST_SEPARATOR } from './inspectionColumns';

/** What an item's answers are measured in. A change starts a new column, so that none mixes scales. */
function describeScale(item: TemplateItem): string {
  if (item.type === 'rating') return `out of ${item.maxRating}`;
  return (item.type === 'number' && item.unit) || item.type;
}

const getColumnKey = (item: TemplateItem) => `${item.id} ${describeScale(item)}`;

const hasText = ({ reasons, note, staffNote }: ItemOutcome) =>
  reasons.length + note.length + staffNote.length > 0;

/** Returns a heading for each item that differs from the others, and from `reservedHeaders`. */
function createHeaders(items: TemplateItem[], reservedHeaders: string[]): string[] {
  const countById = countBy(items, 'id');
  const labels = getDistinctLabels(items);
  const usedHeaders = new Set(reservedHeaders);
  return items.map((item, index) => {
    const name = labels[index] ?? item.label;
    const showsScale = countById[item.id] !== 1 || (item.type === 'number' && item.unit);
    const baseHeader = showsScale ? `${name} (${describeScale(item)})` : name;
    let header = baseHeader;
    for (let ordinal = 2; usedHeaders.has(header); ordinal++) header = `${baseHeader} (${ordinal})`;
    usedHeaders.add(header);
    return header;
  });
}

/**
 * Returns a column for each item of `versions`, which are newest first, and then the columns of notes.
 * An item has its newest label, and those that the newest version lacks come last.
 */
export function createAnswerColumns(
  versions: ScoringTemplate[],
  { includesStaffNotes, otherColumns }: { includesStaffNotes: boolean; otherColumns: Column[] },
) {
  const allItems = versions.flatMap(({ items }) => items);
  const columnItems = uniqBy(allItems, getColumnKey);
  const indexByKey = new Map(columnItems.map((item, index) => [getColumnKey(item), index]));
  const getColumnIndex = memoize((item: TemplateItem) => {
    const index = indexByKey.get(getColumnKey(item));
    if (index === undefined) throw new Error(`The item ${item.id} is in none of versions`);
    return index;
  });

  function joinTexts(outcomes: ItemOutcome[], getText: (outcome: ItemOutcome) => string): string {
    return outcomes
      .filter(getText)
      .map((outcome) => `${headers[getColumnIndex(outcome.item)]}: ${getText(outcome)}`)
      .join('\n');
  }

  const noteColumns = defineColumns<ItemOutcome[]>({
    Reasons: ['text', (all) => joinTexts(all, ({ reasons }) => reasons.join(LIST_SEPARATOR))],
    Notes: ['text', (all) => joinTexts(all, ({ note }) => note)],
    ...(includesStaffNotes && {
      'Staff notes': ['text', (all) => joinTexts(all, ({ staffNote }) => staffNote)],
    }),
  });
  const reservedHeaders = [...otherColumns, ...noteColumns].map(({ header }) => header);
  const headers: string[] = createHeaders(columnItems, reservedHeaders);

  return {
    columns: [...headers.map((header): Column => ({ header, kind: 'short' })), ...noteColumns],
    getCells(outcomes: ItemOutcome[]): Cell[] {
      const cells = new Array<Cell>(columnItems.length).fill(null);
      for (const outcome of outcomes) {
        cells[getColumnIndex(outcome.item)] =
          outcome.answer.type === 'not_applicable' ? 'N/A' : getAnswerCell(outcome);
      }
      return cells.concat(getCells(noteColumns, outcomes.filter(hasText)));
    },
  };
}
