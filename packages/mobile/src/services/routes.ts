// The user's saved routes.
import { type QueryClient, queryOptions } from '@tanstack/react-query';

import type { ApiClient } from './ApiClient';
import type { Schemas } from './schemas';

export const MAX_ROUTE_COUNT = 20;

type Route = Schemas['Route'];

/** The only cached copy of routes; a single route is selected from it. */
export function getRoutesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['routes'],
    queryFn: ({ signal }) => api.getItems<Route>('/routes', { signal }),
  });
}

/** Fetches the routes again if a cached one predates the road network `networkVersion`. */
export async function refetchOutdatedRoutes(
  api: ApiClient,
  queryClient: QueryClient,
  networkVersion: number
): Promise<void> {
  const query = getRoutesQuery(api);
  const routes = queryClient.getQueryData(query.queryKey);
  if (routes?.some(route => route.networkVersion < networkVersion)) {
    await queryClient.prefetchQuery({ ...query, staleTime: 0 });
  }
}

export function getRouteSegmentsQuery(
  api: ApiClient,
  route: Pick<Route, 'id' | 'updatedAt'>
) {
  return queryOptions({
    queryKey: ['routeSegments', route.id, route.updatedAt],
    queryFn: ({ signal }) =>
      api.getItems<Schemas['RouteSegment']>(`/routes/${route.id}/segments`, {
        signal,
      }),
    staleTime: 'static',
  });
}

export function getRouteForecastQuery(api: ApiClient, routeId: string) {
  return queryOptions({
    queryKey: ['routeForecast', routeId],
    queryFn: ({ signal }) =>
      api.get<Schemas['RouteForecast']>(`/routes/${routeId}/forecast`, {
        signal,
      }),
  });
}

export function getRouteTripsQuery(api: ApiClient, routeId: string) {
  return queryOptions({
    queryKey: ['routeTrips', routeId],
    queryFn: ({ signal }) =>
      api.getItems<Schemas['Trip']>(`/routes/${routeId}/trips`, { signal }),
    staleTime: 0,
  });
}

/** Creates a route, or replaces the one with `routeId`. */
export function saveRoute(
  api: ApiClient,
  input: Schemas['RouteInput'],
  routeId?: string
): Promise<Route> {
  return routeId
    ? api.put(`/routes/${routeId}`, input)
    : api.post('/routes', input);
}

export function deleteRoute(api: ApiClient, routeId: string): Promise<void> {
  return api.delete(`/routes/${routeId}`);
}

/** Removes every cached query whose key names `routeId`. */
export function removeRouteQueries(
  queryClient: QueryClient,
  routeId: string
): void {
  queryClient.removeQueries({
    predicate: query => query.queryKey.includes(routeId),
  });
}
