// Encodes and decodes geometries, and finds positions along them.
import polyline from '@mapbox/polyline';

import {
  getBearingDeg,
  getDistanceMi,
  interpolatePoint,
  type Point,
} from './geometry';

/** A line with the cumulative distance at each of its points. */
export interface MeasuredLine {
  points: readonly Point[];
  offsetsMi: readonly number[];
  lengthMi: number;
}

export function decodePolyline(geometry: string): Point[] {
  return polyline.decode(geometry).map(([lat, lng]) => ({ lat, lng }));
}

export function encodePolyline(points: readonly Point[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function measureLine(points: readonly Point[]): MeasuredLine {
  let lengthMi = 0;
  const offsetsMi = points.map((point, index) => {
    lengthMi += getDistanceMi(points[index - 1] ?? point, point);
    return lengthMi;
  });
  return { points, offsetsMi, lengthMi };
}

/** Returns the index of the first point of the edge that holds `offsetMi`. */
export function findEdgeIndex(line: MeasuredLine, offsetMi: number): number {
  let low = 0;
  let high = line.points.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((line.offsetsMi[middle] ?? Infinity) <= offsetMi) low = middle;
    else high = middle - 1;
  }
  return low;
}

function getEdge(line: MeasuredLine, offsetMi: number) {
  const index = findEdgeIndex(line, offsetMi);
  const start = line.points[index];
  if (!start) throw new RangeError('line.points must not be empty');
  const startMi = line.offsetsMi[index] ?? 0;
  const lengthMi = (line.offsetsMi[index + 1] ?? startMi) - startMi;
  return { start, end: line.points[index + 1] ?? start, startMi, lengthMi };
}

/** Returns the position at `offsetMi`, clamped to the ends of `line`. */
export function getPointAtOffset(line: MeasuredLine, offsetMi: number): Point {
  const { start, end, startMi, lengthMi } = getEdge(line, offsetMi);
  const fraction = lengthMi === 0 ? 0 : (offsetMi - startMi) / lengthMi;
  return interpolatePoint(start, end, Math.min(1, Math.max(0, fraction)));
}

export function getBearingAtOffset(line: MeasuredLine, offsetMi: number) {
  const { start, end } = getEdge(line, offsetMi);
  return getBearingDeg(start, end);
}

/** Returns the part of `line` between `fromMi` and `toMi`. */
export function sliceLine(
  line: MeasuredLine,
  fromMi: number,
  toMi: number
): Point[] {
  return [
    getPointAtOffset(line, fromMi),
    ...line.points.slice(
      findEdgeIndex(line, fromMi) + 1,
      findEdgeIndex(line, toMi) + 1
    ),
    getPointAtOffset(line, toMi),
  ];
}
