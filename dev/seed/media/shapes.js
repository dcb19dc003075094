export const SCENE_WIDTH = 800;
export const SCENE_HEIGHT = 600;

export function fillEllipse(context, color, [x, y], radiusX, radiusY = radiusX) {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

export function strokeLine(context, color, width, ...points) {
  Object.assign(context, {
    strokeStyle: color,
    lineWidth: width,
    lineCap: 'round',
    lineJoin: 'round',
  });
  context.beginPath();
  context.moveTo(...points[0]);
  for (const point of points.slice(1)) context.lineTo(...point);
  context.stroke();
}

/** Fills the scene's width from `top` to `bottom` with a vertical gradient. */
export function fillGradient(context, colors, top, bottom) {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  context.fillStyle = gradient;
  context.fillRect(0, top, SCENE_WIDTH, bottom - top);
}

export function interpolatePoint([startX, startY], [endX, endY], fraction) {
  return [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction];
}

export function offsetPoint([x, y], offsetX, offsetY) {
  return [x + offsetX, y + offsetY];
}
