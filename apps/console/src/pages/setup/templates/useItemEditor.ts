import type { UseFormReturnType } from '@mantine/form';
import { useCallbackRef } from '@mantine/hooks';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { usePage } from '../../../hooks/usePage';
import { createItemValues, type ItemValues, type TemplateValues } from './templateValues';

const PAGE_SIZE = 50;

/** Pages the items of `form`. The page and the keyboard focus follow each edit of the list. */
export function useItemEditor(form: UseFormReturnType<TemplateValues>) {
  const { items } = form.values;
  const [pageIndex, setPageIndex] = useState(0);
  const [removals, setRemovals] = useState<{ index: number; item: ItemValues }[]>([]);
  const lastRemoval = removals.at(-1);

  /** `control` is the last part of a `data-path` in the item's row. */
  function focusItem(index: number, control: string) {
    // This also renders a pending change of the list.
    flushSync(() => setPageIndex(Math.max(0, Math.floor(index / PAGE_SIZE))));
    form.getInputNode(`items.${index}.${control}`)?.focus();
  }

  function addItem() {
    form.setFieldValue('items', [...items, createItemValues('', items.at(-1))]);
    focusItem(items.length, 'label');
  }

  function undoRemoval() {
    if (!lastRemoval) return;
    const index = Math.min(lastRemoval.index, items.length);
    setRemovals(removals.slice(0, -1));
    form.insertListItem('items', lastRemoval.item, index);
    focusItem(index, 'label');
  }

  const rowHandlers = {
    onChange: useCallbackRef((path: string, value: string) => form.setFieldValue(path, value)),
    onNext: useCallbackRef((index: number) => {
      if (index < items.length - 1) focusItem(index + 1, 'label');
      else if (items[index]?.label.trim()) addItem();
    }),
    onMove: useCallbackRef((from: number, to: number) => {
      if (!items[to]) return;
      form.reorderListItem('items', { from, to });
      focusItem(to, to < from ? 'up' : 'down');
    }),
    onRemove: useCallbackRef((index: number) => {
      const item = items[index];
      if (item?.label.trim()) setRemovals([...removals, { index, item }]);
      form.removeListItem('items', index);
      focusItem(Math.min(index, items.length - 2), 'remove');
    }),
  };
  return {
    page: usePage([...items.entries()], PAGE_SIZE, pageIndex, setPageIndex),
    rowHandlers,
    addItem,
    focusItem,
    removedLabel: lastRemoval?.item.label,
    undoRemoval,
  };
}

export type ItemEditor = ReturnType<typeof useItemEditor>;
