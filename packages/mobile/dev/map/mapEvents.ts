// Translates MapLibre events into the callbacks of `MapViewProps`.

import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import type { MapLine, MapViewport, MapViewProps } from '../../src/platform';
import { ZOOM_OFFSET } from './createMap';
import { LINE_LAYER } from './overlay';

const LONG_PRESS_MS = 500;
const LINE_HIT_SLOP = 10;

export function listenToMap(
  map: MapLibreMap,
  getProps: () => MapViewProps
): void {
  let longPressTimer: number | undefined;
  let isLongPress = false;

  map.on('mousedown', ({ lngLat: { lat, lng } }) => {
    isLongPress = false;
    longPressTimer = window.setTimeout(() => {
      const { onLongPress } = getProps();
      isLongPress = onLongPress !== undefined;
      onLongPress?.({ lat, lng });
    }, LONG_PRESS_MS);
  });
  for (const type of ['mouseup', 'dragstart', 'remove'] as const) {
    map.on(type, () => clearTimeout(longPressTimer));
  }

  map.on('click', event => {
    const target = event.originalEvent.target as Element;
    if (isLongPress || target.closest('[data-pressable-marker]')) {
      return;
    }
    const { lines = [], onPress } = getProps();
    const line = findPressedLine(event, lines);
    if (line) {
      line.onPress?.();
    } else {
      onPress?.({ lat: event.lngLat.lat, lng: event.lngLat.lng });
    }
  });

  map.on('dragstart', () => getProps().onPan?.());
  map.on('moveend', () => {
    // A covered screen is hidden, and its map then has no size.
    if (map.getContainer().checkVisibility()) {
      getProps().onViewportChange?.(getViewport(map));
    }
  });
}

function findPressedLine(
  { target: map, point: { x, y } }: MapMouseEvent,
  lines: MapLine[]
): MapLine | undefined {
  return map
    .queryRenderedFeatures(
      [
        [x - LINE_HIT_SLOP, y - LINE_HIT_SLOP],
        [x + LINE_HIT_SLOP, y + LINE_HIT_SLOP],
      ],
      { layers: [LINE_LAYER] }
    )
    .map(({ properties }) => lines.find(({ id }) => id === properties.lineId))
    .find(line => line?.onPress);
}

function getViewport(map: MapLibreMap): MapViewport {
  const bounds = map.getBounds();
  const { lat, lng } = map.getCenter();
  return {
    bounds: {
      south: bounds.getSouth(),
      west: bounds.getWest(),
      north: bounds.getNorth(),
      east: bounds.getEast(),
    },
    center: { lat, lng },
    zoom: map.getZoom() + ZOOM_OFFSET,
  };
}
