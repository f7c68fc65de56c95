import {clamp, type Circle, type Rect} from './geometry';

const PASS_COUNT = 24;
const MIN_GAP = 2;
/** Gives circles with the same centre a direction in which to separate. */
const TIE_BREAK_OFFSET = 0.01;

/** Pushes overlapping circles apart inside `bounds`. Of two circles, the smaller moves more. */
export function separateCircles<Item extends Circle>(
  circles: Item[],
  bounds: Rect,
): Item[] {
  const moved = circles.map((circle, index) => ({
    ...circle,
    x: circle.x + Math.cos(index) * index * TIE_BREAK_OFFSET,
    y: circle.y + Math.sin(index) * index * TIE_BREAK_OFFSET,
  }));
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    moved.forEach((circle, index) => {
      for (let otherIndex = 0; otherIndex < index; otherIndex++) {
        pushApart(circle, moved[otherIndex] as Circle);
      }
    });
    moved.forEach(circle => keepInside(circle, bounds));
  }
  return moved;
}

function pushApart(first: Circle, second: Circle): void {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  const minDistance = first.radius + second.radius + MIN_GAP;
  const squaredDistance = deltaX * deltaX + deltaY * deltaY;
  if (squaredDistance >= minDistance * minDistance || squaredDistance === 0) {
    return;
  }
  const overlapRatio = minDistance / Math.sqrt(squaredDistance) - 1;
  const firstShare =
    second.radius ** 2 / (first.radius ** 2 + second.radius ** 2);
  first.x += deltaX * overlapRatio * firstShare;
  first.y += deltaY * overlapRatio * firstShare;
  second.x -= deltaX * overlapRatio * (1 - firstShare);
  second.y -= deltaY * overlapRatio * (1 - firstShare);
}

function keepInside(circle: Circle, {x, y, width, height}: Rect): void {
  circle.x = clamp(circle.x, x + circle.radius, x + width - circle.radius);
  circle.y = clamp(circle.y, y + circle.radius, y + height - circle.radius);
}
