import { useApiWrite, useListQuery } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';

/** @returns {{ data?: import('../../api/schema').Report[] }} */
export function useReportsQuery() {
  return useListQuery(QUERY_ROOTS.reports, '/reports');
}

export function useReportSession(sessionId) {
  return useApiWrite([QUERY_ROOTS.reports], (api, reason) =>
    api.put(`/sessions/${sessionId}/report`, { reason }),
  );
}

export function useDismissReport() {
  return useApiWrite([QUERY_ROOTS.reports], (api, id) => api.delete(`/reports/${id}`));
}
