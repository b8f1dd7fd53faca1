import { getItemOutcomes, type TemplateItem } from '@tallywalk/core';
import type { Draft } from '../../store/draftsState';

export const ITEM_FILTERS = ['all', 'unrated', 'failing'] as const;
export type ItemFilter = (typeof ITEM_FILTERS)[number];

export interface NumberedItem {
  item: TemplateItem;
  /** The 1-based position in the whole template. */
  itemNumber: number;
}

/** A snapshot: an item stays listed after it is rated, so no card moves under the finger. */
export interface ItemSelection {
  filter: ItemFilter;
  rows: readonly NumberedItem[];
  /** The index into `rows` at which the list opens. */
  initialIndex: number;
}

/** The unfiltered list opens at `itemIndex`. */
export function selectItems(
  draft: Draft,
  filter: ItemFilter,
  itemIndex = draft.progress.firstUnratedIndex,
): ItemSelection {
  const { template, results } = draft;
  const outcomes = getItemOutcomes(template, results);
  const predicateByFilter: Record<ItemFilter, (row: NumberedItem, index: number) => boolean> = {
    all: () => true,
    unrated: (_, index) => !results[index]?.answered,
    failing: (_, index) => outcomes[index]?.isFailing === true,
  };
  return {
    filter,
    rows: template.items
      .map((item, index) => ({ item, itemNumber: index + 1 }))
      .filter(predicateByFilter[filter]),
    initialIndex: filter === 'all' ? Math.max(itemIndex, 0) : 0,
  };
}
