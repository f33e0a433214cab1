// Connects everything that feeds a drive: fixes, ticks, live data and settings.
import { QueryObserver } from '@tanstack/react-query';

import type { RoutePath } from '../../drive/types';
import { SECOND_MS } from '../../helpers/time';
import type { PlatformServices, Unsubscribe } from '../../platform';
import { getCurrentUserQuery } from '../currentUser';
import type { LiveData } from '../liveData';
import type { UserSession } from '../SessionManager';
import { type Dispatch, watchRoutes } from './routeInputs';

const TICK_INTERVAL_MS = SECOND_MS;
const BACKGROUND_NOTIFICATION = {
  title: 'Drive in progress',
  body: 'Covey is watching the road ahead.',
};

export interface DriveServices {
  platform: PlatformServices;
  session: UserSession;
  liveData: LiveData;
}

/** Calls `dispatch` with every input of a drive until unsubscribed. */
export function connectDriveInputs(
  services: DriveServices,
  { route }: RoutePath,
  getActiveRouteId: () => string | undefined,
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
    watchRoutes(services, route, getActiveRouteId, dispatch),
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
    const isRefused = await location
      .startBackgroundSession(BACKGROUND_NOTIFICATION)
      .then(
        () => false,
        () => true
      );
    if (!isStopped) dispatch({ type: 'backgroundSession', isRefused });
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
