import BlobUtil from 'react-native-blob-util';

import { convertUriToPath, sanitizeFileName } from './fileSystem';
import { createFileMissingError, createTextParts, parseJsonBody } from './uploadFormat';

// Includes the time that the server takes to process a video before it responds.
const IDLE_TIMEOUT_MS = 120_000;

async function createFilePart({ uri, name, mimeType }) {
  const path = convertUriToPath(uri);
  // Android would upload a missing file as an empty part.
  if (!(await BlobUtil.fs.exists(path))) throw createFileMissingError(uri);
  return {
    name: 'file',
    filename: sanitizeFileName(name),
    type: mimeType,
    data: BlobUtil.wrap(path),
  };
}

async function uploadFile({ url, headers, fields, file, onProgress, signal }) {
  const parts = [...createTextParts(fields), await createFilePart(file)];
  if (signal?.aborted) throw new Error(`upload to ${url} was aborted`);

  const task = BlobUtil.config({ timeout: IDLE_TIMEOUT_MS }).fetch(
    'POST',
    url,
    { ...headers, 'Content-Type': 'multipart/form-data' },
    parts,
  );
  task.uploadProgress((sentBytes, totalBytes) => {
    if (totalBytes > 0) onProgress?.(Math.min(sentBytes / totalBytes, 1));
  });

  const cancelTask = () => task.cancel();
  signal?.addEventListener('abort', cancelTask);
  const response = await task.finally(() => signal?.removeEventListener('abort', cancelTask));

  const { status } = response.info();
  // Android delivers the status in a separate event, which can arrive after the body.
  if (!status) throw new Error(`upload to ${url} completed without an HTTP status`);
  return { status, body: parseJsonBody(response.text()) };
}

/** @type {import('./types').Uploader} */
export const uploader = { uploadFile };
