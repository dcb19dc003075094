import { fillEllipse, fillGradient, SCENE_HEIGHT, SCENE_WIDTH, strokeLine } from './shapes.js';

const FENCE_TOP = 335;
const HORIZON = 380;
const PALETTES = {
  day: {
    sky: ['#2C7FD6', '#7DBDF0', '#DDF0FA'],
    sun: [660, 90],
    cloud: '#FFFFFF',
    trees: '#3B7D56',
    fence: ['#1B5440', '#123D2F'],
    grass: ['#5DB04F', '#2C7A36'],
    dirt: '#CF9160',
  },
  sunset: {
    sky: ['#232A66', '#A8508A', '#FF9354', '#FFD98A'],
    sun: [610, 275],
    cloud: '#E98C95',
    trees: '#3A3354',
    fence: ['#1B3540', '#12262E'],
    grass: ['#4A8443', '#1C4E2E'],
    dirt: '#B36D48',
  },
};

function drawCloud(context, color, x, y) {
  strokeLine(context, color, 26, [x - 55, y], [x + 55, y]);
  fillEllipse(context, color, [x - 18, y - 16], 28);
  fillEllipse(context, color, [x + 22, y - 10], 21);
}

function drawLightTower(context, x) {
  strokeLine(context, '#2B3648', 6, [x, FENCE_TOP], [x, 140]);
  strokeLine(context, '#2B3648', 34, [x - 20, 132], [x + 20, 132]);
  for (const offsetX of [-21, -7, 7, 21]) {
    fillEllipse(context, '#FFF8D9', [x + offsetX, 125], 5);
    fillEllipse(context, '#FFF8D9', [x + offsetX, 139], 5);
  }
}

/** @param {'day' | 'sunset'} lighting */
export function drawBallpark(context, lighting) {
  const palette = PALETTES[lighting];
  fillGradient(context, palette.sky, 0, FENCE_TOP);
  fillEllipse(context, '#FFF3C433', palette.sun, 72);
  fillEllipse(context, '#FFF3C4', palette.sun, 44);
  drawCloud(context, palette.cloud, 190, 85);
  drawCloud(context, palette.cloud, 530, 165);

  for (let x = 0; x <= SCENE_WIDTH; x += 40) {
    fillEllipse(context, palette.trees, [x, FENCE_TOP], 34, 34 + 14 * Math.sin(x));
  }
  drawLightTower(context, 85);
  drawLightTower(context, 735);
  fillGradient(context, palette.fence, FENCE_TOP, HORIZON);
  strokeLine(context, '#FFCC00', 4, [0, FENCE_TOP], [SCENE_WIDTH, FENCE_TOP]);

  fillGradient(context, palette.grass, HORIZON, SCENE_HEIGHT);
  for (const y of [394, 428, 484, 570]) {
    strokeLine(context, '#FFFFFF12', (y - 360) / 4, [0, y], [SCENE_WIDTH, y]);
  }
}

export function drawBattersBox(context, lighting) {
  fillEllipse(context, PALETTES[lighting].dirt, [400, 535], 370, 88);
  strokeLine(context, '#FFFFFFC0', 4, [245, 495], [455, 495], [465, 560], [205, 560], [245, 495]);
}
