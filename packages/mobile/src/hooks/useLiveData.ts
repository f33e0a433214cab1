// Queries that socket events keep current while their component is mounted.
import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useApi } from '../context/AuthContext';
import { usePlatform } from '../context/PlatformContext';
import { useLiveData } from '../context/RealtimeContext';
import { getRouteCommunityQuery } from '../services/community';
import {
  getAreaIncidentsQuery,
  getRouteIncidentsQuery,
  type WatchedArea,
} from '../services/liveIncidents';
import {
  getLiveQueryOptions,
  getWatchKey,
  type LiveQuery,
} from '../services/realtime/LiveQueryWatcher';
import { watchRouteChanges } from '../services/realtime/routeChanges';
import { getRoutesQuery } from '../services/routes';
import { getRouteSpeedsQuery, type WatchedRoute } from '../services/traffic';

export function useRouteSpeeds(route: WatchedRoute) {
  return useLiveQuery(getRouteSpeedsQuery(useApi(), route));
}

export function useRouteIncidents(route: WatchedRoute) {
  return useLiveQuery(getRouteIncidentsQuery(useApi(), route));
}

export function useRouteCommunity(routeId: string) {
  return useLiveQuery(getRouteCommunityQuery(useApi(), routeId));
}

export function useRouteCommunityDetails(routeId: string) {
  return useLiveQuery(
    getRouteCommunityQuery(useApi(), routeId, { includeDetails: true })
  );
}

/** `area` is the traffic map's reply. The previous area's incidents show while it loads. */
export function useRegionIncidents(area: WatchedArea | undefined) {
  const api = useApi();
  return useLiveQuery(area && getAreaIncidentsQuery(api, area), {
    placeholderData: keepPreviousData,
  });
}

/** Refetches the route list when the conditions on `routes` change. */
export function useLiveRouteList(routes: readonly WatchedRoute[] = []): void {
  const queryClient = useQueryClient();
  const { queryKey } = getRoutesQuery(useApi());
  useRouteChanges(routes, () => {
    void queryClient.invalidateQueries({ queryKey });
  });
}

/** Calls `onChange` when speeds, incidents or daily counts on `routes` change. */
export function useRouteChanges(
  routes: readonly WatchedRoute[],
  onChange: () => void
): void {
  const { realtime } = useLiveData();
  const { clock } = usePlatform();
  const notify = useEffectEvent(onChange);
  const startWatching = useEffectEvent(() =>
    routes.length === 0
      ? undefined
      : watchRouteChanges({ realtime, clock }, routes, () => notify())
  );
  // Each refetch gives new route objects; only a new path restarts the watch.
  const pathsKey = routes.map(route => [route.id, route.segmentIds]).join();
  useEffect(() => startWatching(), [pathsKey]);
}

function useLiveQuery<Data>(
  query: LiveQuery<Data> | undefined,
  options?: { placeholderData: typeof keepPreviousData }
) {
  const liveData = useLiveData();
  const startWatching = useEffectEvent(() => query && liveData.watch(query));
  const watchKey = query && getWatchKey(query);
  useEffect(() => startWatching(), [watchKey]);
  return useQuery<Data>({
    ...(query
      ? getLiveQueryOptions(query, liveData.realtime)
      : { queryKey: ['idle'], queryFn: skipToken }),
    ...options,
  });
}
