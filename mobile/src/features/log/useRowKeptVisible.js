import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const BOTTOM_MARGIN_POINTS = 8;

/** When the list with `listProps` shrinks, scrolls it just enough to show the row with `rowRef`. */
export function useRowKeptVisible(listRef) {
  const isMotionReduced = useReducedMotion();
  const rowRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  function recordScrollOffset({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  function scrollToRow() {
    if (!rowRef.current) return;
    const listBottom = listRef.current.getNativeScrollRef().getBoundingClientRect().bottom;
    const rowBottom = rowRef.current.getBoundingClientRect().bottom + BOTTOM_MARGIN_POINTS;
    if (rowBottom <= listBottom) return;
    listRef.current.scrollToOffset({
      offset: scrollOffsetRef.current + rowBottom - listBottom,
      animated: !isMotionReduced,
    });
  }

  return {
    rowRef,
    listProps: { ref: listRef, onLayout: scrollToRow, onScroll: recordScrollOffset },
  };
}
