import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import { CARD_GAP } from '../../theme';

const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

/**
 * Opens the list at the row `index`. FlashList's `initialScrollIndex` recomputes positions only up
 * to that index, so later rows overlap or leave a gap when heights differ.
 */
export function useInitialScroll<Row>(listRef: RefObject<FlashListRef<Row> | null>, index: number) {
  const [isAtIndex, setIsAtIndex] = useState(index === 0);
  const isSettledRef = useRef(index === 0);

  async function scrollToRow() {
    if (isSettledRef.current) return;
    await listRef.current?.scrollToIndex({ index, viewOffset: -CARD_GAP, animated: false });
    // A list that fits the screen emits no scroll event.
    setIsAtIndex(true);
    // One frame delivers a late scroll event, and the next follows its render.
    await waitForFrame();
    await waitForFrame();
    isSettledRef.current = true;
  }

  /** The scroll mounts more rows, whose measured heights replace estimates and move the row. */
  function realignRow() {
    const list = listRef.current;
    const layout = isAtIndex && !isSettledRef.current && list?.getLayout(index);
    if (list && layout) {
      list.scrollToOffset({
        offset: list.getFirstItemOffset() + layout.y - CARD_GAP,
        animated: false,
      });
    }
  }

  return {
    /** Hide the list while this is `false`, so that no tap reaches its first rows. */
    isAtIndex,
    onLoad: () => void scrollToRow(),
    onScroll: () => setIsAtIndex(true),
    onScrollBeginDrag: () => void (isSettledRef.current = true),
    onCommitLayoutEffect: realignRow,
  };
}
