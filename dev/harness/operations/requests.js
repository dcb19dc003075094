// A request is `{ caller, params, body }`. `caller` has a `token` and a membership `id`, and is
// omitted to be signed out. `params` holds the path and query parameters.

const MAX_DESCRIPTION_LENGTH = 400;

const formatValue = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));
const truncateText = (text) => text.slice(0, MAX_DESCRIPTION_LENGTH);

export function buildPath({ pathTemplate, parameters }, params = {}) {
  const encodeParameter = (name) => encodeURIComponent(formatValue(params[name]).toWellFormed());
  const path = pathTemplate.replaceAll(/{(\w+)}/g, (_, name) => encodeParameter(name));
  const query = parameters
    .filter((parameter) => parameter.in === 'query' && params[parameter.name] !== undefined)
    .map(({ name }) => `${name}=${encodeParameter(name)}`)
    .join('&');
  return query ? `${path}?${query}` : path;
}

export function buildCallerHeaders({ token, id } = {}) {
  return {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(id && { 'X-Membership-Id': id }),
  };
}

/** One piece, so that all of it is sent before the server can answer and close the connection. */
async function encodeForm(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) {
    if (value === undefined) continue;
    form.set(name, Buffer.isBuffer(value) ? new Blob([value]) : formatValue(value));
  }
  const encoded = new Response(form);
  return { type: encoded.headers.get('Content-Type'), bytes: await encoded.arrayBuffer() };
}

function encodeBody({ requestBody }, body) {
  if (!requestBody) return undefined;
  const [type] = Object.keys(requestBody.content);
  if (type === 'multipart/form-data') return encodeForm(body);
  const text = type === 'application/json' ? JSON.stringify(body) : formatValue(body);
  return { type, bytes: Buffer.from(text ?? '') };
}

/** Resolves with the response, whatever its status. Its `description` is for failure messages. */
export async function sendRequest({ apiBaseUrl }, operation, { caller, params, body }) {
  const path = buildPath(operation, params);
  const content = await encodeBody(operation, body);
  const response = await fetch(apiBaseUrl + path, {
    method: operation.method,
    headers: { ...buildCallerHeaders(caller), ...(content && { 'Content-Type': content.type }) },
    body: content?.bytes,
  });
  const { status } = response;
  const text = await response.text();
  const descriptionParts = [operation.method, path, formatValue(body), `answered ${status}`, text];
  return {
    status,
    contentType: response.headers.get('Content-Type')?.split(';')[0],
    text,
    description: descriptionParts.map(truncateText).join(' '),
  };
}
