// Creates a MapLibre map and moves its camera.

import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import type { MapViewProps } from '../../src/platform';
import {
  FOLLOW_DURATION_MS,
  MOVE_DURATION_MS,
  type CameraMove,
} from '../../src/platform/useCameraMove';
import { createMapStyle } from './mapStyle';

setWorkerUrl(workerUrl);

/** MapLibre's tiles are 512 pt, so its zoom levels are one lower. */
export const ZOOM_OFFSET = 1;

function toCameraOptions({ lat, lng, zoom, headingDeg }: CameraMove) {
  return {
    center: { lat, lng },
    zoom: zoom - ZOOM_OFFSET,
    bearing: headingDeg,
  };
}

export function createMap(
  container: HTMLElement,
  move: CameraMove,
  { isDark, isInteractive = true }: MapViewProps
): MapLibreMap {
  return new MapLibreMap({
    container,
    ...toCameraOptions(move),
    style: createMapStyle(isDark),
    validateStyle: false,
    attributionControl: false,
    fadeDuration: 0,
    minZoom: 6,
    maxZoom: 18,
    dragPan: isInteractive,
    scrollZoom: isInteractive,
    touchZoomRotate: isInteractive,
    doubleClickZoom: isInteractive,
    dragRotate: false,
    touchPitch: false,
    keyboard: false,
  });
}

/** MapLibre skips the animation when the user prefers reduced motion. */
export function moveCamera(map: MapLibreMap, move: CameraMove): void {
  map.easeTo({
    ...toCameraOptions(move),
    ...(move.isFollowing
      ? { duration: FOLLOW_DURATION_MS, easing: progress => progress }
      : { duration: MOVE_DURATION_MS }),
  });
}
