import { useApiWrite, useListQuery } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';
import { useServices } from '../../services/ServicesContext';

/** @returns {{ data?: import('../../api/schema').Drill[] }} */
export function useDrillsQuery(options) {
  return useListQuery(QUERY_ROOTS.drills, '/drills', options);
}

export function useCreateDrill() {
  return useApiWrite([QUERY_ROOTS.drills], (api, drill) => api.post('/drills', drill));
}

export function useUpdateDrill() {
  return useApiWrite([QUERY_ROOTS.drills], (api, id, changes) =>
    api.patch(`/drills/${id}`, changes),
  );
}

export function useUploadDrillVideo(drillId) {
  const { generateId } = useServices();

  return useApiWrite([QUERY_ROOTS.drills], (api, file, onProgress) =>
    api.uploadFile(`/drills/${drillId}/video`, {
      fields: { id: generateId() },
      file: { ...file, name: 'video' },
      onProgress,
    }),
  );
}

export function useDeleteDrillVideo(drillId) {
  return useApiWrite([QUERY_ROOTS.drills], (api) => api.delete(`/drills/${drillId}/video`));
}
