import { useApiWrite, useListQuery } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';

export const EQUIPMENT_TYPES = [
  { value: 'bat', label: 'Bat', icon: 'baseball-bat' },
  { value: 'glove', label: 'Glove', icon: 'hand-back-left' },
  { value: 'ball', label: 'Ball', icon: 'baseball' },
  { value: 'other', label: 'Other', icon: 'bag-personal' },
];

/** @returns {{ data?: import('../../api/schema').Equipment[] }} */
export function useEquipmentQuery(playerId) {
  return useListQuery(QUERY_ROOTS.equipment, `/players/${playerId}/equipment`, {
    enabled: Boolean(playerId),
  });
}

export function useCreateEquipment(playerId) {
  return useApiWrite([QUERY_ROOTS.equipment], (api, item) =>
    api.post(`/players/${playerId}/equipment`, item),
  );
}

export function useUpdateEquipment() {
  return useApiWrite([QUERY_ROOTS.equipment, QUERY_ROOTS.session], (api, id, changes) =>
    api.patch(`/equipment/${id}`, changes),
  );
}
