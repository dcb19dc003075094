export function createFileMissingError(uri) {
  return Object.assign(new Error(`file does not exist: ${uri}`), { code: 'file_missing' });
}

/** Converts `fields` to multipart text parts, without null and undefined values. */
export function createTextParts(fields = {}) {
  return Object.entries(fields)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => ({ name, data: String(value) }));
}

/** Returns `null` when `text` is not JSON, such as an empty body or a proxy's error page. */
export function parseJsonBody(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
