// Projects a position onto part of a route's line.
import {
  getAngleDifferenceDeg,
  getBearingDeg,
  type Point,
  projectOntoEdge,
} from '../helpers/geometry';
import { findEdgeIndex, type MeasuredLine } from '../helpers/polyline';

/** Lateral miles that one mile of difference from the expected offset costs. */
const OFFSET_COST_WEIGHT = 0.3;
const MIN_MILES_PER_LAT_DEGREE = 68.7;

interface Projection {
  offsetMi: number;
  /** From the position to the line. */
  distanceMi: number;
}

interface ProjectionOptions {
  fromMi?: number;
  toMi?: number;
  maxDistanceMi?: number;
  /** Excludes edges that run in another direction. */
  heading?: { headingDeg: number; toleranceDeg: number };
  /** Selects among several passes of one road. */
  expectedOffsetMi?: number;
}

/** Returns the best projection of `point` that `options` allow, or null. */
export function projectOntoLine(
  line: MeasuredLine,
  point: Point,
  options: ProjectionOptions = {}
): Projection | null {
  const {
    fromMi = 0,
    toMi = line.lengthMi,
    maxDistanceMi = Infinity,
  } = options;
  const { heading, expectedOffsetMi } = options;
  let best: Projection | null = null;
  let bestCost = Infinity;
  const lastIndex = findEdgeIndex(line, toMi);
  for (let index = findEdgeIndex(line, fromMi); index <= lastIndex; index++) {
    const start = line.points[index];
    const end = line.points[index + 1];
    if (!start || !end) break;
    // Rejects most edges without trigonometry.
    const latGapDeg = Math.max(
      Math.min(start.lat, end.lat) - point.lat,
      point.lat - Math.max(start.lat, end.lat)
    );
    if (latGapDeg * MIN_MILES_PER_LAT_DEGREE > maxDistanceMi) continue;
    const { fraction, distanceMi } = projectOntoEdge(point, start, end);
    if (distanceMi > maxDistanceMi) continue;
    if (
      heading &&
      getAngleDifferenceDeg(heading.headingDeg, getBearingDeg(start, end)) >
        heading.toleranceDeg
    ) {
      continue;
    }
    const startMi = line.offsetsMi[index] ?? 0;
    const endMi = line.offsetsMi[index + 1] ?? startMi;
    const offsetMi = startMi + (endMi - startMi) * fraction;
    const offsetErrorMi = Math.abs(offsetMi - (expectedOffsetMi ?? offsetMi));
    const cost = distanceMi + OFFSET_COST_WEIGHT * offsetErrorMi;
    if (cost < bestCost) {
      best = { offsetMi, distanceMi };
      bestCost = cost;
    }
  }
  return best;
}
