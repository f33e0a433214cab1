// Connects everything that feeds a drive: fixes, ticks, live data and settings.
import { QueryObserver } from '@tanstack/react-query';

import { createRoutePath } from '../../drive/driveRoute';
import type { DriveInput, Route, RoutePath } from '../../drive/types';
import { listAlternates, sortByEstimate } from '../../helpers/routeRanking';
import { SECOND_MS, toEpochMs } from '../../helpers/time';
import type { PlatformServices, Unsubscribe } from '../../platform';
import { getCurrentUserQuery } from '../currentUser';
import type { LiveData } from '../liveData';
import { getRouteSegmentsQuery, getRoutesQuery } from '../routes';
import type { UserSession } from '../SessionManager';

const TICK_INTERVAL_MS = SECOND_MS;
/** The fastest alternates are watched; each costs subscriptions and requests. */
export const MAX_WATCHED_ALTERNATE_COUNT = 5;
const BACKGROUND_NOTIFICATION = {
  title: 'Drive in progress',
  body: 'Covey is watching the road ahead.',
};

export interface DriveServices {
  platform: PlatformServices;
  session: UserSession;
  liveData: LiveData;
}

type Dispatch = (input: DriveInput) => void;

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

export function listCachedAlternates(
  { api, queryClient }: UserSession,
  route: Route
) {
  const routes = queryClient.getQueryData(getRoutesQuery(api).queryKey) ?? [];
  return sortByEstimate(listAlternates(route, routes));
}

/** Calls `dispatch` with every input of a drive until unsubscribed. */
export function connectDriveInputs(
  services: DriveServices,
  { route }: RoutePath,
  dispatch: Dispatch
): Unsubscribe[] {
  const { platform, session, liveData } = services;
  const { realtime } = liveData;
  const dispatchConnection = (isConnected: boolean) =>
    dispatch({ type: 'connection', isConnected });
  dispatchConnection(realtime.isConnected());
  return [
    realtime.onConnectionChange(dispatchConnection),
    platform.clock.setInterval(
      () => dispatch({ type: 'tick' }),
      TICK_INTERVAL_MS
    ),
    watchLocation(platform, dispatch),
    watchSettings(session, dispatch),
    watchConditions(liveData, route, dispatch),
    ...listCachedAlternates(session, route)
      .slice(0, MAX_WATCHED_ALTERNATE_COUNT)
      .map(alternate => watchAlternate(services, alternate, dispatch)),
  ];
}

/** Without the permission, it starts when the user returns from the settings with it. */
function watchLocation(
  { appLifecycle, location }: PlatformServices,
  dispatch: Dispatch
) {
  let stopFixes: Unsubscribe | undefined;
  let isStopped = false;
  async function startIfPermitted() {
    const isGranted = (await location.getPermission()) === 'granted';
    if (!isGranted || isStopped) return;
    stopFixes ??= location.watchFixes(fix => dispatch({ type: 'fix', fix }));
    await location.startBackgroundSession(BACKGROUND_NOTIFICATION);
  }
  // A refused background session is requested again on the next return.
  const start = () => void startIfPermitted().catch(() => undefined);
  start();
  const stopLifecycle = appLifecycle.onForegroundChange(isForeground => {
    if (isForeground) start();
  });
  return () => {
    isStopped = true;
    stopLifecycle();
    stopFixes?.();
    location.stopBackgroundSession().catch(() => undefined);
  };
}

export function getCachedUser({ api, queryClient, initialUser }: UserSession) {
  return (
    queryClient.getQueryData(getCurrentUserQuery(api).queryKey) ?? initialUser
  );
}

export function getDriveSettings(session: UserSession) {
  const { alertDistanceMi, sharingEnabled, suspended } = getCachedUser(session);
  return { alertDistanceMi, sharingEnabled: sharingEnabled && !suspended };
}

function watchSettings(session: UserSession, dispatch: Dispatch): Unsubscribe {
  let { audioEnabled } = getCachedUser(session);
  const query = { ...getCurrentUserQuery(session.api), enabled: false };
  return new QueryObserver(session.queryClient, query).subscribe(() => {
    dispatch({ type: 'settings', settings: getDriveSettings(session) });
    if (getCachedUser(session).audioEnabled === audioEnabled) return;
    audioEnabled = !audioEnabled;
    dispatch({ type: 'mute', isMuted: !audioEnabled });
  });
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
  { session, liveData }: DriveServices,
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
