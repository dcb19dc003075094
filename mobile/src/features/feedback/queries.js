import { useApiWrite, useListQuery } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';

/** @returns {{ data?: import('../../api/schema').Feedback[] }} */
export function useFeedbackQuery(sessionId) {
  return useListQuery(QUERY_ROOTS.feedback, `/sessions/${sessionId}/feedback`, {
    enabled: Boolean(sessionId),
  });
}

export function useCreateFeedback(sessionId) {
  return useApiWrite([QUERY_ROOTS.feedback], (api, comment) =>
    api.post(`/sessions/${sessionId}/feedback`, comment),
  );
}

export function useDeleteFeedback() {
  return useApiWrite([QUERY_ROOTS.feedback], (api, id) => api.delete(`/feedback/${id}`));
}
