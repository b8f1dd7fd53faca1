import { useCallback, useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useFocusedFieldScrolling } from '../../hooks/useFocusedFieldScrolling';

/** A scroll view that stays usable while the keyboard is open. */
export function FormScrollView({
  onLayout,
  onContentSizeChange,
  ...scrollViewProps
}: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusProps = useFocusedFieldScrolling(useCallback(() => scrollViewRef.current, []));
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...focusProps}
      {...scrollViewProps}
      onLayout={(event) => {
        focusProps.onLayout();
        onLayout?.(event);
      }}
      onContentSizeChange={(width, height) => {
        focusProps.onContentSizeChange();
        onContentSizeChange?.(width, height);
      }}
    />
  );
}
