import { useApiQuery, useApiWrite, useListQuery } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';
import { useMembership } from '../account/AccountContext';

/** @returns {{ data?: import('../../api/schema').ArmCare }} */
export function useArmCareQuery(playerId, options) {
  return useApiQuery(QUERY_ROOTS.armCare, `/players/${playerId}/arm-care`, options);
}

/** @returns {{ data?: import('../../api/schema').ArmStatus[] }} */
export function useTeamArmsQuery(options) {
  return useListQuery(QUERY_ROOTS.armCare, '/team/arms', options);
}

/** The statuses of the players that the member can log for. */
export function useArmStatuses() {
  const { id, isCoach, isPlayer } = useMembership();
  const { data: ownStatus } = useArmCareQuery(id, { enabled: isPlayer });
  const { data: teamStatuses = [] } = useTeamArmsQuery({ enabled: isCoach });

  return ownStatus && isPlayer ? [ownStatus] : teamStatuses;
}

export function useAcknowledgeFlag() {
  return useApiWrite([QUERY_ROOTS.analytics, QUERY_ROOTS.armCare], (api, id) =>
    api.put(`/arm-care-flags/${id}/acknowledgement`),
  );
}
