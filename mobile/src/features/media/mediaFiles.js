import { useMemo } from 'react';

import { useApi } from '../../api/ApiContext';
import { useServices } from '../../services/ServicesContext';
import { MEDIA_LIMITS } from '../../utils/limits';

/** Returns the code of the error that the server would answer for a picked file, if any. */
export function findMediaProblem({ kind, byteSize, durationSec }) {
  if (byteSize === 0) return 'media_empty';
  if (kind === 'photo') return byteSize > MEDIA_LIMITS.photoBytes ? 'photo_too_large' : undefined;
  if (durationSec > MEDIA_LIMITS.videoDurationSec) return 'video_too_long';
  return byteSize > MEDIA_LIMITS.videoBytes ? 'video_too_large' : undefined;
}

/** Copies picked files, which are temporary, to where they outlive a restart: all or none. */
export async function storeMediaFiles({ fileStore, generateId }, files) {
  const storedFiles = [];
  try {
    for (const { uri, kind, mimeType } of files) {
      const id = generateId();
      // iOS plays a local video only if its name has a video extension.
      const path = await fileStore.saveFile(uri, `${id}.${kind === 'video' ? 'mp4' : 'jpg'}`);
      storedFiles.push({ id, kind, mimeType, path });
    }
    return storedFiles;
  } catch (cause) {
    await Promise.allSettled(storedFiles.map(({ path }) => fileStore.deleteFile(path)));
    throw Object.assign(new Error('cannot copy a picked file', { cause }), {
      code: 'file_copy_failed',
    });
  }
}

/** Returns where an item is: on the server (`url`), in the file store (`path`) or just picked (`uri`). */
export function useMediaSources(item) {
  const api = useApi();
  const { fileStore } = useServices();
  const { kind, url, thumbnailUrl, path, uri } = item;

  return useMemo(() => {
    if (url)
      return {
        source: api.buildMediaSource(url),
        thumbnailSource: api.buildMediaSource(thumbnailUrl),
      };
    const source = { uri: uri ?? fileStore.getUri(path) };
    return { source, thumbnailSource: kind === 'photo' ? source : null };
  }, [api, fileStore, kind, path, thumbnailUrl, uri, url]);
}
