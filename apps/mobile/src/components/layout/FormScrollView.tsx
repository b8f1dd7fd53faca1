import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** Leaves room for the error line below a field. */
const FIELD_CLEARANCE = 32;

/** Keeps the focused field visible when the keyboard shrinks the view or the focus moves. */
export function FormScrollView(scrollViewProps: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedField() {
    if (!Keyboard.isVisible()) return;
    const scrollView = scrollViewRef.current;
    TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, fieldY, _width, fieldHeight) => {
      scrollView?.getNativeScrollRef()?.measureInWindow((_viewX, viewY, _viewWidth, viewHeight) => {
        const overflow = fieldY + fieldHeight + FIELD_CLEARANCE - (viewY + viewHeight);
        if (overflow > 0) scrollView.scrollTo({ y: scrollOffsetRef.current + overflow });
      });
    });
  }

  // iOS shrinks the view before it reports the keyboard as visible, and Android after.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedField}
      onFocus={revealFocusedField}
      {...scrollViewProps}
    />
  );
}
