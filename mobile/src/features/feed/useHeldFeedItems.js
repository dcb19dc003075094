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

  const heldCount = visibleIds
    ? Math.max(
        items.findIndex((item) => visibleIds.has(item.id)),
        0,
      )
    : 0;
  const visibleItems = useMemo(() => items.slice(heldCount), [items, heldCount]);

  return { visibleItems, heldCount, handleScroll, releaseItems: () => setVisibleIds(null) };
}
