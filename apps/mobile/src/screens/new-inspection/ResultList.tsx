import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import noop from 'lodash/noop.js';
import { useCallback, useLayoutEffect, useRef } from 'react';
import type { FlatListProps } from 'react-native';
import { CardList } from '../../components';
import { useStyles } from './newInspectionStyles';

/** A keystroke renders every mounted row, so few are mounted beyond the viewport. */
const DRAW_DISTANCE = 80;
const NO_SEPARATORS = { highlight: noop, unhighlight: noop, updateProps: noop };

/** Adapts the FlatList props of AutocompleteInput to FlashList. New `extraData` scrolls to the top. */
export function ResultList<Row>({ data, renderItem, ...listProps }: FlatListProps<Row>) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Row>>(null);
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Row>) =>
      renderItem?.({ item, index, separators: NO_SEPARATORS }) ?? null,
    [renderItem],
  );

  useLayoutEffect(() => {
    if (listRef.current?.getAbsoluteLastScrollOffset()) listRef.current.scrollToTop();
  }, [listProps.extraData]);

  // Rows hold no state, so the default index keys let each cell stay in place between queries.
  return (
    <CardList
      ref={listRef}
      data={data as readonly Row[]}
      drawDistance={DRAW_DISTANCE}
      getItemType={(row) => (row === null ? 'empty' : typeof row)}
      renderItem={renderRow}
      contentContainerStyle={styles.results}
    />
  );
}
