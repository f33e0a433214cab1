// Keeps one cached REST reply current with socket events.
import {
  hashKey,
  type QueryClient,
  type QueryKey,
  type QueryMeta,
  QueryObserver,
  queryOptions,
} from '@tanstack/react-query';

import { MINUTE_MS } from '../../helpers/time';
import type { Clock, Unsubscribe } from '../../platform';
import { Emitter } from '../../platform/Emitter';
import type {
  RealtimeClient,
  RealtimeEvent,
  Subscription,
} from './RealtimeClient';

export const POLL_INTERVAL_MS = MINUTE_MS;

export interface LiveQuery<Data> {
  queryKey: QueryKey;
  channels: readonly string[];
  /** What else `applyEvent` depends on. A new value starts a new watcher. */
  filterKey?: unknown;
  fetchSnapshot(): Promise<Data>;
  /** Receives every event of the socket. Returns `data` itself for no change. */
  applyEvent(data: Data, event: RealtimeEvent): Data;
  /** Polls even while subscribed, because servers can lose an event. */
  isAlwaysPolled?: boolean;
  cacheOptions?: { gcTime: number; meta: QueryMeta };
}

interface LiveQueryDependencies {
  realtime: RealtimeClient;
  queryClient: QueryClient;
  clock: Clock;
}

/** Queries with equal keys share one watcher. */
export function getWatchKey(query: LiveQuery<unknown>): string {
  return hashKey([query.queryKey, query.channels, query.filterKey]);
}

/** A reply can predate the events that arrive during its request, so they are applied to it. */
export function getLiveQueryOptions<Data>(
  query: LiveQuery<Data>,
  realtime: RealtimeClient
) {
  return queryOptions({
    ...query.cacheOptions,
    queryKey: query.queryKey,
    queryFn: async () => {
      const events: RealtimeEvent[] = [];
      const stopRecording = realtime.onEvent(event => events.push(event));
      try {
        const snapshot: Data = await query.fetchSnapshot();
        return events.reduce(
          (data, event) => query.applyEvent(data, event),
          snapshot
        );
      } finally {
        stopRecording();
      }
    },
  });
}

/** Subscribes, refetches once subscribed, and polls while it is not in sync. */
export class LiveQueryWatcher<Data> {
  readonly changes = new Emitter<Data>();
  private readonly observer: QueryObserver<Data>;
  private readonly subscription: Subscription;
  private readonly cleanups: Unsubscribe[];
  private hasFetchedSinceConfirmation = false;

  constructor(
    private readonly query: LiveQuery<Data>,
    private readonly dependencies: LiveQueryDependencies
  ) {
    const { realtime, queryClient, clock } = dependencies;
    this.observer = new QueryObserver<Data>(queryClient, {
      ...getLiveQueryOptions(query, realtime),
      notifyOnChangeProps: ['data'],
    });
    this.subscription = realtime.subscribe(
      query.channels,
      () => void this.synchronize()
    );
    this.cleanups = [
      () => this.subscription.cancel(),
      realtime.onEvent(event => this.handleEvent(event)),
      clock.setInterval(() => this.poll(), POLL_INTERVAL_MS),
      this.observer.subscribe(({ data }) => {
        if (data !== undefined) this.changes.emit(data);
      }),
    ];
  }

  getData(): Data | undefined {
    return this.observer.getCurrentResult().data;
  }

  stop(): void {
    this.cleanups.splice(0).forEach(cleanup => cleanup());
  }

  private isInSync(): boolean {
    return this.subscription.isConfirmed() && this.hasFetchedSinceConfirmation;
  }

  private poll(): void {
    if (this.query.isAlwaysPolled || !this.isInSync()) void this.synchronize();
  }

  private async synchronize(): Promise<void> {
    this.hasFetchedSinceConfirmation = false;
    // A request in flight can predate the subscription, so another one follows it.
    if (this.observer.getCurrentResult().isFetching) {
      await this.observer.refetch({ cancelRefetch: false });
    }
    const isStopped = this.cleanups.length === 0;
    if (isStopped) return;
    const { isError } = await this.observer.refetch({ cancelRefetch: false });
    this.hasFetchedSinceConfirmation = !isError;
  }

  private handleEvent(event: RealtimeEvent): void {
    // A heartbeat says that nothing was missed, which is true only while in sync.
    if (event.type === 'heartbeat' && !this.isInSync()) return;
    const data = this.getData();
    if (data === undefined) return;
    const updatedData = this.query.applyEvent(data, event);
    if (updatedData !== data) {
      this.dependencies.queryClient.setQueryData(
        this.query.queryKey,
        updatedData
      );
    }
  }
}
