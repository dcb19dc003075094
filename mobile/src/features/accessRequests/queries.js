import { useApi } from '../../api/ApiContext';
import { useServices } from '../../services/ServicesContext';

export function useCreateAccessRequest() {
  const api = useApi();
  const { getTimeZone } = useServices();

  /** @param {Omit<import('../../api/schema').NewAccessRequest, 'timeZone'>} request */
  return (request) => api.post('/access-requests', { ...request, timeZone: getTimeZone() });
}
