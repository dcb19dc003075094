import { useApiQuery, useApiWrite } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';

/** @returns {{ data?: import('../../api/schema').Leaderboard }} */
export function useLeaderboardQuery(period, metric) {
  return useApiQuery(QUERY_ROOTS.leaderboard, '/leaderboard', { params: { period, metric } });
}

export function useNudgePlayer() {
  return useApiWrite([QUERY_ROOTS.analytics, QUERY_ROOTS.leaderboard], (api, playerId) =>
    api.post(`/players/${playerId}/nudge`),
  );
}
