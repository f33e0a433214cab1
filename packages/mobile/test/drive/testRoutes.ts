// Builds routes on a plane measured in miles. A segment's id follows from its
// ends, so routes that drive the same stretch share its segments.
import { createRoutePath } from '../../src/drive/driveRoute';
import type {
  Incident,
  Road,
  RoutePath,
  RouteSegment,
  SegmentSpeed,
} from '../../src/drive/types';
import { getDistanceMi, movePoint } from '../../src/helpers/geometry';
import { encodePolyline, getPointAtOffset } from '../../src/helpers/polyline';

/** Miles east and north of the origin. */
export type Corner = [eastMi: number, northMi: number];

export interface Leg {
  to: Corner;
  road?: Road;
  isTunnel?: boolean;
}

const ORIGIN = { lat: 33.3, lng: -111.97 };
const MAX_SEGMENT_LENGTH_MI = 0.25;
const CREATED_AT = '2027-01-12T13:00:00Z';

export const I_10_WEST: Road = {
  name: 'I-10',
  ref: 'I-10',
  direction: 'west',
  roadClass: 'freeway',
  crossStreet: 'Baseline Rd',
};
export const RAY_ROAD: Road = {
  name: 'Ray Rd',
  direction: 'east',
  roadClass: 'arterial',
  crossStreet: 'Kyrene Rd',
};

export function toPoint([eastMi, northMi]: Corner) {
  const { lat } = movePoint(ORIGIN, 0, northMi);
  const { lng } = movePoint(ORIGIN, 90, eastMi);
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

export function buildPath(
  legs: Leg[],
  { id = 'commute', name = 'Commute', from = [0, 0] as Corner } = {}
): RoutePath {
  const points = [toPoint(from)];
  const segments: RouteSegment[] = [];
  let corner = from;
  let offsetMi = 0;
  for (const { to, road = I_10_WEST, isTunnel = false } of legs) {
    const [eastMi, northMi] = [to[0] - corner[0], to[1] - corner[1]];
    const count = Math.ceil(
      Math.hypot(eastMi, northMi) / MAX_SEGMENT_LENGTH_MI
    );
    let start = toPoint(corner);
    for (let step = 1; step <= count; step++) {
      const end = toPoint([
        corner[0] + (eastMi * step) / count,
        corner[1] + (northMi * step) / count,
      ]);
      const segmentId = `${start.lat},${start.lng}>${end.lat},${end.lng}`;
      const lengthMi = getDistanceMi(start, end);
      const freeFlowMph = road.roadClass === 'freeway' ? 60 : 30;
      segments.push({
        segmentId,
        offsetMi,
        lengthMi,
        freeFlowMph,
        road,
        isTunnel,
      });
      points.push(end);
      offsetMi += lengthMi;
      start = end;
    }
    corner = to;
  }
  const typicalMin = segments.reduce(
    (totalMin, segment) =>
      totalMin + (segment.lengthMi / segment.freeFlowMph) * 60,
    0
  );
  return createRoutePath(
    {
      id,
      name,
      color: '#0761E0',
      mode: 'planned',
      groupId: 'group',
      geometry: encodePolyline(points),
      segmentIds: segments.flatMap(segment => segment.segmentId ?? []),
      networkVersion: 1,
      waypoints: [
        { ...toPoint(from), label: 'Home' },
        { ...toPoint(corner), label: 'Work' },
      ],
      lengthMi: offsetMi,
      mainRoads: [I_10_WEST],
      regions: ['tempe'],
      typicalMin,
      estimateMin: typicalMin,
      delayMin: 0,
      incidentCount: 0,
      isClosed: false,
      liveShare: 1,
      trafficRuns: [{ color: 'green', lengthMi: offsetMi }],
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
    },
    segments
  );
}

/** A straight freeway running north. */
export function buildFreeway(lengthMi = 10): RoutePath {
  return buildPath([{ to: [0, lengthMi] }]);
}

export function buildIncident(
  path: RoutePath,
  offsetMi: number,
  overrides: Partial<Incident> = {}
): Incident {
  const segment = path.segments.find(
    other => offsetMi < other.offsetMi + other.lengthMi
  );
  if (!segment?.segmentId)
    throw new RangeError(`offsetMi ${offsetMi} is past the route`);
  return {
    id: `incident-${offsetMi}`,
    type: 'crash',
    source: 'community',
    ...getPointAtOffset(path.line, offsetMi),
    segmentId: segment.segmentId,
    segmentIds: [segment.segmentId],
    road: segment.road,
    note: '',
    confirms: 0,
    dismisses: 0,
    status: 'active',
    isClosure: false,
    isSpoken: true,
    version: 1,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Free flow everywhere except in `slowRanges`, which are red. */
export function buildSpeeds(
  path: RoutePath,
  ...slowRanges: { fromMi: number; toMi: number; mph: number }[]
): SegmentSpeed[] {
  return path.segments.map(
    ({ segmentId = '', offsetMi, lengthMi, freeFlowMph }) => {
      const middleMi = offsetMi + lengthMi / 2;
      const range = slowRanges.find(
        ({ fromMi, toMi }) => middleMi > fromMi && middleMi < toMi
      );
      return range
        ? { segmentId, color: 'red', mph: range.mph }
        : { segmentId, color: 'green', mph: freeFlowMph };
    }
  );
}
