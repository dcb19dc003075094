import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createFileMissingError } from '../../src/services/uploadFormat';

const STORE_URI_PREFIX = 'memory://store/';

/** Holds saved files in memory. A source is a `file://` URI or a `createSourceFile` result. */
export function createFakeFileStore() {
  const blobsByUri = new Map();
  const getUri = (path) => `${STORE_URI_PREFIX}${path}`;

  async function readFile(uri) {
    if (blobsByUri.has(uri)) return blobsByUri.get(uri);
    if (uri.startsWith('file://') && existsSync(fileURLToPath(uri))) {
      return new Blob([readFileSync(fileURLToPath(uri))]);
    }
    throw createFileMissingError(uri);
  }

  return {
    async saveFile(sourceUri, fileName) {
      const path = `uploads/${fileName}`;
      blobsByUri.set(getUri(path), await readFile(sourceUri));
      return path;
    },
    getUri,
    async deleteFile(path) {
      blobsByUri.delete(getUri(path));
    },
    readFile,
    /** Returns a URI for a picker result. `content` is a string or a Buffer. */
    createSourceFile(content) {
      const uri = `memory://source/${randomUUID()}`;
      blobsByUri.set(uri, new Blob([content]));
      return uri;
    },
    listPaths() {
      return [...blobsByUri.keys()]
        .filter((uri) => uri.startsWith(STORE_URI_PREFIX))
        .map((uri) => uri.slice(STORE_URI_PREFIX.length));
    },
  };
}
