// Locates incidents along a route. Only an incident on one of the route's own
// directed segments is on it, however near another one lies.
import { toEpochMs } from '../helpers/time';
import { getSegmentAt, getSegmentEndMi } from './driveRoute';
import { projectOntoLine } from './projection';
import type { Incident, IncidentPass, RoutePath } from './types';

/** An incident farther than this from the route's end lies past the destination. */
const DESTINATION_TOLERANCE_MI = 0.03;
/** Keeps a projection inside its segments despite rounded offsets. */
const SEGMENT_INSET_MI = 0.001;

/** Returns every pass of `path` through an active incident, in driving order. */
export function locateIncidents(
  path: RoutePath,
  incidents: readonly Incident[]
): IncidentPass[] {
  return incidents
    .filter(incident => incident.status === 'active')
    .flatMap(incident =>
      listAffectedRanges(path, incident).flatMap(
        range => createPass(path, incident, range) ?? []
      )
    )
    .sort((first, second) => first.offsetMi - second.offsetMi);
}

interface Range {
  fromMi: number;
  toMi: number;
}

/** Joins consecutive affected segments, so that each range is one pass. */
function listAffectedRanges(path: RoutePath, incident: Incident): Range[] {
  const indexes = incident.segmentIds
    .flatMap(segmentId => path.indexesBySegmentId.get(segmentId) ?? [])
    .sort((first, second) => first - second);
  const ranges: Range[] = [];
  indexes.forEach((segmentIndex, position) => {
    const segment = path.segments[segmentIndex];
    if (!segment) return;
    const range = indexes[position - 1] === segmentIndex - 1 && ranges.pop();
    ranges.push({
      fromMi: range ? range.fromMi : segment.offsetMi,
      toMi: getSegmentEndMi(segment),
    });
  });
  return ranges;
}

function createPass(
  path: RoutePath,
  incident: Incident,
  range: Range
): IncidentPass | null {
  const fromMi = range.fromMi + SEGMENT_INSET_MI;
  const toMi = range.toMi - SEGMENT_INSET_MI;
  const projection = projectOntoLine(path.line, incident, { fromMi, toMi });
  if (!projection) return null;
  const isPastDestination =
    projection.offsetMi >= path.line.lengthMi - SEGMENT_INSET_MI &&
    projection.distanceMi > DESTINATION_TOLERANCE_MI;
  if (isPastDestination) return null;

  const offsetMi = Math.min(toMi, Math.max(fromMi, projection.offsetMi));
  const segment = getSegmentAt(path, offsetMi);
  const isOwnSegment = segment?.segmentId === incident.segmentId;
  return {
    incident,
    offsetMi,
    road: isOwnSegment || !segment ? incident.road : segment.road,
    expiresAtMs: incident.expiresAt ? toEpochMs(incident.expiresAt) : Infinity,
  };
}
