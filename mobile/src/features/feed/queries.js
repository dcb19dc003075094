import { usePagedQuery } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';

/** @returns {{ data?: import('../../api/schema').FeedItem[] }} */
export function useFeedQuery(options) {
  return usePagedQuery(QUERY_ROOTS.feed, '/feed', options);
}
