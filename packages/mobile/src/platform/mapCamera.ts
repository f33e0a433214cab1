// Web Mercator math that turns a declarative camera into a center, zoom and
// heading, so that every map implementation frames the same area.

import { getBounds, interpolatePoint } from '../helpers/geometry';
import {
  FOLLOW_ANCHOR_Y,
  MAX_FIT_ZOOM,
  type MapCamera,
  type MapPadding,
  type MapViewport,
} from './map';
import type { LatLng } from './types';

export const TILE_SIZE = 256;

/** Padding never leaves less than this share of the map for the content. */
const MIN_CONTENT_SHARE = 0.15;

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
const PHOENIX = { lat: 33.45, lng: -112.0 };
const METRO_ZOOM = 9;

export interface MapSize {
  width: number;
  height: number;
}

/** What is at the middle of the map view. */
export interface CameraPosition extends LatLng {
  zoom: number;
  headingDeg: number;
}

/** Mercator coordinates from 0 to 1, with y pointing south. */
interface WorldPoint {
  x: number;
  y: number;
}

function project({ lat, lng }: LatLng): WorldPoint {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (lng + 180) / 360, y: 0.5 - mercatorY / (2 * Math.PI) };
}

function unproject({ x, y }: WorldPoint): LatLng {
  const latRad = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (latRad * 180) / Math.PI, lng: x * 360 - 180 };
}

/** Returns the position `rightPt` and `downPt` from `point` on a north-up map. */
export function offsetPoint(
  point: LatLng,
  zoom: number,
  rightPt: number,
  downPt: number
): LatLng {
  const { x, y } = project(point);
  const worldSize = TILE_SIZE * 2 ** zoom;
  return unproject({ x: x + rightPt / worldSize, y: y + downPt / worldSize });
}

export function resolveCamera(
  camera: MapCamera,
  size: MapSize
): CameraPosition {
  switch (camera.mode) {
    case 'fit':
      return fitPoints(camera.points, camera.padding, size);
    case 'center':
      return centerPoint(camera.center, camera.zoom, camera.padding);
    case 'follow': {
      const { center, zoom, headingDeg } = camera;
      const aheadPt = (FOLLOW_ANCHOR_Y - 0.5) * size.height;
      const heading = (headingDeg * Math.PI) / 180;
      const rightPt = aheadPt * Math.sin(heading);
      const downPt = -aheadPt * Math.cos(heading);
      return {
        ...offsetPoint(center, zoom, rightPt, downPt),
        zoom,
        headingDeg,
      };
    }
  }
}

function centerPoint(
  point: LatLng,
  zoom: number,
  { top, right, bottom, left } = NO_PADDING
): CameraPosition {
  const center = offsetPoint(
    point,
    zoom,
    (right - left) / 2,
    (bottom - top) / 2
  );
  return { ...center, zoom, headingDeg: 0 };
}

function fitPoints(
  points: LatLng[],
  padding: MapPadding,
  { width, height }: MapSize
): CameraPosition {
  const bounds = getBounds(points);
  if (!bounds) {
    return centerPoint(PHOENIX, METRO_ZOOM, padding);
  }
  const topLeft = project({ lat: bounds.north, lng: bounds.west });
  const bottomRight = project({ lat: bounds.south, lng: bounds.east });
  const getZoom = (span: number, sizePt: number, paddingPt: number) => {
    const contentPt = Math.max(sizePt - paddingPt, sizePt * MIN_CONTENT_SHARE);
    return Math.log2(contentPt / (span * TILE_SIZE));
  };
  const zoom = Math.min(
    getZoom(bottomRight.x - topLeft.x, width, padding.left + padding.right),
    getZoom(bottomRight.y - topLeft.y, height, padding.top + padding.bottom),
    MAX_FIT_ZOOM
  );
  const middle = unproject({
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
  });
  return centerPoint(middle, zoom, padding);
}

/** Returns what a north-up map of `size` shows around `center`. */
export function getViewport(
  { lat, lng, zoom }: CameraPosition,
  { width, height }: MapSize
): MapViewport {
  const center = { lat, lng };
  const topLeft = offsetPoint(center, zoom, -width / 2, -height / 2);
  const bottomRight = offsetPoint(center, zoom, width / 2, height / 2);
  const bounds = {
    north: topLeft.lat,
    west: topLeft.lng,
    south: bottomRight.lat,
    east: bottomRight.lng,
  };
  return { bounds, center, zoom };
}

/** Interpolates linearly, turning the shorter way. */
export function interpolateCamera(
  from: CameraPosition,
  to: CameraPosition,
  fraction: number
): CameraPosition {
  const turnDeg = ((to.headingDeg - from.headingDeg + 540) % 360) - 180;
  return {
    ...interpolatePoint(from, to, fraction),
    zoom: from.zoom + (to.zoom - from.zoom) * fraction,
    headingDeg: (from.headingDeg + turnDeg * fraction + 360) % 360,
  };
}
