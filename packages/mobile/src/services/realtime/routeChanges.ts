// Signals when a reply that the server computes from live data needs a refetch.
import { SECOND_MS } from '../../helpers/time';
import type { Clock, Unsubscribe } from '../../platform';
import type { WatchedRoute } from '../traffic';
import {
  getCommunityChannel,
  listIncidentChannels,
  listSegmentChannels,
} from './channels';
import type { RealtimeClient, RealtimeEvent } from './RealtimeClient';

/** Speeds change every few seconds in a rush hour. */
export const ROUTE_CHANGE_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Calls `listener` once subscribed, at once for a new incident on `routes`, and
 * at most every ROUTE_CHANGE_INTERVAL_MS for their other changes.
 */
export function watchRouteChanges(
  { realtime, clock }: { realtime: RealtimeClient; clock: Clock },
  routes: readonly WatchedRoute[],
  listener: () => void
): Unsubscribe {
  const segmentIds = new Set(routes.flatMap(route => route.segmentIds));
  const throttled = throttle(listener, clock);
  const stopListening = realtime.onEvent(event => {
    if (!isRelated(event, segmentIds)) return;
    if (event.type === 'incident_new') listener();
    else throttled.call();
  });
  const subscription = realtime.subscribe(
    [
      ...listSegmentChannels([...segmentIds]),
      ...listIncidentChannels(routes.flatMap(route => route.regions)),
      ...routes.map(route => getCommunityChannel(route.id)),
    ],
    listener
  );
  return () => {
    subscription.cancel();
    stopListening();
    throttled.cancel();
  };
}

function isRelated(event: RealtimeEvent, segmentIds: ReadonlySet<string>) {
  switch (event.type) {
    case 'segment_speed':
      return event.speeds.some(speed => segmentIds.has(speed.segmentId));
    case 'incident_new':
    case 'incident_update':
      return event.incident.segmentIds.some(id => segmentIds.has(id));
    case 'incident_removed':
      // A removal names no segments.
      return true;
    case 'community_update':
      return event.daily !== undefined;
    case 'heartbeat':
      return false;
  }
}

/** Runs the first call at once, and later ones together when the interval ends. */
function throttle(action: () => void, clock: Clock) {
  let allowedAtMs = 0;
  let cancelTimer: Unsubscribe | undefined;
  const cancel = () => {
    cancelTimer?.();
    cancelTimer = undefined;
  };
  const run = () => {
    cancel();
    allowedAtMs = clock.now() + ROUTE_CHANGE_INTERVAL_MS;
    action();
  };
  const call = () => {
    const delayMs = allowedAtMs - clock.now();
    if (delayMs <= 0) run();
    else cancelTimer ??= clock.setTimeout(run, delayMs);
  };
  return { call, cancel };
}
