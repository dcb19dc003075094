import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { QUERY_ROOTS } from './queryRoots';

const STORAGE_KEY_PREFIX = 'queryCache:';

/** Raise this when a cached response changes its shape; older caches are then discarded. */
const CACHE_FORMAT_VERSION = 1;

/** Their entries grow without bound or hold secrets, and Android stores 6 MB in all. */
const UNPERSISTED_ROOTS = [
  QUERY_ROOTS.feedback,
  QUERY_ROOTS.goal,
  QUERY_ROOTS.invites,
  QUERY_ROOTS.metricHistory,
  QUERY_ROOTS.planCompletion,
  QUERY_ROOTS.playerSessions,
  QUERY_ROOTS.session,
  QUERY_ROOTS.throwLoad,
];

export function createQueryClient() {
  // An offline query fails at once, instead of pausing. Reconnecting refetches everything.
  const queries = { networkMode: 'always', retry: false, staleTime: 30_000, gcTime: Infinity };
  const queryCache = new QueryCache({ onError: discardRejectedData });
  return new QueryClient({ queryCache, defaultOptions: { queries } });
}

/** Data that is deleted or denied would otherwise show again after a refetch fails offline. */
function discardRejectedData(error, query) {
  if (error.isRejection) query.setState({ data: undefined });
}

/** `isActive` prevents a throttled write from storing the cache again after it was deleted. */
export function createPersistedCache({ storage, membership, isActive }) {
  const queryClient = createQueryClient();
  const cacheKey = getCacheKey(membership);
  const setItem = (key, value) => isActive() && storage.setItem(key, value);
  const persistOptions = {
    persister: createAsyncStoragePersister({
      key: cacheKey,
      storage: {
        getItem: (key) => storage.getItem(key),
        setItem,
        removeItem: (key) => storage.removeItem(key),
      },
      serialize: serializeCache,
    }),
    buster: String(CACHE_FORMAT_VERSION),
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isQueryPersisted },
  };

  /** Starts a write at once, where the persister waits up to 1 second. Both ignore a failure. */
  function flushCache() {
    const persister = { persistClient: (client) => setItem(cacheKey, serializeCache(client)) };
    persistQueryClientSave({ ...persistOptions, persister, queryClient }).catch(() => {});
  }

  return { queryClient, persistOptions, flushCache };
}

/** Includes the role and the links, because a cache must not outlive the rights that filled it. */
export function getCacheKey({ id, role, linkedPlayerIds }) {
  return STORAGE_KEY_PREFIX + [id, role, ...[...linkedPlayerIds].sort()].join(':');
}

/** Deletes every stored cache but those of `keptMemberships`. */
export async function deleteQueryCaches(storage, keptMemberships) {
  const keptKeys = keptMemberships.map(getCacheKey);
  const keys = await storage.getAllKeys();
  const obsoleteKeys = keys.filter(
    (key) => key.startsWith(STORAGE_KEY_PREFIX) && !keptKeys.includes(key),
  );
  await Promise.all(obsoleteKeys.map((key) => storage.removeItem(key)));
}

/** A query whose refetch failed offline keeps its data, so its status does not matter. */
function isQueryPersisted({ queryKey, state }) {
  return state.data !== undefined && !UNPERSISTED_ROOTS.includes(queryKey[0]);
}

function serializeCache({ clientState, ...metadata }) {
  const queries = clientState.queries.map(({ state, ...query }) => ({
    ...query,
    state: {
      ...state,
      status: 'success',
      error: null,
      isInvalidated: true,
      data: keepFirstPage(state.data),
    },
  }));
  return JSON.stringify({ ...metadata, clientState: { ...clientState, queries } });
}

function keepFirstPage(data) {
  return data.pages ? { pages: data.pages.slice(0, 1), pageParams: [null] } : data;
}
