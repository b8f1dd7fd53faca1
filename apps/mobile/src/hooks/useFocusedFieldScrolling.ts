import { useEffect, useMemo, useRef } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Leaves room for the error line below a field. */
const FIELD_CLEARANCE = 32;

/**
 * Returns scroll view props that keep the focused field above the keyboard when the view shrinks,
 * the field grows or the focus moves. `getScrollView` must keep its identity.
 */
export function useFocusedFieldScrolling(getScrollView: () => ScrollView | null | undefined) {
  const scrollOffsetRef = useRef(0);
  const containsFocusRef = useRef(false);

  const scrollViewProps = useMemo(() => {
    function revealFocusedField() {
      const scrollView = getScrollView();
      if (!scrollView || !containsFocusRef.current || !Keyboard.isVisible()) return;
      const viewport = scrollView.getNativeScrollRef();
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, fieldY, _width, fieldHeight) =>
        viewport?.measureInWindow((_viewX, viewY, _viewWidth, viewHeight) => {
          const overflow = fieldY + fieldHeight + FIELD_CLEARANCE - (viewY + viewHeight);
          if (overflow > 0) scrollView.scrollTo({ y: scrollOffsetRef.current + overflow });
        }),
      );
    }
    // Focus and blur events bubble up from the fields.
    return {
      onLayout: revealFocusedField,
      onContentSizeChange: revealFocusedField,
      onFocus: () => {
        containsFocusRef.current = true;
        revealFocusedField();
      },
      onBlur: () => {
        containsFocusRef.current = false;
      },
      onScroll: (event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      },
    } satisfies ScrollViewProps;
  }, [getScrollView]);

  // iOS shrinks the view before it reports the keyboard as visible, and Android after.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollViewProps.onLayout);
    return () => subscription.remove();
  }, [scrollViewProps]);

  return scrollViewProps;
}
