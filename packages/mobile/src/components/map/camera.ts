// Camera positions shared by the map screens.
import type { Point } from '../../helpers/geometry';
import type { MapCamera, MapPadding } from '../../platform';

export const METRO_CENTER: Point = { lat: 33.46, lng: -112.0 };
export const METRO_ZOOM = 10;
export const STREET_ZOOM = 14;

/** Shows all of `points`, the streets around a single one, or the metro area. */
export function fitCamera(
  points: readonly Point[],
  padding: MapPadding
): MapCamera {
  if (points.length > 1) return { mode: 'fit', points: [...points], padding };
  const [center] = points;
  return center
    ? { mode: 'center', center, zoom: STREET_ZOOM, padding }
    : { mode: 'center', center: METRO_CENTER, zoom: METRO_ZOOM, padding };
}
