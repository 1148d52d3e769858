import { useRef } from 'react';
import type { FocusEvent, HostInstance, ScrollViewInstance } from 'react-native';

/** Leaves room for the padding and the counter below the input. */
const BOTTOM_MARGIN = 40;

/**
 * Scroll view props that keep the focused input visible when the keyboard shrinks the view or the
 * input grows. React Native does not scroll to a multiline input on iOS.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const inputRef = useRef<HostInstance>(null);

  function scrollToInput() {
    const scrollView = scrollRef.current;
    if (!scrollView || !inputRef.current) return;
    const inputBottom = inputRef.current.getBoundingClientRect().bottom + BOTTOM_MARGIN;
    const overflow = inputBottom - scrollView.getBoundingClientRect().bottom;
    if (overflow > 0) scrollView.scrollTo({ y: scrollView.scrollTop + overflow, animated: false });
  }

  return {
    ref: scrollRef,
    onFocus(event: FocusEvent) {
      inputRef.current = event.target as HostInstance;
    },
    onBlur() {
      inputRef.current = null;
    },
    onLayout: scrollToInput,
    onContentSizeChange: scrollToInput,
  };
}
