// Keeps the query cache on the device for use offline. Each query is a storage
// value of its own, because Android cannot read back a value over 2 MB.
import type {
  QueryCacheNotifyEvent,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';

import type { Unsubscribe } from '../platform';
import { CACHE_LIFETIME_MS } from './queryCache';
import type { UserStore } from './UserStore';

/** Change it when the shape of cached data changes; older data is discarded. */
const CACHE_FORMAT_VERSION = 1;
const KEY_PREFIX = 'query:';

interface SavedQuery {
  formatVersion: number;
  queryKey: QueryKey;
  data: unknown;
  updatedAtMs: number;
}

/** Loads the saved queries, then saves every change until unsubscribed. */
export async function persistQueryCache(
  queryClient: QueryClient,
  store: UserStore
): Promise<Unsubscribe> {
  const keys = await store.getAllKeys();
  await Promise.all(
    keys
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => restoreQuery(queryClient, store, key))
  );
  // Socket events were missed while the app was not running.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  // After a failed write the data is still served from memory.
  return queryClient
    .getQueryCache()
    .subscribe(event => void saveChange(store, event).catch(() => undefined));
}

/** Removes a value that is unreadable, of another format or too old. */
async function restoreQuery(
  queryClient: QueryClient,
  store: UserStore,
  key: string
): Promise<void> {
  const saved = await store.getJson<SavedQuery>(key).catch(() => undefined);
  const isUsable =
    saved?.formatVersion === CACHE_FORMAT_VERSION &&
    Date.now() - saved.updatedAtMs <= CACHE_LIFETIME_MS;
  if (!isUsable) return store.removeItem(key);
  queryClient.setQueryData(saved.queryKey, saved.data, {
    updatedAt: saved.updatedAtMs,
  });
}

async function saveChange(
  store: UserStore,
  event: QueryCacheNotifyEvent
): Promise<void> {
  const { query } = event;
  if (query.meta?.isTransient) return;
  const key = KEY_PREFIX + query.queryHash;
  if (event.type === 'removed') return store.removeItem(key);
  if (event.type !== 'updated' || event.action.type !== 'success') return;
  await store.setJson(key, {
    formatVersion: CACHE_FORMAT_VERSION,
    queryKey: query.queryKey as QueryKey,
    data: query.state.data,
    updatedAtMs: query.state.dataUpdatedAt,
  } satisfies SavedQuery);
}
