import { buildQueryKey, useApiQuery, useListQuery, usePagedQuery } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';
import { useUnsentSessions } from '../../sync/useUnsentSessions';
import { removeDuplicates } from '../../utils/collections';

const getRecentDrillsPath = (playerId) => `/players/${playerId}/recent-drills`;

/** @returns {{ data?: import('../../api/schema').PlayerStats }} */
export function usePlayerStatsQuery(playerId) {
  return useApiQuery(QUERY_ROOTS.stats, `/players/${playerId}/stats`, {
    enabled: Boolean(playerId),
  });
}

export function useDrillBests(playerId) {
  return usePlayerStatsQuery(playerId).data?.personalBests ?? [];
}

/**
 * Returns the player's last session of each drill, unsent ones included, the newest first.
 *
 * @returns {import('../../api/schema').RecentDrill[]}
 */
export function useRecentDrills(playerId) {
  const { data = [] } = useListQuery(QUERY_ROOTS.recentDrills, getRecentDrillsPath(playerId), {
    enabled: Boolean(playerId),
  });
  const unsentSessions = useUnsentSessions().filter((session) => session.playerId === playerId);

  return removeDuplicates([...unsentSessions, ...data], (session) => session.drillId);
}

export function storeRecentDrill(queryClient, session) {
  queryClient.setQueryData(
    buildQueryKey(QUERY_ROOTS.recentDrills, getRecentDrillsPath(session.playerId)),
    (list) => list && { items: [session, ...list.items] },
  );
}

/** @returns {{ data?: import('../../api/schema').SessionSummary[] }} */
export function usePlayerSessionsQuery(playerId) {
  return usePagedQuery(QUERY_ROOTS.playerSessions, `/players/${playerId}/sessions`);
}

/** @returns {{ data?: import('../../api/schema').MetricPoint[] }} */
export function useMetricHistoryQuery(playerId, { drillId, metric }) {
  return useListQuery(QUERY_ROOTS.metricHistory, `/players/${playerId}/metric-history`, {
    params: { drillId, metric },
  });
}
