import { useApiWrite, useListQuery } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';
import { useAccountWrite } from '../account/queries';

/** @returns {{ data?: import('../../api/schema').Membership[] }} */
export function useRosterQuery(options) {
  return useListQuery(QUERY_ROOTS.roster, '/roster', options);
}

export function usePlayersQuery(options) {
  return useRosterQuery({ select: selectPlayers, ...options });
}

export function useRemovedMembersQuery() {
  return useListQuery(QUERY_ROOTS.roster, '/roster/removed');
}

export function useAddPlayer() {
  return useRosterWrite((api, player) => api.post('/roster', player));
}

export function useUpdateMember() {
  const updateMember = useRosterWrite((api, id, changes) => api.patch(`/roster/${id}`, changes));

  return useAccountWrite((_api, id, changes) => updateMember(id, changes));
}

export function useRemoveMember() {
  return useRosterWrite((api, id) => api.delete(`/roster/${id}`));
}

export function useRestoreMember() {
  return useRosterWrite((api, id) => api.post(`/roster/${id}/restore`));
}

export function useErasePlayer() {
  return useRosterWrite((api, id) => api.post(`/roster/${id}/erase`));
}

/** Names appear in nearly every response, so a roster change refetches everything. */
export function useRosterWrite(sendRequest) {
  return useApiWrite(Object.values(QUERY_ROOTS), sendRequest);
}

function selectPlayers({ items }) {
  return items.filter((member) => member.role === 'player');
}
