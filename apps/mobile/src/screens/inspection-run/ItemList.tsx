import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CardList } from '../../components';
import { useUserStores } from '../../hooks';
import { useFocusedFieldScrolling } from '../../hooks/useFocusedFieldScrolling';
import type { Draft } from '../../store/state';
import { CARD_GAP } from '../../theme';
import { useStyles } from './inspectionRunStyles';
import { ItemCard } from './ItemCard';
import { NARROW_WINDOW_WIDTH } from './itemCardStyles';
import type { ItemSelection, NumberedItem } from './itemSelection';

interface ItemListProps {
  draft: Pick<Draft, 'id' | 'areaId' | 'template'>;
  selection: ItemSelection;
  bottomInset: number;
}

export function ItemList({ draft, selection, bottomInset }: ItemListProps) {
  const styles = useStyles();
  const { inspections } = useUserStores();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const listRef = useRef<FlashListRef<NumberedItem>>(null);
  const focusProps = useFocusedFieldScrolling(
    useCallback(() => listRef.current?.getNativeScrollRef(), []),
  );
  // Read once: a sync during the run must not change the height of a card.
  const [previousFailingItemIds] = useState(() =>
    inspections.getState().getPreviousFailingItemIds(draft.areaId, draft.template.id),
  );
  // The list is hidden until it has scrolled, so that no tap reaches its first cards.
  const [isAtInitialIndex, setIsAtInitialIndex] = useState(selection.initialIndex === 0);

  /**
   * FlashList's `initialScrollIndex` recomputes positions only up to that index, so later cards
   * overlap or leave a gap when heights differ. `scrollToIndex` measures the cards on its way.
   */
  async function scrollToInitialIndex() {
    if (selection.initialIndex === 0) return;
    await listRef.current?.scrollToIndex({ index: selection.initialIndex, viewOffset: -CARD_GAP });
    // A list that fits the screen emits no scroll event.
    setIsAtInitialIndex(true);
  }

  return (
    <CardList
      ref={listRef}
      {...focusProps}
      data={selection.rows}
      onLoad={() => void scrollToInitialIndex()}
      onScroll={(event) => {
        focusProps.onScroll(event);
        setIsAtInitialIndex(true);
      }}
      style={isAtInitialIndex ? undefined : styles.hiddenList}
      keyExtractor={(row) => row.item.id}
      contentContainerStyle={isNarrow ? styles.narrowList : styles.list}
      ListFooterComponent={<View style={{ height: bottomInset }} />}
      renderItem={({ item: row }) => (
        <ItemCard
          {...row}
          draftId={draft.id}
          passThreshold={draft.template.passThreshold}
          hasFailedLastVisit={previousFailingItemIds.has(row.item.id)}
          isNarrow={isNarrow}
        />
      )}
    />
  );
}
