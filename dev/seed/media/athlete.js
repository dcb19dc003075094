import { fillEllipse, interpolatePoint, offsetPoint, strokeLine } from './shapes.js';

const JERSEY_COLOR = '#FFCC00';
const TRIM_COLOR = '#17191F';
const SKIN_COLOR = '#C98D62';

/** Returns the joint positions at `timeSec`, eased between the two surrounding keyframes. */
export function interpolatePose(keyframes, timeSec) {
  const nextIndex = keyframes.findIndex((keyframe) => keyframe.timeSec > timeSec);
  if (nextIndex === -1) return keyframes.at(-1).pose;

  const previous = keyframes[nextIndex - 1];
  const next = keyframes[nextIndex];
  const fraction = (timeSec - previous.timeSec) / (next.timeSec - previous.timeSec);
  const easedFraction = (1 - Math.cos(fraction * Math.PI)) / 2;
  return Object.fromEntries(
    Object.entries(previous.pose).map(([joint, point]) => [
      joint,
      interpolatePoint(point, next.pose[joint], easedFraction),
    ]),
  );
}

function drawLeg(context, color, hip, knee, foot) {
  strokeLine(context, TRIM_COLOR, 22, knee, foot);
  strokeLine(context, TRIM_COLOR, 17, offsetPoint(foot, -3, 5), offsetPoint(foot, 24, 7));
  strokeLine(context, color, 36, hip, knee, interpolatePoint(knee, foot, 0.3));
}

function drawArm(context, shoulder, elbow, hand) {
  strokeLine(context, SKIN_COLOR, 17, elbow, hand);
  strokeLine(context, TRIM_COLOR, 22, shoulder, elbow);
  fillEllipse(context, SKIN_COLOR, hand, 11);
}

function drawHead(context, [x, y]) {
  strokeLine(context, SKIN_COLOR, 18, [x, y], [x - 4, y + 28]);
  fillEllipse(context, SKIN_COLOR, [x, y], 25, 27);
  fillEllipse(context, TRIM_COLOR, [x + 14, y + 4], 2.5);
  context.beginPath();
  context.arc(x, y - 4, 28, Math.PI, 0);
  context.fill();
  strokeLine(context, TRIM_COLOR, 7, [x, y - 7], [x + 42, y - 5]);
}

export function drawAthlete(context, { pose, jerseyNumber }) {
  const { hip, chest } = pose;
  fillEllipse(context, '#00000030', [hip[0], 538], 115, 13);
  drawArm(context, offsetPoint(chest, -12, -6), pose.backElbow, pose.backHand);
  drawLeg(context, '#D5D9E0', hip, pose.backKnee, pose.backFoot);
  drawLeg(context, '#F7F8FA', hip, pose.frontKnee, pose.frontFoot);
  fillEllipse(context, '#F7F8FA', hip, 30);
  strokeLine(context, JERSEY_COLOR, 62, interpolatePoint(hip, chest, 0.25), chest);
  drawHead(context, offsetPoint(chest, 8, -60));

  Object.assign(context, { fillStyle: TRIM_COLOR, font: '34px Outfit', textAlign: 'center' });
  context.fillText(String(jerseyNumber), ...interpolatePoint(hip, chest, 0.2));
  drawArm(context, offsetPoint(chest, 14, -6), pose.frontElbow, pose.frontHand);
}
