import { useMemo, useState } from 'react';

const TOP_THRESHOLD_POINTS = 60;

/**
 * While the reader is scrolled down, holds back the cards that arrive above them, so that what they
 * are reading never moves.
 */
export function useHeldFeedItems(items) {
  const [visibleIds, setVisibleIds] = useState(null);

  function handleScroll({ nativeEvent }) {
    const isAtTop = nativeEvent.contentOffset.y < TOP_THRESHOLD_POINTS;
    if (isAtTop) setVisibleIds(null);
    else if (!visibleIds) setVisibleIds(new Set(items.map((item) => item.id)));
  }

  const visibleItems = useMemo(() => {
    if (!visibleIds) return items;
    // The items after this index are from older pages.
    const lastVisibleIndex = items.findLastIndex((item) => visibleIds.has(item.id));
    return items.filter((item, index) => index > lastVisibleIndex || visibleIds.has(item.id));
  }, [items, visibleIds]);
  const heldCount = items.length - visibleItems.length;

  return { visibleItems, heldCount, handleScroll, releaseItems: () => setVisibleIds(null) };
}
