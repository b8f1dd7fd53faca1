import {
  createEmptyResult,
  evaluateInspection,
  getBulkAnswer,
  isAnswerRequired,
  type ItemOutcome,
  type TemplateItem,
} from '@tallywalk/core';
import type { Draft } from '../../store/draftsState';

export const ITEM_FILTERS = ['all', 'unrated', 'failing'] as const;
export type ItemFilter = (typeof ITEM_FILTERS)[number];

export interface ItemRow {
  type: 'item';
  item: TemplateItem;
  /** An index into `template.items`. */
  itemIndex: number;
  /** Set where the item differs from most of its template. */
  requirement: 'required' | 'optional' | null;
}

export interface SectionRow {
  type: 'section';
  /** An index into `progress.sections`. */
  sectionIndex: number;
  heading: string;
  itemCount: number;
  /** Whether the section has an item that full marks can answer. */
  hasFullMarks: boolean;
}

export type RunRow = ItemRow | SectionRow;

/** A snapshot: an item stays listed after it is rated, so no card moves under the finger. */
export interface ItemSelection {
  filter: ItemFilter;
  rows: readonly RunRow[];
  /** The index into `rows` at which the list opens. */
  initialIndex: number;
}

const PREDICATE_BY_FILTER: Record<ItemFilter, (outcome: ItemOutcome) => boolean> = {
  all: () => true,
  unrated: ({ answer }) => answer.type === 'unanswered',
  failing: ({ isFailing }) => isFailing,
};

function createRows({ template, results }: Draft, filter: ItemFilter): RunRow[] {
  const isMostlyRequired =
    template.items.filter(isAnswerRequired).length > template.items.length / 2;
  function getRequirement(item: TemplateItem): ItemRow['requirement'] {
    if (item.isCritical || item.isRequired === isMostlyRequired) return null;
    return item.isRequired ? 'required' : 'optional';
  }

  const { sections } = evaluateInspection(template, results);
  return sections.flatMap(({ heading, startIndex, outcomes }, sectionIndex): RunRow[] => {
    const itemRows = outcomes.flatMap((outcome, offset): ItemRow[] => {
      if (!PREDICATE_BY_FILTER[filter](outcome)) return [];
      const { item } = outcome;
      return [
        { type: 'item', item, itemIndex: startIndex + offset, requirement: getRequirement(item) },
      ];
    });
    if (heading === null || itemRows.length === 0) return itemRows;
    const hasFullMarks = outcomes.some(({ item }) =>
      getBulkAnswer('full_marks', item, createEmptyResult(item.id)),
    );
    return [
      { type: 'section', sectionIndex, heading, itemCount: outcomes.length, hasFullMarks },
      ...itemRows,
    ];
  });
}

/** The unfiltered list opens at `itemIndex`, or at the heading directly above that item. */
export function selectItems(
  draft: Draft,
  filter: ItemFilter,
  itemIndex = draft.progress.firstUnratedIndex,
): ItemSelection {
  const rows = createRows(draft, filter);
  const rowIndex = rows.findIndex((row) => row.type === 'item' && row.itemIndex === itemIndex);
  if (filter !== 'all' || rowIndex < 0) return { filter, rows, initialIndex: 0 };
  const isFirstInSection = rows[rowIndex - 1]?.type === 'section';
  return { filter, rows, initialIndex: isFirstInSection ? rowIndex - 1 : rowIndex };
}
