import { useApiQuery, useApiWrite, useListQuery } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';

const GOAL_ROOTS = [QUERY_ROOTS.goal, QUERY_ROOTS.goals];

/** @returns {{ data?: import('../../api/schema').Goal[] }} */
export function useGoalsQuery(isFinished) {
  return useListQuery(QUERY_ROOTS.goals, '/goals', { params: { isFinished } });
}

export function useGoalQuery(goalId) {
  return useApiQuery(QUERY_ROOTS.goal, `/goals/${goalId}`);
}

/** Creates a goal, or replaces the one with `goalId`. */
export function useSaveGoal(goalId) {
  return useApiWrite(GOAL_ROOTS, (api, settings) =>
    goalId ? api.put(`/goals/${goalId}`, settings) : api.post('/goals', settings),
  );
}

export function useDeleteGoal(goalId) {
  return useApiWrite([QUERY_ROOTS.goals], (api) => api.delete(`/goals/${goalId}`));
}

export function useJoinGoal(goalId) {
  return useApiWrite(GOAL_ROOTS, (api) => api.put(`/goals/${goalId}/participation`));
}
