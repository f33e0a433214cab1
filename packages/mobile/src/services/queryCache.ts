// The one store for server data.
import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../helpers/time';
import type { Clock, PlatformServices } from '../platform';

export const CACHE_LIFETIME_MS = 14 * DAY_MS;
const DEFAULT_STALE_TIME_MS = 15 * SECOND_MS;

/** Query options for data that is of no use offline, such as search results. */
export const TRANSIENT_QUERY = {
  gcTime: MINUTE_MS,
  meta: { isTransient: true },
};

/**
 * Requests are attempted once, also offline, so that a screen reports a failure
 * at once instead of waiting. Queries run again on reconnection and on focus.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        staleTime: DEFAULT_STALE_TIME_MS,
        gcTime: CACHE_LIFETIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Converts a time of the system clock, which TanStack Query uses, to `clock`. */
export function toClockTime(systemTimeMs: number, clock: Clock): number {
  return systemTimeMs + clock.now() - Date.now();
}

/** Tells TanStack Query when the phone is online and the app is in front. */
export function connectQueryManagers({
  connectivity,
  appLifecycle,
}: PlatformServices): void {
  onlineManager.setEventListener(setOnline => {
    setOnline(connectivity.isOnline());
    return connectivity.onOnlineChange(setOnline);
  });
  focusManager.setEventListener(setFocused =>
    appLifecycle.onForegroundChange(setFocused)
  );
}
