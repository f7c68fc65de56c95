import {
  FULL_VIEWPORT,
  MAX_ZOOM,
  panViewport,
  projectPoint,
  zoomViewport,
} from './viewport';

const SIZE = {width: 300, height: 400};
const CENTER = {x: 150, y: 200};

describe('viewport', () => {
  it('keeps the point under the fingers in place while zooming', () => {
    const focus = {x: 60, y: 310};

    const projected = projectPoint(
      zoomViewport(FULL_VIEWPORT, 2.5, focus, SIZE),
      focus,
      SIZE,
    );

    expect(projected).toEqual({x: expect.closeTo(60), y: expect.closeTo(310)});
  });

  it('limits the zoom', () => {
    expect(zoomViewport(FULL_VIEWPORT, 100, CENTER, SIZE).zoom).toBe(MAX_ZOOM);
  });

  it('returns to the whole map when zoomed out from a corner', () => {
    const zoomed = zoomViewport(FULL_VIEWPORT, 4, {x: 300, y: 400}, SIZE);

    expect(zoomViewport(zoomed, 0.1, CENTER, SIZE)).toEqual(FULL_VIEWPORT);
  });

  it('moves the map by the dragged distance', () => {
    const zoomed = zoomViewport(FULL_VIEWPORT, 2, CENTER, SIZE);

    const projected = projectPoint(
      panViewport(zoomed, {x: 30, y: -20}, SIZE),
      CENTER,
      SIZE,
    );

    expect(projected).toEqual({x: expect.closeTo(180), y: expect.closeTo(180)});
  });

  it('stops panning at the edge of the map', () => {
    const zoomed = zoomViewport(FULL_VIEWPORT, 2, CENTER, SIZE);

    expect(panViewport(zoomed, {x: 999, y: -999}, SIZE)).toEqual({
      zoom: 2,
      left: 0,
      top: 0.5,
    });
  });
});
