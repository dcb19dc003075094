import { buildQueryKey } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';

// Changes single sessions in the cached feed, without fetching its pages again.

const FEED_KEY = buildQueryKey(QUERY_ROOTS.feed, '/feed');
const getFeedItemsPath = (sessionId) => `/sessions/${sessionId}/feed-items`;

/** `updateSession(session)` returns the new session, or null to remove its cards. */
export function updateFeedSession(queryClient, sessionId, updateSession) {
  updatePages(queryClient, (pages) =>
    pages.map((page) => ({
      ...page,
      items: page.items.flatMap((item) => {
        if (item.session.id !== sessionId) return item;
        const session = updateSession(item.session);
        return session ? { ...item, session } : [];
      }),
    })),
  );
}

/** Replaces all cards of one session, or inserts them in order of receipt. */
export function storeFeedItems(queryClient, sessionItems) {
  const { id, receiptSequence } = sessionItems[0].session;

  updatePages(queryClient, (pages) => {
    const targetPage = pages.find(
      (page) =>
        !page.nextCursor ||
        page.items.some((item) => item.session.receiptSequence <= receiptSequence),
    );
    return pages.map((page) => {
      const otherItems = page.items.filter((item) => item.session.id !== id);
      const newerCount = otherItems.filter(
        (item) => item.session.receiptSequence > receiptSequence,
      ).length;
      if (page === targetPage) otherItems.splice(newerCount, 0, ...sessionItems);
      return { ...page, items: otherItems };
    });
  });
}

/** A newer refresh of the same session cancels an older one, whose answer could arrive later. */
export async function refreshFeedSession(queryClient, api, sessionId) {
  const path = getFeedItemsPath(sessionId);
  const queryKey = buildQueryKey(QUERY_ROOTS.session, path);
  cancelFeedSessionRefresh(queryClient, sessionId);
  try {
    const { items } = await queryClient.fetchQuery({ queryKey, queryFn: () => api.get(path) });
    storeFeedItems(queryClient, items);
  } catch {
    // A deletion has an event of its own, and reconnecting refetches the feed.
  }
}

export function cancelFeedSessionRefresh(queryClient, sessionId) {
  queryClient.removeQueries({
    queryKey: buildQueryKey(QUERY_ROOTS.session, getFeedItemsPath(sessionId)),
  });
}

function updatePages(queryClient, transformPages) {
  const wasFetching = queryClient.isFetching({ queryKey: FEED_KEY }) > 0;
  // A running fetch started before this change, and would overwrite it.
  if (wasFetching)
    queryClient
      .cancelQueries({ queryKey: FEED_KEY })
      .then(() => queryClient.invalidateQueries({ queryKey: FEED_KEY }));
  queryClient.setQueryData(
    FEED_KEY,
    (feed) => feed && { ...feed, pages: transformPages(feed.pages) },
  );
}
