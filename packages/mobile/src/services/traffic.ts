// Current speeds: live on a route, and as lines for the regional map.
import { keepPreviousData, queryOptions } from '@tanstack/react-query';

import type { Bounds } from '../helpers/geometry';
import { SECOND_MS } from '../helpers/time';
import type { ApiClient } from './ApiClient';
import { TRANSIENT_QUERY } from './queryCache';
import { listSegmentChannels } from './realtime/channels';
import type { LiveQuery } from './realtime/LiveQueryWatcher';
import type { Schemas } from './schemas';

/** The map's lines are merged for one viewport, so they are fetched, not pushed. */
const MAP_REFRESH_INTERVAL_MS = 15 * SECOND_MS;

export type WatchedRoute = Pick<
  Schemas['Route'],
  'id' | 'segmentIds' | 'regions'
>;

export function formatBbox({ west, south, east, north }: Bounds): string {
  return [west, south, east, north].map(value => value.toFixed(4)).join(',');
}

export function getRouteSpeedsQuery(
  api: ApiClient,
  route: WatchedRoute
): LiveQuery<Schemas['RouteSpeeds']> {
  const routeSegmentIds = new Set(route.segmentIds);
  return {
    queryKey: ['routeSpeeds', route.id],
    channels: listSegmentChannels(route.segmentIds),
    fetchSnapshot: () => api.get(`/routes/${route.id}/speeds`),
    applyEvent: (speeds, event) => {
      if (event.type === 'heartbeat') {
        const { asOf, isOfficialDataDelayed } = event;
        return { ...speeds, asOf, isOfficialDataDelayed };
      }
      if (event.type !== 'segment_speed') return speeds;
      const changes = event.speeds.filter(({ segmentId }) =>
        routeSegmentIds.has(segmentId)
      );
      if (changes.length === 0) return speeds;
      const bySegmentId = new Map(
        [...speeds.items, ...changes].map(item => [item.segmentId, item])
      );
      const items = [...bySegmentId.values()].filter(
        item => item.color !== 'grey'
      );
      return { ...speeds, items, asOf: event.asOf };
    },
  };
}

/** `zoom` is the web Mercator level for tiles of 256 points. */
export function getTrafficMapQuery(
  api: ApiClient,
  bounds: Bounds,
  zoom: number
) {
  const params = { bbox: formatBbox(bounds), zoom: Number(zoom.toFixed(1)) };
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: ['trafficMap', params],
    queryFn: ({ signal }) =>
      api.get<Schemas['TrafficMap']>('/traffic/map', { params, signal }),
    placeholderData: keepPreviousData,
    refetchInterval: MAP_REFRESH_INTERVAL_MS,
  });
}
