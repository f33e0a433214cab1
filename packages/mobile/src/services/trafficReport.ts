// Gathers a route's current data and writes its traffic report.
import {
  type FetchQueryOptions,
  type QueryClient,
  type QueryKey,
  queryOptions,
} from '@tanstack/react-query';

import type { ReportSentence } from '../audio/roadConditions';
import { composeTrafficReport } from '../audio/trafficReport';
import { applySpeeds, createDriveRoute } from '../drive/driveRoute';
import { locateIncidents } from '../drive/incidentPasses';
import type { Route } from '../drive/types';
import { listAlternates } from '../helpers/routeRanking';
import { toEpochMs } from '../helpers/time';
import { type DriveServices, getCachedUser } from './drive/driveInputs';
import { loadRoutePath } from './drive/routeInputs';
import { getRouteIncidentsQuery } from './liveIncidents';
import { TRANSIENT_QUERY } from './queryCache';
import { getLiveQueryOptions } from './realtime/LiveQueryWatcher';
import { getRoutesQuery } from './routes';
import { getRouteSpeedsQuery } from './traffic';

export interface TrafficReport {
  route: Route;
  sentences: ReportSentence[];
  asOfMs: number;
}

/**
 * The data is null when the route no longer exists. A report never changes
 * while it is being heard; only `refetch` writes a new one.
 */
export function getTrafficReportQuery(
  services: DriveServices,
  routeId: string
) {
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: ['trafficReport', routeId],
    queryFn: () => loadTrafficReport(services, routeId),
    staleTime: 'static',
    gcTime: 0,
  });
}

async function loadTrafficReport(
  { platform, session, liveData: { realtime } }: DriveServices,
  routeId: string
): Promise<TrafficReport | null> {
  const { api, queryClient } = session;
  const routes = await fetchOrReadCache(queryClient, getRoutesQuery(api));
  const route = routes.find(({ id }) => id === routeId);
  if (!route) return null;
  const [path, speeds, incidents] = await Promise.all([
    loadRoutePath(session, route),
    fetchOrReadCache(
      queryClient,
      getLiveQueryOptions(getRouteSpeedsQuery(api, route), realtime)
    ),
    fetchOrReadCache(
      queryClient,
      getLiveQueryOptions(getRouteIncidentsQuery(api, route), realtime)
    ),
  ]);
  const asOfMs = toEpochMs(speeds.asOf);
  const sentences = composeTrafficReport({
    driveRoute: {
      ...applySpeeds(createDriveRoute(path), speeds.items),
      passes: locateIncidents(path, incidents),
    },
    alternates: listAlternates(route, routes),
    displayName: getCachedUser(session).displayName,
    nowMs: platform.clock.now(),
    asOfMs,
    isOfficialDataDelayed: speeds.isOfficialDataDelayed,
  });
  return { route, sentences, asOfMs };
}

/** Rejects only when the request fails and nothing is cached. */
function fetchOrReadCache<Data, Key extends QueryKey>(
  queryClient: QueryClient,
  options: FetchQueryOptions<Data, Error, Data, Key>
): Promise<Data> {
  return queryClient
    .fetchQuery({ ...options, staleTime: 0 })
    .catch((error: unknown) => {
      const cachedData = queryClient.getQueryData<Data>(options.queryKey);
      if (cachedData === undefined) throw error;
      return cachedData;
    });
}
