import {useState} from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type {Point, Size} from '~/domain/archetypeMap/geometry';
import {
  FULL_VIEWPORT,
  panViewport,
  zoomViewport,
  type Viewport,
} from '~/domain/archetypeMap/viewport';

interface MapGestures {
  viewport: Viewport;
  gesture: ReturnType<typeof useCompetingGestures>;
  zoomAt(factor: number, focus: Point): void;
}

/** The viewport is React state because labels are placed again for every zoom and position. */
export function useMapGestures(
  size: Size,
  onTap: (point: Point) => void,
): MapGestures {
  const [viewport, setViewport] = useState(FULL_VIEWPORT);
  const zoomAt = (factor: number, focus: Point): void =>
    setViewport(current => zoomViewport(current, factor, focus, size));
  const panBy = (offset: Point): void =>
    setViewport(current => panViewport(current, offset, size));

  const pinch = usePinchGesture({
    testID: 'mapPinch',
    disableReanimated: true,
    onUpdate: event =>
      zoomAt(event.scaleChange, {x: event.focalX, y: event.focalY}),
  });
  const pan = usePanGesture({
    disableReanimated: true,
    averageTouches: true,
    // Unzoomed, a drag scrolls the screen.
    enabled: viewport.zoom > 1,
    onUpdate: event => panBy({x: event.changeX, y: event.changeY}),
  });
  const tap = useTapGesture({
    testID: 'mapTap',
    disableReanimated: true,
    maxDistance: 10,
    onActivate: event => onTap({x: event.x, y: event.y}),
  });

  return {
    viewport,
    gesture: useCompetingGestures(useSimultaneousGestures(pinch, pan), tap),
    zoomAt,
  };
}
