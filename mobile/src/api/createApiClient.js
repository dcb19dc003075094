import { AxiosError, create, isAxiosError, isCancel } from 'axios';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Creates a client that acts as one token and membership for its whole life, so that a late
 * request or response can never be attributed to another user. Its methods resolve with the
 * response body, and reject with an `ApiError`.
 *
 * @param {object} options
 * @param {import('../services/types').Services} options.services
 * @param {string | null} options.token
 * @param {string} [options.membershipId]
 * @param {() => void} options.onUnauthorized
 * @param {() => void} options.onMembershipInactive
 * @param {(isReachable: boolean) => void} options.onReachabilityChange
 */
export function createApiClient({
  services,
  token,
  membershipId,
  onUnauthorized,
  onMembershipInactive,
  onReachabilityChange,
}) {
  const headers = {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(membershipId && { 'X-Membership-Id': membershipId }),
  };
  const http = create({
    baseURL: services.apiBaseUrl,
    adapter: services.httpAdapter,
    headers,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  function readResponse({ status, body }) {
    onReachabilityChange(true);
    if (status >= 200 && status < 300) return body;

    const error = ApiError.fromResponse(status, body);
    if (error.code === 'unauthorized') onUnauthorized();
    if (error.code === 'membership_inactive') onMembershipInactive();
    throw error;
  }

  function throwTransportError(error) {
    if (isCancel(error)) throw error;
    if (isAxiosError(error)) onReachabilityChange(false);
    const codes = { [AxiosError.ETIMEDOUT]: 'timeout', file_missing: 'file_missing' };
    throw new ApiError({ code: codes[error.code] ?? 'network', message: error.message });
  }

  function sendRequest(config) {
    return http
      .request(config)
      .then(({ status, data }) => readResponse({ status, body: data }), throwTransportError);
  }

  const buildUrl = (path) => services.apiBaseUrl + path;

  return {
    get: (url, config) => sendRequest({ method: 'get', url, ...config }),
    post: (url, data, config) => sendRequest({ method: 'post', url, data, ...config }),
    put: (url, data) => sendRequest({ method: 'put', url, data }),
    patch: (url, data) => sendRequest({ method: 'patch', url, data }),
    delete: (url, config) => sendRequest({ method: 'delete', url, ...config }),
    uploadFile: (path, upload) =>
      services.uploader
        .uploadFile({ url: buildUrl(path), headers, ...upload })
        .then(readResponse, throwTransportError),
    shareDownload: (path, file) =>
      services.sharing
        .shareDownload({ url: buildUrl(path), headers, ...file })
        .then(readResponse, throwTransportError),
    buildMediaSource: (path) => ({ uri: buildUrl(path), headers }),
  };
}
