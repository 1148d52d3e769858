import { useRef, useState, type ComponentRef } from 'react';
import type { NativeScrollEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The current page of a horizontal `ScrollView` that gets `pagerProps`. */
export function usePager(pageWidth: number) {
  const isMotionReduced = useReducedMotion();
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  // While `showNextPage` scrolls, the offset still points at an earlier page.
  const isAutoScrolling = useRef(false);
  const [pageIndex, setPageIndex] = useState(0);

  function showNextPage() {
    isAutoScrolling.current = true;
    setPageIndex(pageIndex + 1);
    ref.current?.scrollTo({ x: (pageIndex + 1) * pageWidth, animated: !isMotionReduced });
  }

  function endAutoScroll() {
    isAutoScrolling.current = false;
  }

  // `onMomentumScrollEnd` would miss a drag that ends without momentum.
  function trackScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
    const visibleIndex = Math.round(nativeEvent.contentOffset.x / pageWidth);
    if (visibleIndex === pageIndex) endAutoScroll();
    else if (!isAutoScrolling.current) setPageIndex(visibleIndex);
  }

  const pagerProps = {
    ref,
    scrollEventThrottle: 16,
    onScroll: trackScroll,
    onScrollBeginDrag: endAutoScroll,
  };
  return { pageIndex, showNextPage, pagerProps };
}
