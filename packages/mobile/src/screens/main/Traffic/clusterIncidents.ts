// Chooses which incidents a map viewport shows, and joins overlapping ones.
import { containsPoint, getDistanceMi } from '../../../helpers/geometry';
import type { MapViewport } from '../../../platform';
import type { Schemas } from '../../../services/schemas';

type Incident = Schemas['Incident'];

/** Below this zoom, city permits would bury the incidents that matter. */
export const MIN_PERMIT_ZOOM = 13;
/** Each marker is a native view. */
const MAX_MARKER_COUNT = 60;
const MARKER_SPACING_PT = 40;
/** The distance that one point covers at zoom 0 and Phoenix's latitude. */
const MILES_PER_POINT_AT_ZOOM_0 = 81;

/** The most urgent first. A cluster shows the icon of its most urgent incident. */
const TYPES_BY_URGENCY: Schemas['IncidentType'][] = [
  'crash',
  'weatherHazard',
  'stalledVehicle',
  'debris',
  'heavySlowdown',
  'police',
  'roadwork',
];

export interface IncidentCluster {
  /** The most urgent member, whose position the marker takes. */
  leader: Incident;
  members: Incident[];
}

/** Returns the incidents in `viewport`, most urgent first, then newest first. */
export function listVisibleIncidents(
  incidents: readonly Incident[],
  { bounds, zoom }: Pick<MapViewport, 'bounds' | 'zoom'>,
  type?: Schemas['IncidentType']
): Incident[] {
  return incidents
    .filter(
      incident =>
        containsPoint(bounds, incident) &&
        (incident.isSpoken || zoom >= MIN_PERMIT_ZOOM) &&
        (type === undefined || incident.type === type)
    )
    .sort(
      (a, b) =>
        getUrgencyRank(a) - getUrgencyRank(b) ||
        b.createdAt.localeCompare(a.createdAt)
    );
}

/** `incidents` is in the order of `listVisibleIncidents`. */
export function clusterIncidents(
  incidents: readonly Incident[],
  zoom: number
): IncidentCluster[] {
  const radiusMi = (MARKER_SPACING_PT * MILES_PER_POINT_AT_ZOOM_0) / 2 ** zoom;
  const clusters: IncidentCluster[] = [];
  for (const incident of incidents) {
    const cluster = clusters.find(
      ({ leader }) => getDistanceMi(leader, incident) < radiusMi
    );
    if (cluster) cluster.members.push(incident);
    else clusters.push({ leader: incident, members: [incident] });
  }
  return clusters.slice(0, MAX_MARKER_COUNT);
}

function getUrgencyRank({ type, isClosure, isSpoken, road }: Incident): number {
  if (isClosure && road.roadClass !== 'ramp') return -1;
  return isSpoken ? TYPES_BY_URGENCY.indexOf(type) : TYPES_BY_URGENCY.length;
}
