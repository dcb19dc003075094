import { useApiQuery } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';
import { useReportsQuery } from '../reports/queries';

/** @returns {{ data?: import('../../api/schema').TeamAnalytics }} */
export function useTeamAnalyticsQuery() {
  return useApiQuery(QUERY_ROOTS.analytics, '/team/analytics');
}

/** The number of entries under "Needs your attention". */
export function useAttentionCount() {
  const { data: analytics } = useTeamAnalyticsQuery();
  const { data: reports = [] } = useReportsQuery();

  if (!analytics) return 0;
  return (
    reports.length +
    analytics.unacknowledgedFlags.length +
    analytics.inactivePlayers.length +
    analytics.endingGoals.length
  );
}
