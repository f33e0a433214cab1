// Live server data for screens and for code outside React, over one socket.
import type { QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '../platform';
import type { ApiClient } from './ApiClient';
import { getRouteIncidentsQuery } from './liveIncidents';
import {
  getWatchKey,
  type LiveQuery,
  LiveQueryWatcher,
} from './realtime/LiveQueryWatcher';
import { RealtimeClient } from './realtime/RealtimeClient';
import type { SocketPlatform } from './realtime/ReconnectingSocket';
import type { Schemas } from './schemas';
import { getRouteSpeedsQuery, type WatchedRoute } from './traffic';

export class LiveData {
  readonly realtime: RealtimeClient;
  private readonly watchers = new Map<string, LiveQueryWatcher<unknown>>();

  constructor(
    private readonly platform: SocketPlatform,
    private readonly api: ApiClient,
    private readonly queryClient: QueryClient
  ) {
    this.realtime = new RealtimeClient(platform, api);
  }

  watchRouteSpeeds(
    route: WatchedRoute,
    listener: (speeds: Schemas['RouteSpeeds']) => void
  ): Unsubscribe {
    return this.watch(getRouteSpeedsQuery(this.api, route), listener);
  }

  watchRouteIncidents(
    route: WatchedRoute,
    listener: (incidents: Schemas['Incident'][]) => void
  ): Unsubscribe {
    return this.watch(getRouteIncidentsQuery(this.api, route), listener);
  }

  /**
   * Keeps `query` current in the cache until the returned function is called.
   * `listener` receives the cached data at once, if any, and then each change.
   */
  watch<Data>(
    query: LiveQuery<Data>,
    listener: (data: Data) => void = () => undefined
  ): Unsubscribe {
    const { realtime, queryClient, watchers } = this;
    const { clock } = this.platform;
    const key = getWatchKey(query);
    const watcher =
      (watchers.get(key) as LiveQueryWatcher<Data> | undefined) ??
      new LiveQueryWatcher(query, { realtime, queryClient, clock });
    watchers.set(key, watcher as LiveQueryWatcher<unknown>);

    const stopListening = watcher.changes.subscribe(data => listener(data));
    const data = watcher.getData();
    if (data !== undefined) listener(data);
    return () => {
      stopListening();
      if (
        watcher.changes.listenerCount === 0 &&
        watchers.get(key) === watcher
      ) {
        watchers.delete(key);
        watcher.stop();
      }
    };
  }
}
