import { noop } from 'es-toolkit';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

/** Leaves room for the helper or error text under an input. */
const INPUT_BOTTOM_MARGIN = 40;

/**
 * Returns the props of a `ScrollView` that scrolls its focused input into view. `KeyboardAvoidingView` only shrinks
 * the scroll view, which leaves an input near its end behind the keyboard.
 */
export function useScrollToFocusedInput() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeightRef = useRef(0);

  const scrollToFocusedInput = useCallback(() => {
    function scrollToInput(left, top, width, height) {
      const offset = top + height + INPUT_BOTTOM_MARGIN - viewportHeightRef.current;
      scrollViewRef.current.scrollTo({ y: Math.max(0, offset) });
    }
    if (contentRef.current) {
      // Measuring fails for an input of another screen.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToInput, noop);
    }
  }, []);

  // iOS resizes the scroll view before `keyboardDidShow`, and Android after it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  function handleLayout({ nativeEvent }) {
    viewportHeightRef.current = nativeEvent.layout.height;
    if (Keyboard.isVisible()) {
      scrollToFocusedInput();
    }
  }

  return { ref: scrollViewRef, innerViewRef: contentRef, onLayout: handleLayout };
}
