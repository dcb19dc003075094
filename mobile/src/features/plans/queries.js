import { keepPreviousData } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { buildQueryKey, useApiQuery, useApiWrite, useListQuery } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';

const PLAN_ROOTS = [QUERY_ROOTS.plans, QUERY_ROOTS.planCompletion];

const getAssignedWorkPath = (playerId) => `/players/${playerId}/assigned-work`;

/** @returns {{ data?: import('../../api/schema').Plan[] }} */
export function usePlansQuery() {
  return useListQuery(QUERY_ROOTS.plans, '/plans');
}

/** @returns {{ data?: import('../../api/schema').PlanCompletion }} */
export function usePlanCompletionQuery(planId, date) {
  return useApiQuery(QUERY_ROOTS.planCompletion, `/plans/${planId}/completion`, {
    params: { date },
    placeholderData: keepPreviousData,
  });
}

/** @returns {{ data?: import('../../api/schema').WorkDay[] }} */
export function useAssignedWorkQuery(playerId) {
  return useListQuery(QUERY_ROOTS.assignedWork, getAssignedWorkPath(playerId), {
    enabled: Boolean(playerId),
  });
}

/** Keeps an item done between its session's confirmation and the next refetch. */
export function storeAssignedReps(queryClient, { playerId, localDate, drillId, reps }) {
  const addReps = (item) =>
    item.drillId === drillId ? { ...item, loggedReps: item.loggedReps + reps } : item;
  queryClient.setQueryData(
    buildQueryKey(QUERY_ROOTS.assignedWork, getAssignedWorkPath(playerId)),
    (list) =>
      list && {
        items: list.items.map((day) =>
          day.date === localDate ? { ...day, items: day.items.map(addReps) } : day,
        ),
      },
  );
}

/** @returns {{ data?: import('../../api/schema').ThrowLoad }} */
export function useThrowLoadQuery(items) {
  const api = useApi();
  const path = '/plans/throw-load';

  return useApiQuery(QUERY_ROOTS.throwLoad, path, {
    params: { items },
    queryFn: () => api.post(path, { items }),
    placeholderData: keepPreviousData,
  });
}

/** Creates a plan, or replaces the one with `planId`. */
export function useSavePlan(planId) {
  return useApiWrite(PLAN_ROOTS, (api, settings) =>
    planId ? api.put(`/plans/${planId}`, settings) : api.post('/plans', settings),
  );
}

export function useDeletePlan(planId) {
  return useApiWrite([QUERY_ROOTS.plans], (api) => api.delete(`/plans/${planId}`));
}
