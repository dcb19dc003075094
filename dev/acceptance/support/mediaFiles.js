import { execFileSync } from 'node:child_process';

export const VIDEO_DURATION_SEC = 3;

const MIME_TYPES = { photo: 'image/jpeg', video: 'video/mp4' };
const OUTPUT_OPTIONS = {
  photo: '-frames:v 1 -f mjpeg',
  video: '-c:v libx264 -pix_fmt yuv420p -movflags frag_keyframe+empty_moov -f mp4',
};

export function renderMedia(kind) {
  const input = `-f lavfi -i testsrc=size=64x64:duration=${VIDEO_DURATION_SEC}`;
  return execFileSync('ffmpeg', `-v error ${input} ${OUTPUT_OPTIONS[kind]} -`.split(' '));
}

/** Sets the file that the device's camera or library returns next. */
export function setPickedMedia(services, { kind, content = renderMedia(kind), ...fields }) {
  const file = {
    uri: services.fileStore.createSourceFile(content),
    kind,
    mimeType: MIME_TYPES[kind],
    byteSize: content.length,
    durationSec: kind === 'video' ? VIDEO_DURATION_SEC : null,
    ...fields,
  };
  services.mediaPicker.setNextResult({ status: 'picked', files: [file] });
}
