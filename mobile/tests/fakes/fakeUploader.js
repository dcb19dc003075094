import axios from 'axios';

import { createTextParts, parseJsonBody } from '../../src/services/uploadFormat';

/** `readFile(uri)` resolves with a Blob, or rejects with a `file_missing` error. */
export function createFakeUploader({ httpAdapter, readFile }) {
  return {
    async uploadFile({ url, headers, fields, file, onProgress, signal }) {
      const content = await readFile(file.uri);
      const form = new FormData();
      createTextParts(fields).forEach(({ name, data }) => form.append(name, data));
      form.append('file', new Blob([content], { type: file.mimeType }), file.name);

      const response = await axios.post(url, form, {
        adapter: httpAdapter,
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress }) => onProgress?.(progress),
      });
      return { status: response.status, body: parseJsonBody(response.data) };
    },
  };
}
