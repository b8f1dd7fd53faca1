import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, type Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CARD_GAP, SCREEN_MARGIN } from '../../theme';

// Anchoring would keep a row in place when a filter or a new record changes the rows above it.
const NO_ANCHORING = { disabled: true };
/** FlashList's default on a device. Its default in a browser is twice as far. */
const DRAW_DISTANCE = 250;

// FlashList passes the adjacent rows as props, which would render the separator with each of them.
const CardSeparator = memo(
  () => <View style={styles.separator} />,
  () => true,
);

/** A FlashList with the screen's margins and the gap between cards. */
export function CardList<Row>(listProps: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      drawDistance={DRAW_DISTANCE}
      ItemSeparatorComponent={CardSeparator}
      maintainVisibleContentPosition={NO_ANCHORING}
      contentContainerStyle={styles.content}
      {...listProps}
      onScrollBeginDrag={(event) => {
        Keyboard.dismiss();
        listProps.onScrollBeginDrag?.(event);
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN },
  separator: { height: CARD_GAP },
});
