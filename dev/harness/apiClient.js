export class ApiError extends Error {
  constructor({ method, path, status, body }) {
    super(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    this.status = status;
    this.code = body.code;
    this.fieldErrors = body.fieldErrors;
  }
}

function readBody(response) {
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  return isJson ? response.json() : response.text();
}

/** Each method resolves with the response body, or rejects with an `ApiError`. */
export function createApiClient({ apiBaseUrl, token, membershipId }) {
  async function sendRequest(method, path, { body, contentType }) {
    const headers = {};
    if (token) headers.Authorization = `Bearer ${token}`;
    if (membershipId) headers['X-Membership-Id'] = membershipId;
    if (contentType) headers['Content-Type'] = contentType;

    const response = await fetch(apiBaseUrl + path, { method, headers, body });
    const responseBody = await readBody(response);
    if (response.ok) return responseBody;
    throw new ApiError({ method, path, status: response.status, body: responseBody });
  }

  function sendJson(method, path, body) {
    return sendRequest(method, path, {
      body: JSON.stringify(body),
      contentType: 'application/json',
    });
  }

  return {
    get: (path) => sendRequest('GET', path, {}),
    post: (path, body) => sendJson('POST', path, body),
    put: (path, body) => sendJson('PUT', path, body),
    patch: (path, body) => sendJson('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path, {}),
    uploadMedia(path, bytes, id = crypto.randomUUID()) {
      const body = new FormData();
      body.set('id', id);
      body.set('file', new Blob([bytes]));
      return sendRequest('POST', path, { body });
    },
  };
}
