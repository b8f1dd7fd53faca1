import type { UseFormReturnType } from '@mantine/form';
import { useCallbackRef } from '@mantine/hooks';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { getPage } from '../../../components/getPage';
import { createItemValues, type TemplateValues } from './templateValues';

const PAGE_SIZE = 50;

/** Pages the items of `form`. The page and the keyboard focus follow each edit of the list. */
export function useItemEditor(form: UseFormReturnType<TemplateValues>) {
  const { items } = form.values;
  const [pageIndex, setPageIndex] = useState(0);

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
      form.removeListItem('items', index);
      focusItem(Math.min(index, items.length - 2), 'remove');
    }),
  };
  return {
    page: getPage([...items.entries()], PAGE_SIZE, pageIndex, setPageIndex),
    rowHandlers,
    addItem,
    focusItem,
  };
}

export type ItemEditor = ReturnType<typeof useItemEditor>;
