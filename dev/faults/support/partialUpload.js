import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { promisify } from 'node:util';

import { buildCallerHeaders } from '../../harness/operations/requests.js';

/** Half of it exceeds the sockets' buffers, so the server is reading once that half is written. */
const FILE_BYTES = 96 * 1024 * 1024;

/** Sends the first half of an upload, and resolves with the two ways to end it. */
export async function startPartialUpload({ scope, backend }, { member, sessionId, mediaId }) {
  const form = new FormData();
  form.set('id', mediaId ?? crypto.randomUUID());
  form.set('file', new Blob([Buffer.alloc(FILE_BYTES)]));
  const encodedForm = new Response(form);
  const body = Buffer.from(await encodedForm.arrayBuffer());

  const request = createRequest(`${backend.apiBaseUrl}/sessions/${sessionId}/media`, {
    method: 'POST',
    headers: {
      ...buildCallerHeaders(member),
      'Content-Type': encodedForm.headers.get('Content-Type'),
      'Content-Length': body.length,
    },
  });
  scope.defer(() => request.destroy());
  const outcome = once(request, 'response').then(
    ([response]) => response.statusCode,
    (error) => error.code,
  );
  await promisify(request.write).call(request, body.subarray(0, FILE_BYTES / 2));

  return {
    disconnect: () => request.destroy(),
    /** Resolves with the response's status, or with the code of the network error. */
    finish() {
      request.end(body.subarray(FILE_BYTES / 2));
      return outcome;
    },
  };
}
