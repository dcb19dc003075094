import { drawAthlete, interpolatePose } from './athlete.js';
import { drawBallpark, drawBattersBox } from './ballpark.js';
import { fillEllipse, interpolatePoint, offsetPoint, SCENE_WIDTH, strokeLine } from './shapes.js';

export const LOAD_TIME_SEC = 1;
export const CONTACT_TIME_SEC = 2;
const RELEASE_TIME_SEC = 2;
const TEE_TOP = [540, 372];

const STANCE = {
  hip: [335, 385],
  chest: [342, 285],
  backKnee: [305, 455],
  backFoot: [280, 525],
  frontKnee: [378, 452],
  frontFoot: [390, 525],
};
const LOAD = {
  ...STANCE,
  hip: [320, 388],
  chest: [320, 287],
  frontKnee: [380, 425],
  frontFoot: [372, 495],
};
const STRIDE = {
  hip: [358, 395],
  chest: [352, 295],
  backKnee: [338, 470],
  backFoot: [280, 520],
  frontKnee: [402, 458],
  frontFoot: [435, 525],
};

const SWING_LOAD = {
  ...LOAD,
  backElbow: [258, 298],
  backHand: [268, 255],
  frontElbow: [305, 308],
  frontHand: [270, 268],
  batTip: [235, 115],
};
const SWING_KEYFRAMES = [
  {
    timeSec: 0,
    pose: {
      ...STANCE,
      backElbow: [282, 305],
      backHand: [290, 260],
      frontElbow: [330, 312],
      frontHand: [295, 272],
      batTip: [225, 135],
    },
  },
  { timeSec: LOAD_TIME_SEC, pose: SWING_LOAD },
  { timeSec: 1.75, pose: { ...SWING_LOAD, ...STRIDE, batTip: [290, 115] } },
  {
    timeSec: CONTACT_TIME_SEC,
    pose: {
      ...STRIDE,
      backElbow: [365, 340],
      backHand: [420, 345],
      frontElbow: [390, 318],
      frontHand: [410, 342],
      batTip: [550, 376],
    },
  },
  {
    timeSec: 2.4,
    pose: {
      ...STRIDE,
      backElbow: [400, 292],
      backHand: [425, 245],
      frontElbow: [418, 300],
      frontHand: [428, 256],
      batTip: [345, 125],
    },
  },
];

const THROW_READY = {
  ...STRIDE,
  backElbow: [285, 285],
  backHand: [272, 228],
  frontElbow: [415, 275],
  frontHand: [462, 252],
};
const THROW_RELEASE = {
  ...STRIDE,
  chest: [388, 298],
  backElbow: [425, 258],
  backHand: [462, 215],
  frontElbow: [392, 340],
  frontHand: [430, 338],
};
const THROW_KEYFRAMES = [
  { timeSec: 0, pose: THROW_READY },
  {
    timeSec: LOAD_TIME_SEC,
    pose: {
      ...LOAD,
      backElbow: [280, 320],
      backHand: [245, 300],
      frontElbow: [365, 315],
      frontHand: [395, 285],
    },
  },
  { timeSec: 1.75, pose: THROW_READY },
  { timeSec: RELEASE_TIME_SEC, pose: THROW_RELEASE },
  {
    timeSec: 2.5,
    pose: {
      ...THROW_RELEASE,
      hip: [385, 392],
      chest: [440, 312],
      backElbow: [470, 355],
      backHand: [455, 405],
      backKnee: [335, 445],
      backFoot: [268, 440],
    },
  },
];

/** The ball rests at `origin` while `flightTimeSec` is negative. */
function drawBallFlight(context, { origin, flightTimeSec }) {
  const getPosition = (timeSec) =>
    interpolatePoint(origin, offsetPoint(origin, 520, -210), Math.max(0, timeSec));
  strokeLine(
    context,
    '#FFFFFF55',
    10,
    getPosition(flightTimeSec - 0.2),
    getPosition(flightTimeSec),
  );
  fillEllipse(context, '#FFFFFF', getPosition(flightTimeSec), 10);
}

export function drawSwingScene(context, { timeSec, lighting, jerseyNumber }) {
  const pose = interpolatePose(SWING_KEYFRAMES, timeSec);
  const teeBase = offsetPoint(TEE_TOP, 0, 160);
  drawBallpark(context, lighting);
  drawBattersBox(context, lighting);
  fillEllipse(context, '#F7F8FA', teeBase, 44, 11);
  strokeLine(context, '#17191F', 9, offsetPoint(TEE_TOP, 0, 13), teeBase);
  drawAthlete(context, { pose, jerseyNumber });
  strokeLine(context, '#EBC48C', 9, pose.frontHand, pose.batTip);
  strokeLine(
    context,
    '#EBC48C',
    17,
    interpolatePoint(pose.frontHand, pose.batTip, 0.5),
    pose.batTip,
  );
  drawBallFlight(context, { origin: TEE_TOP, flightTimeSec: timeSec - CONTACT_TIME_SEC });
}

export function drawLongTossScene(context, { timeSec, lighting, jerseyNumber }) {
  const pose = interpolatePose(THROW_KEYFRAMES, timeSec);
  drawBallpark(context, lighting);
  drawAthlete(context, { pose, jerseyNumber });
  fillEllipse(context, '#7A4420', pose.frontHand, 21, 25);
  drawBallFlight(context, {
    origin: timeSec < RELEASE_TIME_SEC ? pose.backHand : THROW_RELEASE.backHand,
    flightTimeSec: timeSec - RELEASE_TIME_SEC,
  });
}

/** `side` is -1 for the left seam and 1 for the right. */
function drawSeam(context, center, side) {
  for (let angle = -0.8; angle <= 0.81; angle += 0.1) {
    const point = offsetPoint(center, side * (195 - 135 * Math.cos(angle)), 135 * Math.sin(angle));
    strokeLine(
      context,
      '#D2362F',
      3.5,
      offsetPoint(point, -9, -5),
      point,
      offsetPoint(point, 9, -5),
    );
  }
}

/** A close-up of a ball in the grass. */
export function drawBallScene(context, { lighting }) {
  const center = [400, 410];
  drawBallpark(context, lighting);
  fillEllipse(context, '#00000040', [380, 550], 165, 24);

  const leather = context.createRadialGradient(450, 350, 20, ...center, 160);
  leather.addColorStop(0, '#FFFFFF');
  leather.addColorStop(1, '#CFC8B8');
  fillEllipse(context, leather, center, 148);
  drawSeam(context, center, -1);
  drawSeam(context, center, 1);

  for (let x = 0; x <= SCENE_WIDTH; x += 7) {
    const color = x % 2 === 0 ? '#3E9440' : '#256B30';
    strokeLine(context, color, 5, [x, 605], [x + 14 * Math.sin(x), 550 + 20 * Math.cos(x * x)]);
  }
}
