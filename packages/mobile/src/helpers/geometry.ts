// Distances, bearings and bounds of geographic points.
import type { Schemas } from '../services/schemas';

export type Point = Schemas['Point'];
export type Bounds = Schemas['Bounds'];

export const METERS_PER_MILE = 1609.344;
export const MPH_PER_METER_PER_SECOND = 3600 / METERS_PER_MILE;

const EARTH_RADIUS_MI = 3958.7613;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MILES_PER_DEGREE = EARTH_RADIUS_MI * RADIANS_PER_DEGREE;

/**
 * Returns the east and north displacement in an equirectangular projection,
 * which is within 0.01% of the great-circle distance across a metro area.
 */
function getDisplacementMi(from: Point, to: Point) {
  const meanLat = ((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE;
  return {
    eastMi: (to.lng - from.lng) * MILES_PER_DEGREE * Math.cos(meanLat),
    northMi: (to.lat - from.lat) * MILES_PER_DEGREE,
  };
}

export function getDistanceMi(from: Point, to: Point): number {
  const { eastMi, northMi } = getDisplacementMi(from, to);
  return Math.sqrt(eastMi * eastMi + northMi * northMi);
}

/** Returns degrees clockwise from north, in [0, 360). */
export function getBearingDeg(from: Point, to: Point): number {
  const { eastMi, northMi } = getDisplacementMi(from, to);
  return (Math.atan2(eastMi, northMi) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the smaller angle between two bearings, in [0, 180]. */
export function getAngleDifferenceDeg(firstDeg: number, secondDeg: number) {
  const differenceDeg = Math.abs(firstDeg - secondDeg) % 360;
  return Math.min(differenceDeg, 360 - differenceDeg);
}

export function movePoint(
  from: Point,
  bearingDeg: number,
  distanceMi: number
): Point {
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const distanceDeg = distanceMi / MILES_PER_DEGREE;
  const lat = from.lat + distanceDeg * Math.cos(bearing);
  const lngScale = Math.cos(((from.lat + lat) / 2) * RADIANS_PER_DEGREE);
  return { lat, lng: from.lng + (distanceDeg * Math.sin(bearing)) / lngScale };
}

export function interpolatePoint(from: Point, to: Point, fraction: number) {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

/** Finds the point of the edge from `start` to `end` nearest to `point`. */
export function projectOntoEdge(point: Point, start: Point, end: Point) {
  const edge = getDisplacementMi(start, end);
  const target = getDisplacementMi(start, point);
  const squaredLength = edge.eastMi ** 2 + edge.northMi ** 2;
  const dotProduct =
    edge.eastMi * target.eastMi + edge.northMi * target.northMi;
  const fraction =
    squaredLength === 0
      ? 0
      : Math.min(1, Math.max(0, dotProduct / squaredLength));
  const nearestPoint = interpolatePoint(start, end, fraction);
  return {
    point: nearestPoint,
    fraction,
    distanceMi: getDistanceMi(point, nearestPoint),
  };
}

/** Returns the smallest bounds that hold `points`, or undefined for none. */
export function getBounds(points: readonly Point[]): Bounds | undefined {
  const [first] = points;
  if (!first) return undefined;
  return points.reduce(
    (bounds, { lat, lng }) => ({
      south: Math.min(bounds.south, lat),
      west: Math.min(bounds.west, lng),
      north: Math.max(bounds.north, lat),
      east: Math.max(bounds.east, lng),
    }),
    { south: first.lat, west: first.lng, north: first.lat, east: first.lng }
  );
}

export function containsPoint(bounds: Bounds, { lat, lng }: Point): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    lng >= bounds.west &&
    lng <= bounds.east
  );
}
