import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createCanvas } from '../../harness/canvas.js';
import { runProcess } from '../../harness/processes.js';
import { createTemporaryDirectory } from '../../harness/temporaryDirectory.js';
import { SCENE_HEIGHT, SCENE_WIDTH } from './shapes.js';

const FRAME_RATE = 20;
const VIDEO_DURATION_SEC = 4;
const PHOTO_SCALE = 1.2;
const VIDEO_SCALE = 0.8;

function renderJpeg(drawScene, scale) {
  const canvas = createCanvas(SCENE_WIDTH * scale, SCENE_HEIGHT * scale);
  const context = canvas.getContext('2d');
  context.scale(scale, scale);
  drawScene(context);
  return canvas.encode('jpeg', 92);
}

export function renderPhoto(drawScene) {
  return renderJpeg(drawScene, PHOTO_SCALE);
}

/** Calls `drawFrame(context, timeSec)` for each frame, and resolves with an H.264 MP4 file's bytes. */
export async function renderVideo(scope, drawFrame) {
  const directory = await createTemporaryDirectory(scope);
  for (let frameIndex = 0; frameIndex < FRAME_RATE * VIDEO_DURATION_SEC; frameIndex += 1) {
    const frame = await renderJpeg(
      (context) => drawFrame(context, frameIndex / FRAME_RATE),
      VIDEO_SCALE,
    );
    await writeFile(path.join(directory, `${frameIndex}.jpg`), frame);
  }

  const inputArgs = ['-framerate', String(FRAME_RATE), '-i', '%d.jpg'];
  const outputArgs = [
    '-c:v',
    'libx264',
    '-preset',
    'ultrafast',
    '-pix_fmt',
    'yuv420p',
    'video.mp4',
  ];
  await runProcess(scope, {
    command: 'ffmpeg',
    args: [...inputArgs, ...outputArgs],
    cwd: directory,
  });
  return readFile(path.join(directory, 'video.mp4'));
}
