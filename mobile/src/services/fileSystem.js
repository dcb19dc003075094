import BlobUtil from 'react-native-blob-util';

/** Pickers return percent-encoded `file://` URIs, and blob-util takes plain paths. */
export function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function convertPathToUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Replaces the characters that would end a path segment or a quoted multipart header value. */
export function sanitizeFileName(fileName) {
  return fileName.replace(/["/\\\r\n]/g, '_');
}

/** Deletes a file or a directory tree. A missing `path` is not an error. */
export async function deletePath(path) {
  try {
    await BlobUtil.fs.unlink(path);
  } catch (error) {
    // Android rejects a missing path with the same error code as any other failure.
    if (await BlobUtil.fs.exists(path)) throw error;
  }
}

/** An existing directory at `path` is not an error. */
export async function createDirectory(path) {
  try {
    await BlobUtil.fs.mkdir(path);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  }
}
