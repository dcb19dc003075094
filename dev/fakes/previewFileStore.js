import { createFileMissingError } from '../../mobile/src/services/uploadFormat';

const CACHE_NAME = 'cagework-files';

function getCacheKey(path) {
  return `/?${new URLSearchParams({ path })}`;
}

/** Keeps files in Cache Storage and exposes them as object URLs. */
export function createPreviewFileStore() {
  const blobsByUri = new Map();
  const urisByPath = new Map();

  function createSourceFile(blob) {
    const uri = URL.createObjectURL(blob);
    blobsByUri.set(uri, blob);
    return uri;
  }

  function getUri(path) {
    return urisByPath.get(path) ?? `blob:${location.origin}/${path}`;
  }

  async function readFile(uri) {
    if (!blobsByUri.has(uri)) throw createFileMissingError(uri);
    return blobsByUri.get(uri);
  }

  async function saveFile(sourceUri, fileName) {
    const path = `uploads/${fileName}`;
    const blob = await readFile(sourceUri);
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCacheKey(path), new Response(blob));
    urisByPath.set(path, createSourceFile(blob));
    return path;
  }

  async function deleteFile(path) {
    const uri = getUri(path);
    URL.revokeObjectURL(uri);
    blobsByUri.delete(uri);
    urisByPath.delete(path);
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(path));
  }

  /** Object URLs expire with the page, so each page load creates them again. */
  async function restoreFiles() {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      const response = await cache.match(request);
      const path = new URL(request.url).searchParams.get('path');
      urisByPath.set(path, createSourceFile(await response.blob()));
    }
  }

  return { saveFile, getUri, deleteFile, readFile, createSourceFile, restoreFiles };
}
