import {scaleLinear, scaleSqrt, type ScaleLinear} from 'd3-scale';
import type {ArchetypeStat} from '~/api/schema';
import {
  doesRectOverlapCircle,
  getDistance,
  type Point,
  type Size,
} from './geometry';
import {placeLabels, type MapLabel, type NamedCircle} from './labelPlacement';
import {separateCircles} from './separateCircles';
import {projectPoint, type Viewport} from './viewport';

const MIN_RADIUS = 5;
/** The most played archetype's radius, as a fraction of the map's shorter side. */
const MAX_RADIUS_FRACTION = 0.075;
/** The margins keep the outermost bubbles and their labels inside the map. */
const HORIZONTAL_MARGIN = 34;
const VERTICAL_MARGIN_FRACTION = 0.13;
/** Bubbles grow more slowly than the distances between them, so zooming separates them. */
const RADIUS_ZOOM_EXPONENT = 0.4;
const MIN_TOUCH_RADIUS = 22;
const TICK_COUNT = 5;

export interface MapBubble extends NamedCircle {
  stat: ArchetypeStat;
}

export interface AxisTick {
  value: number;
  position: number;
}

export interface MapLayout {
  /** Those in view, largest first, which is the drawing order. */
  bubbles: MapBubble[];
  labels: MapLabel[];
  elixirTicks: AxisTick[];
  threeCrownTicks: AxisTick[];
}

/** Archetypes in `priorityNames` get their labels first, then the others by usage. */
export function computeMapLayout(
  stats: ArchetypeStat[],
  size: Size,
  viewport: Viewport,
  priorityNames: string[] = [],
): MapLayout {
  const verticalMargin = size.height * VERTICAL_MARGIN_FRACTION;
  const start = projectPoint(
    viewport,
    {x: HORIZONTAL_MARGIN, y: size.height - verticalMargin},
    size,
  );
  const end = projectPoint(
    viewport,
    {x: size.width - HORIZONTAL_MARGIN, y: verticalMargin},
    size,
  );
  const xScale = scaleLinear(
    getDomain(
      stats.map(stat => stat.avgElixir),
      0.5,
    ),
    [start.x, end.x],
  );
  const yScale = scaleLinear(
    getDomain(
      stats.map(stat => stat.threeCrownRate),
      0.05,
    ),
    [start.y, end.y],
  );
  const radiusScale = scaleSqrt(
    [0, Math.max(...stats.map(stat => stat.usage))],
    [0, Math.min(size.width, size.height) * MAX_RADIUS_FRACTION],
  );

  const exactBubbles = stats.map(stat => ({
    stat,
    name: stat.archetype,
    x: xScale(stat.avgElixir),
    y: yScale(stat.threeCrownRate),
    radius:
      Math.max(radiusScale(stat.usage), MIN_RADIUS) *
      viewport.zoom ** RADIUS_ZOOM_EXPONENT,
  }));
  const mapBounds = {
    ...projectPoint(viewport, {x: 0, y: 0}, size),
    width: size.width * viewport.zoom,
    height: size.height * viewport.zoom,
  };
  const bubbles = separateCircles(exactBubbles, mapBounds)
    .filter(bubble => doesRectOverlapCircle({x: 0, y: 0, ...size}, bubble))
    .sort((first, second) => second.radius - first.radius);
  const labelOrder = [
    ...bubbles.filter(bubble => priorityNames.includes(bubble.name)),
    ...bubbles.filter(bubble => !priorityNames.includes(bubble.name)),
  ];

  return {
    bubbles,
    labels: placeLabels(labelOrder, size),
    elixirTicks: listVisibleTicks(xScale, size.width, 0.1),
    threeCrownTicks: listVisibleTicks(yScale, size.height, 0.01),
  };
}

/** The bubble under `point`, else the label under it, else the nearest bubble in reach. */
export function findArchetypeAt(
  {bubbles, labels}: MapLayout,
  point: Point,
): string | null {
  const touchedBubble = bubbles.find(
    bubble => getDistance(bubble, point) <= bubble.radius,
  );
  const touchedLabel = labels.find(label =>
    doesRectOverlapCircle(label, {...point, radius: 2}),
  );
  const [nearestBubble] = bubbles
    .filter(bubble => getDistance(bubble, point) <= MIN_TOUCH_RADIUS)
    .sort(
      (first, second) => getDistance(first, point) - getDistance(second, point),
    );
  return (touchedBubble ?? touchedLabel ?? nearestBubble)?.name ?? null;
}

function getDomain(values: number[], minSpan: number): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max(minSpan - (max - min), 0) / 2;
  return [min - padding, max + padding];
}

/** Omits ticks between multiples of `precision`, whose labels would repeat. */
function listVisibleTicks(
  scale: ScaleLinear<number, number>,
  length: number,
  precision: number,
): AxisTick[] {
  return scaleLinear([scale.invert(0), scale.invert(length)], [0, length])
    .ticks(TICK_COUNT)
    .filter(
      value =>
        value >= 0 &&
        Math.abs(value / precision - Math.round(value / precision)) < 1e-6,
    )
    .map(value => ({value, position: scale(value)}));
}
