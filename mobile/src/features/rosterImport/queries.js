import { useApi } from '../../api/ApiContext';
import { useRosterWrite } from '../roster/queries';

export function useRosterPreviewRequests() {
  const api = useApi();

  return {
    previewFile: (file) => api.uploadFile('/roster/import/preview', { file }),
    previewText: (text) =>
      api.post('/roster/import/preview-text', text, {
        headers: { 'Content-Type': 'text/plain; charset=utf-8' },
      }),
  };
}

export function useImportRoster() {
  return useRosterWrite((api, rows) => api.post('/roster/import', { rows }));
}
