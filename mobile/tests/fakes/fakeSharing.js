import axios from 'axios';

/**
 * Records each share in `shares` and passes it to `onShare`: `{ title, message }` for text, and
 * `{ fileName, mimeType, content }` for a download, where `content` is a Blob.
 */
export function createFakeSharing({ httpAdapter, onShare }) {
  const shares = [];

  function recordShare(share) {
    shares.push(share);
    onShare?.(share);
  }

  return {
    shares,
    async shareText({ title, message }) {
      recordShare({ title, message });
    },
    async shareDownload({ url, headers, fileName, mimeType }) {
      const { status, data } = await axios.get(url, {
        adapter: httpAdapter,
        headers,
        responseType: 'arraybuffer',
        validateStatus: null,
      });
      if (status === 200) {
        recordShare({ fileName, mimeType, content: new Blob([data], { type: mimeType }) });
      }
      return { status };
    },
  };
}
