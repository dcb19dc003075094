import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { QueryObserver } from '@tanstack/react-query';

import { buildFeedItem } from '../../../tests/builders';
import { createQueryClient } from '../../api/queryCache';
import { buildQueryKey } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';
import { applyEvent } from './applyEvent';

function createPendingResponse() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

test("a changed session invalidates only its own player's stats", () => {
  const queryClient = createQueryClient();
  const keys = ['ada', 'bo'].map((id) => buildQueryKey(QUERY_ROOTS.stats, `/players/${id}/stats`));
  keys.forEach((key) => queryClient.setQueryData(key, {}));

  applyEvent(queryClient, {}, { type: 'sessionChanged', sessionId: 'session-1', playerId: 'ada' });

  expect(keys.map((key) => queryClient.getQueryState(key).isInvalidated)).toEqual([true, false]);
});

test.each(['goalsChanged', 'ready'])(
  '%s during a first load causes another fetch',
  async (type) => {
    const queryClient = createQueryClient();
    const queryKey = buildQueryKey(QUERY_ROOTS.goals, '/goals');
    const firstResponse = createPendingResponse();
    const queryFn = jest.fn().mockReturnValueOnce(firstResponse.promise).mockResolvedValue('after');
    const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});

    applyEvent(queryClient, {}, { type });
    firstResponse.resolve('before');
    await flushMicrotasks();
    unsubscribe();

    expect(queryClient.getQueryData(queryKey)).toBe('after');
  },
);

test('a late response does not bring back the card of a deleted session', async () => {
  const queryClient = createQueryClient();
  const feedKey = buildQueryKey(QUERY_ROOTS.feed, '/feed');
  queryClient.setQueryData(feedKey, { pages: [{ items: [] }] });
  const item = buildFeedItem(1);
  const lateResponse = createPendingResponse();
  const api = { get: () => lateResponse.promise };

  applyEvent(queryClient, api, { type: 'sessionCreated', sessionId: item.id });
  applyEvent(queryClient, api, { type: 'sessionChanged', sessionId: item.id });
  lateResponse.resolve({ items: [item] });
  await flushMicrotasks();

  expect(queryClient.getQueryData(feedKey).pages[0].items).toEqual([]);
});
