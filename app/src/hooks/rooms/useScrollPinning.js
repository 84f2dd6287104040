import { useRef, useState } from 'react';

const PIN_DISTANCE = 32;

/**
 * Keeps the FlashList of `listRef` at its end while rows arrive or the keyboard opens, until the
 * member scrolls up. FlashList's own autoscroll loses the end in a burst of rows and on a resize.
 */
export function useScrollPinning(listRef, { startsPinned, canPin }) {
  const [isPinned, setIsPinned] = useState(startsPinned);
  // Layout events can arrive before the render that follows a scroll, so they read a ref.
  const isPinnedRef = useRef(startsPinned);
  const lastScrollRef = useRef({ offset: 0, contentHeight: 0 });

  function setPinned(value) {
    isPinnedRef.current = value;
    setIsPinned(value);
  }

  function trackScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceFromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const { offset, contentHeight } = lastScrollRef.current;
    // Measuring a row also moves the offset, but then the content height changes with it.
    const hasScrolledUp = contentOffset.y < offset && contentSize.height === contentHeight;
    if (distanceFromEnd <= PIN_DISTANCE) setPinned(canPin);
    else if (hasScrolledUp) setPinned(false);
    lastScrollRef.current = { offset: contentOffset.y, contentHeight: contentSize.height };
  }

  function scrollIfPinned() {
    if (isPinnedRef.current)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return {
    isPinned,
    pinToEnd() {
      setPinned(true);
      scrollIfPinned();
    },
    scrollProps: {
      onScroll: trackScroll,
      onLayout: scrollIfPinned,
      onContentSizeChange: scrollIfPinned,
    },
  };
}
