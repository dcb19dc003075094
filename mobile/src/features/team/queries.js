import { useAccountWrite } from '../account/queries';

export function useUpdateTeam() {
  return useAccountWrite((api, settings) => api.put('/team', settings));
}

export function useDeleteTeam() {
  return useAccountWrite((api) => api.delete('/team'));
}

export function useTransferAdminRole() {
  return useAccountWrite((api, coachId) => api.post(`/roster/${coachId}/transfer-admin`));
}
