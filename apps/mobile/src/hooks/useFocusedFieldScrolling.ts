import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Leaves room for the error line below a field. */
const FIELD_CLEARANCE = 32;

/**
 * Returns scroll view props that keep the focused field above the keyboard when the view shrinks,
 * the field grows or the focus moves. `getScrollView` must keep its identity.
 */
export function useFocusedFieldScrolling(getScrollView: () => ScrollView | null | undefined) {
  const navigation = useNavigation();
  const scrollOffsetRef = useRef(0);

  const scrollViewProps = useMemo(() => {
    function revealFocusedField() {
      const scrollView = getScrollView();
      if (!scrollView || !Keyboard.isVisible() || !navigation.isFocused()) return;
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, fieldY, _width, fieldHeight) =>
        scrollView
          .getNativeScrollRef()
          ?.measureInWindow((_viewX, viewY, _viewWidth, viewHeight) => {
            const overflow = fieldY + fieldHeight + FIELD_CLEARANCE - (viewY + viewHeight);
            if (overflow > 0) scrollView.scrollTo({ y: scrollOffsetRef.current + overflow });
          }),
      );
    }
    return {
      onLayout: revealFocusedField,
      onFocus: revealFocusedField,
      onContentSizeChange: revealFocusedField,
      onScroll: (event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      },
    } satisfies ScrollViewProps;
  }, [getScrollView, navigation]);

  // iOS shrinks the view before it reports the keyboard as visible, and Android after.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollViewProps.onLayout);
    return () => subscription.remove();
  }, [scrollViewProps]);

  return scrollViewProps;
}
