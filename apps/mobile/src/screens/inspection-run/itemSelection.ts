import {
  createEmptyResult,
  createRequirementMarker,
  evaluateInspection,
  getBulkAnswer,
  type BulkAction,
  type ItemOutcome,
  type RequirementMark,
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
  requirement: RequirementMark;
}

export interface SectionRow {
  type: 'section';
  /** An index into `progress.sections`. */
  sectionIndex: number;
  /** `null` for items that follow a section and belong to none. */
  heading: string | null;
  itemCount: number;
  /** The actions that can answer an item of this section. */
  bulkActions: readonly BulkAction[];
}

export type RunRow = ItemRow | SectionRow;

/** A snapshot: an item stays listed after it is rated, so no card moves under the finger. */
export interface ItemSelection {
  filter: ItemFilter;
  rows: readonly RunRow[];
  /** The index into `rows` at which the list opens. */
  initialIndex: number;
}

const BULK_ACTIONS: readonly BulkAction[] = ['full_marks', 'not_applicable'];

const PREDICATE_BY_FILTER: Record<ItemFilter, (outcome: ItemOutcome) => boolean> = {
  all: () => true,
  unrated: ({ answer }) => answer.type === 'unanswered',
  failing: ({ isFailing }) => isFailing,
};

function createRows({ template, results }: Draft, filter: ItemFilter): RunRow[] {
  const getRequirement = createRequirementMarker(template.items);
  const { sections } = evaluateInspection(template, results);
  return sections.flatMap(({ heading, startIndex, outcomes }, sectionIndex): RunRow[] => {
    const itemRows = outcomes.flatMap((outcome, offset): ItemRow[] => {
      if (!PREDICATE_BY_FILTER[filter](outcome)) return [];
      const { item } = outcome;
      return [
        { type: 'item', item, itemIndex: startIndex + offset, requirement: getRequirement(item) },
      ];
    });
    if ((heading === null && sectionIndex === 0) || itemRows.length === 0) return itemRows;
    const bulkActions = BULK_ACTIONS.filter((action) =>
      outcomes.some(({ item }) => getBulkAnswer(action, item, createEmptyResult(item.id))),
    );
    return [
      { type: 'section', sectionIndex, heading, itemCount: outcomes.length, bulkActions },
      ...itemRows,
    ];
  });
}

/** The unfiltered list opens at `itemIndex`, or at the heading directly above that item. */
export function selectItems(
  draft: Draft,
  filter: ItemFilter,
  itemIndex = draft.progress.resumeIndex,
): ItemSelection {
  const rows = createRows(draft, filter);
  const rowIndex = rows.findIndex((row) => row.type === 'item' && row.itemIndex === itemIndex);
  if (filter !== 'all' || rowIndex < 0) return { filter, rows, initialIndex: 0 };
  const isFirstInSection = rows[rowIndex - 1]?.type === 'section';
  return { filter, rows, initialIndex: isFirstInSection ? rowIndex - 1 : rowIndex };
}
