import { useSelector } from 'react-redux';

import { buildQueryKey, useApiQuery } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';
import { applySessionWrites } from '../../sync/applyPendingWrites';
import { selectMembershipWrites } from '../../sync/syncQueueSlice';
import { useFeedQuery } from '../feed/queries';

const getSessionPath = (sessionId) => `/sessions/${sessionId}`;

/**
 * Returns a query whose `data` has the pending writes applied, and is null once they delete the
 * session. Offline, it falls back to the session's feed card, which has no `notes` field.
 *
 * @returns {{ data?: import('../../api/schema').Session | null }}
 */
export function useSessionQuery(sessionId) {
  const writes = useSelector(selectMembershipWrites);
  const isUnsent = writes.some(
    (write) => write.type === 'createSession' && write.sessionId === sessionId,
  );
  const { data, error, isFetched, refetch } = useApiQuery(
    QUERY_ROOTS.session,
    getSessionPath(sessionId),
    {
      enabled: !isUnsent,
    },
  );
  const { data: feedItems } = useFeedQuery({ enabled: false });

  // Unlike `error`, `isFetched` stays set during a refetch, so an open edit form stays mounted.
  const feedSession =
    isFetched && !error?.isRejection
      ? feedItems?.find((item) => item.id === sessionId)?.session
      : undefined;
  const storedSession = isUnsent ? { id: sessionId } : (data ?? feedSession);
  return {
    data: storedSession && applySessionWrites(storedSession, writes),
    isUnsent,
    error,
    refetch,
  };
}

export function updateCachedSession(queryClient, sessionId, updateSession) {
  queryClient.setQueryData(
    buildQueryKey(QUERY_ROOTS.session, getSessionPath(sessionId)),
    updateSession,
  );
}
