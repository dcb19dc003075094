import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { removeDuplicates } from '../utils/collections';
import { useApi } from './ApiContext';
import { invalidateRoots } from './queryRoots';

/** Reads `path`. The query key is `[root, path, params]`. */
export function useApiQuery(root, path, { params = {}, ...options } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: buildQueryKey(root, path, params),
    queryFn: ({ signal }) => api.get(path, { params, signal }),
    ...options,
  });
}

/** Reads a list route. `data` is its items. */
export function useListQuery(root, path, options) {
  return useApiQuery(root, path, { select: selectItems, ...options });
}

/** Reads a paged route. By default, `data` is the items of all loaded pages. */
export function usePagedQuery(root, path, options) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: buildQueryKey(root, path),
    queryFn: ({ pageParam, signal }) => api.get(path, { params: { cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectPagedItems,
    ...options,
  });
}

/**
 * Returns a function that calls `sendRequest(api, ...args)`, and resolves once the queries under
 * `affectedRoots` show the result. These writes need a connection; see sync/ for those that do not.
 */
export function useApiWrite(affectedRoots, sendRequest) {
  const api = useApi();
  const queryClient = useQueryClient();

  return async (...args) => {
    const result = await sendRequest(api, ...args);
    await invalidateRoots(queryClient, affectedRoots);
    return result;
  };
}

export function buildQueryKey(root, path, params = {}) {
  return [root, path, params];
}

function selectItems(list) {
  return list.items;
}

function selectPagedItems({ pages }) {
  return removeDuplicates(
    pages.flatMap((page) => page.items),
    (item) => item.id,
  );
}
