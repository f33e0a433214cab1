// The one store for server data, kept on the device for use offline.
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  focusManager,
  onlineManager,
  type Query,
  QueryClient,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../helpers/time';
import type {
  Clock,
  KeyValueStore,
  PlatformServices,
  Unsubscribe,
} from '../platform';

/** Change it when the shape of cached data changes; older caches are discarded. */
export const CACHE_FORMAT_VERSION = '1';
const CACHE_LIFETIME_MS = 14 * DAY_MS;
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

/**
 * Unlike the library's default, this keeps data whose last refetch failed. It
 * drops old data itself, because `gcTime` starts again with every launch.
 */
function shouldSaveQuery(query: Query): boolean {
  const { data, dataUpdatedAt } = query.state;
  const isInUse =
    query.isActive() || Date.now() - dataUpdatedAt < CACHE_LIFETIME_MS;
  return data !== undefined && isInUse && !query.meta?.isTransient;
}

/** Loads the saved cache, then saves every change until unsubscribed. */
export async function persistQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStore
): Promise<Unsubscribe> {
  const persister = createAsyncStoragePersister({ storage, key: 'queries' });
  const options = { queryClient, persister, buster: CACHE_FORMAT_VERSION };
  // The library removes an unreadable cache before it rejects.
  await persistQueryClientRestore({
    ...options,
    maxAge: CACHE_LIFETIME_MS,
  }).catch(() => undefined);
  // Saving is throttled, so the last changes before the app closed may be missing.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: shouldSaveQuery },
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
