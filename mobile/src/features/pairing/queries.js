import { useApiWrite, useListQuery } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';

/** @returns {{ data?: import('../../api/schema').PairedDevice[] }} */
export function usePairedDevicesQuery(playerId, options) {
  return useListQuery(QUERY_ROOTS.pairedDevices, `/players/${playerId}/devices`, {
    staleTime: 0,
    ...options,
  });
}

export function useCreatePairingCode(playerId) {
  return useApiWrite([], (api, device) => api.post(`/players/${playerId}/pairing-code`, device));
}

export function useRevokePairedDevice(playerId) {
  return useApiWrite([QUERY_ROOTS.pairedDevices], (api, deviceId) =>
    api.delete(`/players/${playerId}/devices/${deviceId}`),
  );
}
