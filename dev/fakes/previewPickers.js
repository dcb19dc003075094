const PHOTO_TYPES = 'image/jpeg,image/png,image/webp';
const VIDEO_TYPES = 'video/mp4,video/quicktime';
const TYPES_BY_KIND = {
  any: `${PHOTO_TYPES},${VIDEO_TYPES}`,
  photo: PHOTO_TYPES,
  video: VIDEO_TYPES,
};

/** Resolves with the selected files, or with an empty array when the dialog is cancelled. */
function openFileDialog({ accept, multiple }) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  document.body.append(input);

  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

/** Resolves with 0 for a video that the browser cannot decode, which the server then validates. */
function readVideoDuration(uri) {
  return new Promise((resolve) => {
    const video = document.createElement('video');
    video.addEventListener('loadedmetadata', () => resolve(video.duration));
    video.addEventListener('error', () => resolve(0));
    video.preload = 'metadata';
    video.src = uri;
  });
}

export function createPreviewMediaPicker({ createSourceFile }) {
  let isPermissionDenied = false;

  async function createMediaFile(file) {
    const uri = createSourceFile(file);
    const isVideo = file.type.startsWith('video/');
    return {
      uri,
      kind: isVideo ? 'video' : 'photo',
      mimeType: file.type,
      byteSize: file.size,
      durationSec: isVideo ? await readVideoDuration(uri) : null,
    };
  }

  async function pickFromLibrary({ kind, limit }) {
    if (isPermissionDenied) return { status: 'denied' };
    const files = await openFileDialog({ accept: TYPES_BY_KIND[kind], multiple: limit > 1 });
    if (files.length === 0) return { status: 'cancelled' };
    return {
      status: 'picked',
      files: await Promise.all(files.slice(0, limit).map(createMediaFile)),
    };
  }

  return {
    pickFromLibrary,
    capture: ({ kind }) => pickFromLibrary({ kind, limit: 1 }),
    setPermissionDenied(isDenied) {
      isPermissionDenied = isDenied;
    },
  };
}

export function createPreviewDocumentPicker({ createSourceFile }) {
  return {
    async pickCsv() {
      const [file] = await openFileDialog({ accept: '.csv,.tsv,.txt', multiple: false });
      if (!file) return { status: 'cancelled' };
      return {
        status: 'picked',
        file: {
          uri: createSourceFile(file),
          name: file.name,
          mimeType: file.type || 'text/csv',
          byteSize: file.size,
        },
      };
    },
  };
}
