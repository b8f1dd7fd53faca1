import { isFailingRating, type TemplateItem } from '@tallywalk/core';
import type { Draft } from '../../store/state';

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

export function selectItems(draft: Draft, filter: ItemFilter): ItemSelection {
  const { template, resultByItemId, progress } = draft;
  const predicateByFilter: Record<ItemFilter, (item: TemplateItem) => boolean> = {
    all: () => true,
    unrated: ({ id }) => !resultByItemId[id]?.answered,
    failing: ({ id, maxRating }) =>
      isFailingRating(resultByItemId[id]?.rating ?? null, maxRating, template.passThreshold),
  };
  return {
    filter,
    rows: template.items
      .map((item, index) => ({ item, itemNumber: index + 1 }))
      .filter(({ item }) => predicateByFilter[filter](item)),
    initialIndex: filter === 'all' ? Math.max(progress.firstUnratedIndex, 0) : 0,
  };
}
