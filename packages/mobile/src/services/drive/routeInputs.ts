// Feeds a drive the paths and live conditions of its route and its alternates.
import { QueryObserver } from '@tanstack/react-query';

import { createRoutePath } from '../../drive/driveRoute';
import type { DriveInput, Route } from '../../drive/types';
import { listAlternates, sortByEstimate } from '../../helpers/routeRanking';
import { createSerialExecutor } from '../../helpers/serialExecutor';
import { toEpochMs } from '../../helpers/time';
import type { Unsubscribe } from '../../platform';
import type { LiveData } from '../liveData';
import {
  getRouteSegmentsQuery,
  getRoutesQuery,
  refetchOutdatedRoutes,
} from '../routes';
import type { UserSession } from '../SessionManager';

/** The fastest alternates are watched; each costs subscriptions and requests. */
const MAX_WATCHED_ALTERNATE_COUNT = 5;

export type Dispatch = (input: DriveInput) => void;

interface RouteServices {
  session: UserSession;
  liveData: LiveData;
}

/** Reads the segments from the cache, or fetches them. Rejects offline without them. */
export async function loadRoutePath(
  { api, queryClient }: UserSession,
  route: Route
) {
  const segments = await queryClient.ensureQueryData(
    getRouteSegmentsQuery(api, route)
  );
  return createRoutePath(route, segments);
}

export function listCachedAlternates(session: UserSession, route: Route) {
  return sortByEstimate(listAlternates(route, listCachedRoutes(session)));
}

function listCachedRoutes({ api, queryClient }: UserSession): Route[] {
  return queryClient.getQueryData(getRoutesQuery(api).queryKey) ?? [];
}

/** Changes with an edit, a regrouping, a deletion or a road network import. */
function getGroupVersion(session: UserSession, route: Route): string {
  return [route, ...listCachedAlternates(session, route)]
    .map(({ id, updatedAt }) => `${id}@${updatedAt}`)
    .sort()
    .join();
}

/**
 * Watches the group of `initialRoute`, and starts over when the group changes.
 * The drive keeps a route that is deleted or whose new segments fail to load.
 */
export function watchRoutes(
  services: RouteServices,
  initialRoute: Route,
  getActiveRouteId: () => string | undefined,
  dispatch: Dispatch
): Unsubscribe {
  const { session, liveData } = services;
  const { api, queryClient } = session;
  const runSerially = createSerialExecutor();
  let version = getGroupVersion(session, initialRoute);
  let stopGroup = watchGroup(services, initialRoute, dispatch);
  let isStopped = false;

  async function reloadIfChanged() {
    const route = listCachedRoutes(session).find(
      ({ id }) => id === getActiveRouteId()
    );
    if (!route || getGroupVersion(session, route) === version) return;
    const path = await loadRoutePath(session, route);
    if (isStopped || route.id !== getActiveRouteId()) return;
    stopGroup();
    dispatch({ type: 'routeReplaced', path });
    version = getGroupVersion(session, route);
    stopGroup = watchGroup(services, route, dispatch);
  }
  const scheduleReload = () =>
    void runSerially(reloadIfChanged).catch(() => undefined);

  const stopObserver = new QueryObserver(queryClient, {
    ...getRoutesQuery(api),
    enabled: false,
  }).subscribe(scheduleReload);
  const stopHeartbeats = liveData.realtime.onEvent(event => {
    if (event.type !== 'heartbeat') return;
    void refetchOutdatedRoutes(api, queryClient, event.networkVersion);
    // Retries segments that failed to load.
    scheduleReload();
  });
  // `initialRoute` can predate the cached routes.
  scheduleReload();
  return () => {
    isStopped = true;
    stopHeartbeats();
    stopObserver();
    stopGroup();
  };
}

function watchGroup(
  services: RouteServices,
  route: Route,
  dispatch: Dispatch
): Unsubscribe {
  const subscriptions = [
    watchConditions(services.liveData, route, dispatch),
    ...listCachedAlternates(services.session, route)
      .slice(0, MAX_WATCHED_ALTERNATE_COUNT)
      .map(alternate => watchAlternate(services, alternate, dispatch)),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

function watchConditions(
  liveData: LiveData,
  route: Route,
  dispatch: Dispatch
): Unsubscribe {
  const routeId = route.id;
  const stopSpeeds = liveData.watchRouteSpeeds(route, ({ items, asOf }) =>
    dispatch({
      type: 'speeds',
      routeId,
      speeds: items,
      asOfMs: toEpochMs(asOf),
    })
  );
  const stopIncidents = liveData.watchRouteIncidents(route, incidents =>
    dispatch({ type: 'incidents', routeId, incidents })
  );
  return () => {
    stopSpeeds();
    stopIncidents();
  };
}

/** Adds `route` as soon as its segments are known, which can be after a reconnect. */
function watchAlternate(
  { session, liveData }: RouteServices,
  route: Route,
  dispatch: Dispatch
): Unsubscribe {
  let stopConditions: Unsubscribe | undefined;
  const observer = new QueryObserver(
    session.queryClient,
    getRouteSegmentsQuery(session.api, route)
  );
  function addAlternate() {
    const segments = observer.getCurrentResult().data;
    if (!segments || stopConditions) return;
    dispatch({ type: 'alternate', path: createRoutePath(route, segments) });
    stopConditions = watchConditions(liveData, route, dispatch);
  }
  const stopObserver = observer.subscribe(addAlternate);
  addAlternate();
  return () => {
    stopObserver();
    stopConditions?.();
  };
}
