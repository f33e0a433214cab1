// The active incidents of a route or of an area, kept current by socket events.
import { containsPoint } from '../helpers/geometry';
import type { ApiClient } from './ApiClient';
import { TRANSIENT_QUERY } from './queryCache';
import { listIncidentChannels } from './realtime/channels';
import type { LiveQuery } from './realtime/LiveQueryWatcher';
import type { RealtimeEvent } from './realtime/RealtimeClient';
import type { Schemas } from './schemas';
import { formatBbox, type WatchedRoute } from './traffic';

type Incident = Schemas['Incident'];

export type WatchedArea = Pick<
  Schemas['TrafficMap'],
  'regions' | 'regionBounds'
>;

interface IncidentChange {
  id: string;
  version: number;
  /** Absent for a removal. */
  incident?: Incident;
}

/** In route order. An incident that came by socket has no `offsetMi` until the next fetch. */
export function getRouteIncidentsQuery(
  api: ApiClient,
  route: WatchedRoute
): LiveQuery<Incident[]> {
  const findSegmentIndex = (incident: Incident) =>
    route.segmentIds.findIndex(id => incident.segmentIds.includes(id));
  return {
    queryKey: ['routeIncidents', route.id],
    channels: listIncidentChannels(route.regions),
    filterKey: route.segmentIds,
    isAlwaysPolled: true,
    fetchSnapshot: () =>
      api.getItems('/incidents', { params: { routeId: route.id } }),
    applyEvent: (incidents, event) => {
      const updated = applyIncidentEvent(
        incidents,
        event,
        incident => findSegmentIndex(incident) >= 0
      );
      return updated === incidents
        ? incidents
        : updated.sort((a, b) => findSegmentIndex(a) - findSegmentIndex(b));
    },
  };
}

export function getAreaIncidentsQuery(
  api: ApiClient,
  { regions, regionBounds }: WatchedArea
): LiveQuery<Incident[]> {
  const bbox = formatBbox(regionBounds);
  return {
    queryKey: ['areaIncidents', bbox],
    channels: listIncidentChannels(regions),
    isAlwaysPolled: true,
    cacheOptions: TRANSIENT_QUERY,
    fetchSnapshot: () => api.getItems('/incidents', { params: { bbox } }),
    applyEvent: (incidents, event) =>
      applyIncidentEvent(incidents, event, incident =>
        containsPoint(regionBounds, incident)
      ),
  };
}

/** Returns `incidents` itself when `event` is unrelated or not newer. */
function applyIncidentEvent(
  incidents: Incident[],
  event: RealtimeEvent,
  isIncluded: (incident: Incident) => boolean
): Incident[] {
  const change = getIncidentChange(event);
  if (!change) return incidents;
  const known = incidents.find(incident => incident.id === change.id);
  if (known && known.version > change.version) return incidents;

  const { incident } = change;
  if (!incident || !isIncluded(incident)) {
    return known ? incidents.filter(other => other !== known) : incidents;
  }
  if (!known) return [incident, ...incidents];
  if (known.version === incident.version) return incidents;
  // A route's reply has the offset and the side of the road for that route.
  const { offsetMi, road } = known;
  const replacement =
    offsetMi === undefined ? incident : { ...incident, offsetMi, road };
  return incidents.map(other => (other === known ? replacement : other));
}

function getIncidentChange(event: RealtimeEvent): IncidentChange | undefined {
  if (event.type === 'incident_removed') {
    return { id: event.incidentId, version: event.version };
  }
  if (event.type === 'incident_new' || event.type === 'incident_update') {
    const { incident } = event;
    return { id: incident.id, version: incident.version, incident };
  }
  return undefined;
}
