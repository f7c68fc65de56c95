import {
  doesRectOverlapCircle,
  doRectsOverlap,
  getDistance,
  isRectInside,
  type Circle,
  type Point,
  type Rect,
  type Size,
} from './geometry';
import {listLabelShapes} from './labelShapes';

/** Distances from the bubble's edge, tried in order. */
const LABEL_GAPS = [3, 12, 24, 40, 58];
/** Below, above, right, left, then the angles between them. */
const DIRECTIONS: Point[] = [
  90, 270, 0, 180, 45, 135, 315, 225, 70, 110, 290, 250, 20, 160, 340, 200,
].map(degrees => ({
  x: Math.cos((degrees * Math.PI) / 180),
  y: Math.sin((degrees * Math.PI) / 180),
}));
const LEADER_SAMPLE_SPACING = 6;

export interface NamedCircle extends Circle {
  name: string;
}

export interface MapLabel extends Rect {
  name: string;
  lines: string[];
  /** A line from the bubble's edge to the label. */
  leader: [Point, Point];
}

/**
 * Gives each bubble, in order, the closest free position for its name. A label never overlaps
 * another label, a bubble or the edge of `bounds`; a bubble without such a position has no label.
 */
export function placeLabels(bubbles: NamedCircle[], bounds: Size): MapLabel[] {
  const labels: MapLabel[] = [];
  // The bubbles, and points along the leaders drawn so far.
  const obstacles: Circle[] = [...bubbles];
  for (const bubble of bubbles) {
    const label = findFreeLabel(bubble, obstacles, labels, bounds);
    if (label) {
      labels.push(label);
      obstacles.push(...sampleLeader(label.leader));
    }
  }
  return labels;
}

function findFreeLabel(
  bubble: NamedCircle,
  obstacles: Circle[],
  labels: Rect[],
  bounds: Size,
): MapLabel | null {
  const shapes = listLabelShapes(bubble.name);
  const isFree = (rect: Rect): boolean =>
    isRectInside(rect, bounds) &&
    !labels.some(label => doRectsOverlap(rect, label)) &&
    !obstacles.some(obstacle => doesRectOverlapCircle(rect, obstacle));
  const isLeaderFree = (leader: [Point, Point]): boolean =>
    sampleLeader(leader).every(({x, y}) => isFree({x, y, width: 0, height: 0}));

  for (const gap of LABEL_GAPS) {
    for (const direction of DIRECTIONS) {
      const anchor = getOuterPoint(bubble, direction, gap);
      const leader: [Point, Point] = [
        getOuterPoint(bubble, direction, 0),
        anchor,
      ];
      for (const {lines, width, height} of shapes) {
        const rect = {
          x: anchor.x + ((getSide(direction.x) - 1) * width) / 2,
          y: anchor.y + ((getSide(direction.y) - 1) * height) / 2,
          width,
          height,
        };
        if (isFree(rect) && isLeaderFree(leader)) {
          return {...rect, name: bubble.name, lines, leader};
        }
      }
    }
  }
  return null;
}

function getOuterPoint(
  {x, y, radius}: Circle,
  direction: Point,
  gap: number,
): Point {
  return {
    x: x + direction.x * (radius + gap),
    y: y + direction.y * (radius + gap),
  };
}

/** -1, 0 or 1; a component near zero centres the label on that axis. */
function getSide(component: number): number {
  return Math.abs(component) < 0.5 ? 0 : Math.sign(component);
}

/** Small circles between the ends of a leader. */
function sampleLeader([start, end]: [Point, Point]): Circle[] {
  const count = Math.floor(getDistance(start, end) / LEADER_SAMPLE_SPACING);
  return Array.from({length: count}, (_, index) => ({
    x: start.x + ((end.x - start.x) * (index + 0.5)) / count,
    y: start.y + ((end.y - start.y) * (index + 0.5)) / count,
    radius: 2,
  }));
}
