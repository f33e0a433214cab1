// Search, routing and map matching on the server's road network.
import { queryOptions } from '@tanstack/react-query';

import type { Point } from '../helpers/geometry';
import type { ApiClient } from './ApiClient';
import { TRANSIENT_QUERY } from './queryCache';
import type { Schemas } from './schemas';

export const MAX_SEARCH_TEXT_LENGTH = 100;

type SuggestedPath = Schemas['SuggestedPath'];

export function getRoadNetworkQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['roadNetwork'],
    queryFn: ({ signal }) =>
      api.get<Schemas['RoadNetwork']>('/roads/network', { signal }),
  });
}

export function getRoadSearchQuery(api: ApiClient, text: string, near?: Point) {
  const params = { q: text, lat: near?.lat, lng: near?.lng };
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: ['roadSearch', params],
    queryFn: ({ signal }) =>
      api.getItems<Schemas['SearchResult']>('/roads/search', {
        params,
        signal,
      }),
  });
}

/** Names a point by its streets. Rejects outside the coverage area. */
export async function labelPoint(
  api: ApiClient,
  { lat, lng }: Point
): Promise<Schemas['Waypoint']> {
  const { label } = await api.get<Schemas['PointLabel']>('/roads/label', {
    params: { lat, lng },
  });
  return { lat, lng, label };
}

export function suggestPath(
  api: ApiClient,
  waypoints: readonly Point[],
  avoidRouteIds?: string[]
): Promise<SuggestedPath> {
  return api.post('/routes/suggest', {
    waypoints: waypoints.map(({ lat, lng }) => ({ lat, lng })),
    avoidRouteIds,
  });
}

export function matchRecording(
  api: ApiClient,
  fixes: readonly Schemas['Fix'][]
): Promise<SuggestedPath> {
  return api.post('/routes/match', { fixes });
}
