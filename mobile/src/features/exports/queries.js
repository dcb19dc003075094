import { useApi } from '../../api/ApiContext';
import { toIsoDate } from '../../utils/dates';

export function useExportSessions() {
  const api = useApi();

  return () =>
    api.shareDownload('/exports/sessions.csv', {
      fileName: `cagework-sessions-${toIsoDate(new Date())}.csv`,
      mimeType: 'text/csv',
    });
}
