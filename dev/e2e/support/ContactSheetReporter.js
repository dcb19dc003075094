import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createCanvas, loadImage } from '../../harness/canvas.js';

const SCREENS_PER_SHEET = 8;
const COLUMN_COUNT = 4;
const GAP = 20;
const LABEL_HEIGHT = 30;

/** Each screen goes into the shortest column, so that a long page leaves little empty space. */
async function renderSheet(filePaths) {
  const images = await Promise.all(filePaths.map((filePath) => loadImage(filePath)));
  const columnWidth = Math.max(...images.map(({ width }) => width)) + GAP;
  const columnHeights = Array(Math.min(COLUMN_COUNT, images.length)).fill(GAP);
  const cells = images.map((image, index) => {
    const y = Math.min(...columnHeights);
    const columnIndex = columnHeights.indexOf(y);
    columnHeights[columnIndex] += LABEL_HEIGHT + image.height + GAP;
    return {
      image,
      label: path.parse(filePaths[index]).name,
      x: GAP + columnIndex * columnWidth,
      y,
    };
  });

  const canvas = createCanvas(GAP + columnHeights.length * columnWidth, Math.max(...columnHeights));
  const context = canvas.getContext('2d');
  context.fillStyle = '#6B7078';
  context.fillRect(0, 0, canvas.width, canvas.height);
  Object.assign(context, { fillStyle: '#FFFFFF', font: '19px Outfit', textBaseline: 'top' });
  for (const { image, label, x, y } of cells) {
    context.fillText(label, x, y, image.width);
    context.drawImage(image, x, y + LABEL_HEIGHT);
  }
  return canvas.encode('png');
}

/** Replaces the files `<pathPrefix><number>.png` with sheets of `filePaths`. */
async function writeSheets(pathPrefix, filePaths) {
  const directory = path.dirname(pathPrefix);
  for (const fileName of await readdir(directory)) {
    if (fileName.startsWith(path.basename(pathPrefix))) await rm(path.join(directory, fileName));
  }
  for (let index = 0; index < filePaths.length; index += SCREENS_PER_SHEET) {
    const sheetPath = `${pathPrefix}${index / SCREENS_PER_SHEET + 1}.png`;
    await writeFile(
      sheetPath,
      await renderSheet(filePaths.slice(index, index + SCREENS_PER_SHEET)),
    );
    console.log(`Contact sheet: ${path.relative(process.cwd(), sheetPath)}`);
  }
}

/** Combines the run's screenshots into contact sheets, for each scenario file and project. */
export default class ContactSheetReporter {
  onBegin(_config, suite) {
    this.suite = suite;
  }

  async onEnd() {
    const filePathsByPrefix = {};
    for (const test of this.suite.allTests()) {
      const screenshot = test.results.at(-1)?.attachments.find(({ name }) => name === 'scenario');
      if (!screenshot) continue;
      const pathPrefix = path.join(
        path.dirname(screenshot.path),
        `contact-sheet-${test.parent.project().name}-`,
      );
      filePathsByPrefix[pathPrefix] ??= [];
      filePathsByPrefix[pathPrefix].push(screenshot.path);
    }
    for (const [pathPrefix, filePaths] of Object.entries(filePathsByPrefix)) {
      await writeSheets(pathPrefix, filePaths);
    }
  }
}
