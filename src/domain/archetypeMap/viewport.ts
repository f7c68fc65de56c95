import {clamp, type Point, type Size} from './geometry';

export const MAX_ZOOM = 6;

/** `left` and `top` locate the visible part as fractions of the whole map. */
export interface Viewport {
  zoom: number;
  left: number;
  top: number;
}

export const FULL_VIEWPORT: Viewport = {zoom: 1, left: 0, top: 0};

/** Multiplies the zoom by `factor` and keeps the map point under `focus` where it is. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focus: Point,
  size: Size,
): Viewport {
  const zoom = clamp(viewport.zoom * factor, 1, MAX_ZOOM);
  const spanChange = 1 / viewport.zoom - 1 / zoom;
  return clampViewport({
    zoom,
    left: viewport.left + (focus.x / size.width) * spanChange,
    top: viewport.top + (focus.y / size.height) * spanChange,
  });
}

/** Moves the map by `offset` pixels, up to its edges. */
export function panViewport(
  {zoom, left, top}: Viewport,
  offset: Point,
  size: Size,
): Viewport {
  return clampViewport({
    zoom,
    left: left - offset.x / size.width / zoom,
    top: top - offset.y / size.height / zoom,
  });
}

/** Converts a position on the unzoomed map to a position on the screen. */
export function projectPoint(
  {zoom, left, top}: Viewport,
  point: Point,
  size: Size,
): Point {
  return {
    x: (point.x - left * size.width) * zoom,
    y: (point.y - top * size.height) * zoom,
  };
}

function clampViewport({zoom, left, top}: Viewport): Viewport {
  const maxOffset = 1 - 1 / zoom;
  return {zoom, left: clamp(left, 0, maxOffset), top: clamp(top, 0, maxOffset)};
}
