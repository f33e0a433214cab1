// Builds a route for driving and answers questions about positions along it.
import { decodePolyline, measureLine } from '../helpers/polyline';
import { MINUTE_MS } from '../helpers/time';
import { mergeTrafficRuns, type TrafficRun } from '../helpers/trafficRuns';
import type {
  DriveRoute,
  IncidentPass,
  Route,
  RoutePath,
  RouteSegment,
  SegmentSpeed,
} from './types';

/** Added to an estimate for each crash or stalled vehicle. */
const INCIDENT_DELAY_MIN = 3;
const MAX_SPEED_AGE_MS = 15 * MINUTE_MS;
const MIN_ESTIMATE_MPH = 1;

export function createRoutePath(
  route: Route,
  segments: readonly RouteSegment[]
): RoutePath {
  const indexesBySegmentId = new Map<string, number[]>();
  segments.forEach(({ segmentId }, index) => {
    if (segmentId === undefined) return;
    const indexes = indexesBySegmentId.get(segmentId) ?? [];
    indexesBySegmentId.set(segmentId, [...indexes, index]);
  });
  const line = measureLine(decodePolyline(route.geometry));
  return { route, line, segments, indexesBySegmentId };
}

export function createDriveRoute(path: RoutePath): DriveRoute {
  return applySpeeds(
    {
      ...path,
      speeds: [],
      cumulativeMin: [],
      passes: [],
      hasIncidentData: false,
      asOfMs: null,
    },
    []
  );
}

/** Replaces all speeds of `route`. A segment that `segmentSpeeds` omits is grey. */
export function applySpeeds(
  route: DriveRoute,
  segmentSpeeds: readonly SegmentSpeed[]
): DriveRoute {
  const speeds = new Array<SegmentSpeed | undefined>(route.segments.length);
  for (const speed of segmentSpeeds) {
    if (speed.mph === undefined) continue;
    for (const index of route.indexesBySegmentId.get(speed.segmentId) ?? []) {
      speeds[index] = speed;
    }
  }
  let totalMin = 0;
  const cumulativeMin = route.segments.map((segment, index) => {
    const startMin = totalMin;
    totalMin += segment.lengthMi * getMinutesPerMile(segment, speeds[index]);
    return startMin;
  });
  return { ...route, speeds, cumulativeMin };
}

/** Older speeds are still drawn, but nothing is said on their basis. */
export function hasFreshSpeeds({ asOfMs }: DriveRoute, nowMs: number): boolean {
  return asOfMs !== null && nowMs - asOfMs <= MAX_SPEED_AGE_MS;
}

function getMinutesPerMile(segment: RouteSegment, speed?: SegmentSpeed) {
  return 60 / Math.max(MIN_ESTIMATE_MPH, speed?.mph ?? segment.freeFlowMph);
}

export function getSegmentEndMi(segment: RouteSegment): number {
  return segment.offsetMi + segment.lengthMi;
}

/** Returns the index of the segment that holds `offsetMi`, clamped to the route. */
export function findSegmentIndex(path: RoutePath, offsetMi: number): number {
  let low = 0;
  let high = path.segments.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((path.segments[middle]?.offsetMi ?? Infinity) <= offsetMi) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function getSegmentAt(path: RoutePath, offsetMi: number) {
  return path.segments[findSegmentIndex(path, offsetMi)];
}

/** Returns the segments that overlap the range from `fromMi` to `toMi`. */
export function sliceSegments(path: RoutePath, fromMi: number, toMi: number) {
  return path.segments.slice(
    findSegmentIndex(path, fromMi),
    findSegmentIndex(path, toMi) + 1
  );
}

/** Returns the traffic colors from `fromMi` to `toMi`, in driving order. */
export function listTrafficRuns(
  route: DriveRoute,
  fromMi = 0,
  toMi = route.line.lengthMi
): TrafficRun[] {
  const firstIndex = findSegmentIndex(route, fromMi);
  return mergeTrafficRuns(
    sliceSegments(route, fromMi, toMi).map((segment, index) => ({
      color: route.speeds[firstIndex + index]?.color ?? 'grey',
      lengthMi:
        Math.min(toMi, getSegmentEndMi(segment)) -
        Math.max(fromMi, segment.offsetMi),
    }))
  );
}

/** Returns the driving time between two offsets at current speeds. */
export function getTravelMin(route: DriveRoute, fromMi: number, toMi: number) {
  return getMinutesFromStart(route, toMi) - getMinutesFromStart(route, fromMi);
}

function getMinutesFromStart(route: DriveRoute, offsetMi: number): number {
  const index = findSegmentIndex(route, offsetMi);
  const segment = route.segments[index];
  if (!segment) return 0;
  const minutesPerMile = getMinutesPerMile(segment, route.speeds[index]);
  return (
    (route.cumulativeMin[index] ?? 0) +
    (offsetMi - segment.offsetMi) * minutesPerMile
  );
}

/** Returns the next pass of each unexpired incident after `offsetMi`, nearest first. */
export function listPassesAfter(
  route: DriveRoute,
  offsetMi: number,
  nowMs: number,
  rangeMi = Infinity
): IncidentPass[] {
  const passesById = new Map<string, IncidentPass>();
  for (const pass of route.passes) {
    if (pass.offsetMi - offsetMi > rangeMi) break;
    const isAhead = pass.offsetMi > offsetMi && pass.expiresAtMs > nowMs;
    if (isAhead && !passesById.has(pass.incident.id)) {
      passesById.set(pass.incident.id, pass);
    }
  }
  return [...passesById.values()];
}

/** Estimates the time from `offsetMi` to the end, by the server's formula. */
export function getRemainingMin(
  route: DriveRoute,
  offsetMi: number,
  nowMs: number
) {
  const delayingPasses = listPassesAfter(route, offsetMi, nowMs).filter(
    ({ incident }) =>
      incident.type === 'crash' || incident.type === 'stalledVehicle'
  );
  return (
    getTravelMin(route, offsetMi, route.line.lengthMi) +
    delayingPasses.length * INCIDENT_DELAY_MIN
  );
}

/** Returns the share of the length after `offsetMi` that has a live speed. */
export function getLiveShare(route: DriveRoute, offsetMi: number): number {
  let liveMi = 0;
  let totalMi = 0;
  route.segments.forEach((segment, index) => {
    if (getSegmentEndMi(segment) <= offsetMi) return;
    totalMi += segment.lengthMi;
    if (route.speeds[index]) liveMi += segment.lengthMi;
  });
  return totalMi === 0 ? 0 : liveMi / totalMi;
}
