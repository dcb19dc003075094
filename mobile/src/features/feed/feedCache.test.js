import { buildFeedItem, buildPersonalBestItem } from '../../../tests/builders';
import { createQueryClient } from '../../api/queryCache';
import { buildQueryKey } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';
import { refreshFeedSession, storeFeedItems, updateFeedSession } from './feedCache';

const FEED_KEY = buildQueryKey(QUERY_ROOTS.feed, '/feed');

/** Caches the pages [8, 6] and [4, 2] of a longer feed. */
function createCachedFeed() {
  const queryClient = createQueryClient();
  const buildPage = (...sequences) => ({
    items: sequences.map((sequence) => buildFeedItem(sequence)),
    nextCursor: 'next',
  });
  queryClient.setQueryData(FEED_KEY, { pages: [buildPage(8, 6), buildPage(4, 2)] });
  return queryClient;
}

function mapPages(queryClient, mapItem = (item) => item.session.receiptSequence) {
  return queryClient.getQueryData(FEED_KEY).pages.map((page) => page.items.map(mapItem));
}

test.each([
  [9, [9, 8, 6], [4, 2]],
  [7, [8, 7, 6], [4, 2]],
  [5, [8, 6], [5, 4, 2]],
  [6, [8, 6], [4, 2]],
  [1, [8, 6], [4, 2]],
])('storing receipt sequence %i gives the pages %j and %j', (sequence, ...expectedPages) => {
  const queryClient = createCachedFeed();

  storeFeedItems(queryClient, [buildFeedItem(sequence)]);

  expect(mapPages(queryClient)).toEqual(expectedPages);
});

test('a personal best is stored directly above its session', () => {
  const queryClient = createCachedFeed();
  const item = buildFeedItem(6);

  storeFeedItems(queryClient, [buildPersonalBestItem(item), item]);

  expect(mapPages(queryClient, ({ id }) => id)[0]).toEqual([
    'session-8',
    'pb-session-6',
    'session-6',
  ]);
});

test('an update to null removes the session', () => {
  const queryClient = createCachedFeed();

  updateFeedSession(queryClient, 'session-4', () => null);

  expect(mapPages(queryClient)).toEqual([[8, 6], [2]]);
});

test('an older refresh that is answered last does not overwrite a newer one', async () => {
  const queryClient = createCachedFeed();
  const resolvers = [];
  const api = { get: () => new Promise((resolve) => resolvers.push(resolve)) };
  const olderRefresh = refreshFeedSession(queryClient, api, 'session-8');
  const newerRefresh = refreshFeedSession(queryClient, api, 'session-8');

  resolvers[1]({ items: [buildFeedItem(8, { highFiveCount: 2 })] });
  await newerRefresh;
  resolvers[0]({ items: [buildFeedItem(8, { highFiveCount: 1 })] });
  await olderRefresh;

  expect(mapPages(queryClient, ({ session }) => session.highFiveCount)[0]).toEqual([2, 0]);
});
