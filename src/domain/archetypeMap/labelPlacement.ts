import {
  doesRectOverlapCircle,
  doRectsOverlap,
  getNearestPoint,
  isRectInside,
  type Circle,
  type Point,
  type Rect,
  type Size,
} from './geometry';

export const LABEL_FONT_SIZE = 11;
export const LABEL_HEIGHT = 15;

const LABEL_PADDING = 6;
/** Distances from the bubble's edge, tried in order. */
const LABEL_GAPS = [2, 12, 24, 38];
/** Below, above, right, left, then the diagonals and the angles between them. */
const DIRECTIONS: Point[] = [
  90, 270, 0, 180, 45, 135, 315, 225, 20, 160, 340, 200,
].map(degrees => ({
  x: Math.cos((degrees * Math.PI) / 180),
  y: Math.sin((degrees * Math.PI) / 180),
}));
const LEADER_SAMPLE_FRACTIONS = [0.25, 0.5, 0.75];

export interface NamedCircle extends Circle {
  name: string;
}

export interface MapLabel extends Rect {
  name: string;
  /** From the bubble's centre to the label. */
  leader: [Point, Point];
}

/**
 * Gives each bubble, in order, the closest free position for its name. A label never overlaps
 * another label, a bubble or the edge of `bounds`; a bubble without such a position has no label.
 */
export function placeLabels(bubbles: NamedCircle[], bounds: Size): MapLabel[] {
  const labels: MapLabel[] = [];
  for (const bubble of bubbles) {
    const label = findFreeLabel(bubble, bubbles, labels, bounds);
    if (label) {
      labels.push(label);
    }
  }
  return labels;
}

function findFreeLabel(
  bubble: NamedCircle,
  bubbles: Circle[],
  labels: MapLabel[],
  bounds: Size,
): MapLabel | null {
  const width = estimateLabelWidth(bubble.name);
  for (const gap of LABEL_GAPS) {
    for (const direction of DIRECTIONS) {
      const rect = getLabelRect(bubble, width, gap, direction);
      if (
        !isRectInside(rect, bounds) ||
        bubbles.some(other => doesRectOverlapCircle(rect, other))
      ) {
        continue;
      }
      const label: MapLabel = {
        ...rect,
        name: bubble.name,
        leader: [bubble, getNearestPoint(rect, bubble)],
      };
      if (!labels.some(other => doLabelsCollide(label, other))) {
        return label;
      }
    }
  }
  return null;
}

function getLabelRect(
  bubble: Circle,
  width: number,
  gap: number,
  direction: Point,
): Rect {
  const distance = bubble.radius + gap;
  return {
    x:
      bubble.x +
      direction.x * distance +
      ((getSide(direction.x) - 1) * width) / 2,
    y:
      bubble.y +
      direction.y * distance +
      ((getSide(direction.y) - 1) * LABEL_HEIGHT) / 2,
    width,
    height: LABEL_HEIGHT,
  };
}

/** -1, 0 or 1; a component near zero centres the label on that axis. */
function getSide(component: number): number {
  return Math.abs(component) < 0.5 ? 0 : Math.sign(component);
}

function doLabelsCollide(first: MapLabel, second: MapLabel): boolean {
  return (
    doRectsOverlap(first, second) ||
    doesLeaderCross(first, second) ||
    doesLeaderCross(second, first)
  );
}

function doesLeaderCross(
  {leader: [start, end]}: MapLabel,
  rect: Rect,
): boolean {
  return LEADER_SAMPLE_FRACTIONS.some(fraction =>
    doesRectOverlapCircle(rect, {
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
      radius: 1,
    }),
  );
}

/** An upper estimate from Nunito ExtraBold's advance widths, by class of character. */
function estimateLabelWidth(text: string): number {
  const widthInEm = Array.from(text).reduce(
    (sum, character) => sum + getCharacterWidth(character),
    0,
  );
  return Math.ceil(widthInEm * LABEL_FONT_SIZE) + LABEL_PADDING;
}

function getCharacterWidth(character: string): number {
  if (/[mwMW]/.test(character)) {
    return 1;
  }
  if (/[ .iljI]/.test(character)) {
    return 0.3;
  }
  if (/[frt-]/.test(character)) {
    return 0.43;
  }
  return /[A-Z]/.test(character) ? 0.72 : 0.59;
}
