import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { runProcess } from './processes.js';
import { createTemporaryDirectory } from './temporaryDirectory.js';

async function renderTestPattern(scope, { source, outputArgs, fileName }) {
  const filePath = path.join(await createTemporaryDirectory(scope), fileName);
  const args = ['-f', 'lavfi', '-i', source, ...outputArgs, filePath];
  await runProcess(scope, { command: 'ffmpeg', args });
  return readFile(filePath);
}

/** Resolves with the bytes of a small JPEG. */
export function createSamplePhoto(scope) {
  return renderTestPattern(scope, {
    source: 'testsrc=size=64x48',
    outputArgs: ['-frames:v', '1'],
    fileName: 'photo.jpg',
  });
}

/** Resolves with the bytes of a one-second MP4. It is noise, so its length grows with `size`. */
export function createSampleVideo(scope, { size = '8x8' } = {}) {
  return renderTestPattern(scope, {
    source: `testsrc=size=${size}:duration=1,noise=alls=100:allf=t`,
    outputArgs: ['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p'],
    fileName: 'video.mp4',
  });
}
