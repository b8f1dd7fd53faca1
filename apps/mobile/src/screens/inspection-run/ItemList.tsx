import type { FlashListRef } from '@shopify/flash-list';
import { chooseShownOrders } from '@tallywalk/core';
import { useCallback, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CardList } from '../../components';
import { useUserStores } from '../../hooks';
import { useFocusedFieldScrolling } from '../../hooks/useFocusedFieldScrolling';
import type { Draft } from '../../store/draftsState';
import { useStyles } from './inspectionRunStyles';
import { ItemCard } from './ItemCard';
import { NARROW_WINDOW_WIDTH } from './itemCardStyles';
import type { ItemSelection, RunRow } from './itemSelection';
import { SectionHeader } from './SectionHeader';
import { useInitialScroll } from './useInitialScroll';

interface ItemListProps {
  draft: Pick<Draft, 'id' | 'areaId' | 'template'>;
  selection: ItemSelection;
  showsMissing: boolean;
  bottomInset: number;
}

export function ItemList({ draft, selection, showsMissing, bottomInset }: ItemListProps) {
  const styles = useStyles();
  const { inspections, workOrders } = useUserStores();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const listRef = useRef<FlashListRef<RunRow>>(null);
  const focusProps = useFocusedFieldScrolling(
    useCallback(() => listRef.current?.getNativeScrollRef(), []),
  );
  // Read once: a sync during the run must not change the height of a card.
  const [previousFailingItemIds] = useState(() =>
    inspections.getState().getPreviousFailingItemIds(draft.areaId, draft.template.id),
  );
  const [orderByItemId] = useState(() =>
    chooseShownOrders(
      workOrders
        .getState()
        .getAreaItemOrders(draft.areaId)
        .filter((order) => order.inspectionId !== draft.id),
      inspections.getState().getLastInspection(draft.areaId, draft.template.id),
    ),
  );
  const initialScroll = useInitialScroll(listRef, selection.initialIndex);

  return (
    <CardList
      ref={listRef}
      {...focusProps}
      data={selection.rows}
      onLoad={initialScroll.onLoad}
      onScrollBeginDrag={initialScroll.onScrollBeginDrag}
      onCommitLayoutEffect={initialScroll.onCommitLayoutEffect}
      onScroll={(event) => {
        focusProps.onScroll(event);
        initialScroll.onScroll();
      }}
      style={initialScroll.isAtIndex ? undefined : styles.hiddenList}
      keyExtractor={(row) => (row.type === 'item' ? row.item.id : String(row.sectionIndex))}
      getItemType={(row) => (row.type === 'item' ? row.item.type : row.type)}
      contentContainerStyle={isNarrow ? styles.narrowList : styles.list}
      ListFooterComponent={<View style={{ height: bottomInset }} />}
      renderItem={({ item: row }) =>
        row.type === 'section' ? (
          <SectionHeader {...row} draftId={draft.id} />
        ) : (
          <ItemCard
            {...row}
            draftId={draft.id}
            passThreshold={draft.template.passThreshold}
            hasFailedPreviously={previousFailingItemIds.has(row.item.id)}
            existingOrder={orderByItemId.get(row.item.id)}
            showsMissing={showsMissing}
            isNarrow={isNarrow}
          />
        )
      }
    />
  );
}
