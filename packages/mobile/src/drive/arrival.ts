// Decides when the driver has arrived and when a drive ends by itself.
import { getDistanceMi } from '../helpers/geometry';
import { getPointAtOffset } from '../helpers/polyline';
import { HOUR_MS, MINUTE_MS } from '../helpers/time';
import type { DriveState, Transition } from './types';

/** Covers the parking lot of a destination. */
const DESTINATION_RADIUS_MI = 0.15;
/** Keeps the start of a round trip from counting as its destination. */
const MAX_REMAINING_AT_DESTINATION_MI = 0.5;
const DESTINATION_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;
const OFF_ROUTE_IDLE_TIMEOUT_MS = 15 * MINUTE_MS;
/** Longer than a freeway closure, yet it ends a forgotten drive. */
const ON_ROUTE_IDLE_TIMEOUT_MS = 2 * HOUR_MS;

export function isNearDestination({ active, motion, progress }: DriveState) {
  const { line } = active;
  const destination = getPointAtOffset(line, line.lengthMi);
  if (
    !motion.fix ||
    getDistanceMi(motion.fix, destination) > DESTINATION_RADIUS_MI
  ) {
    return false;
  }
  return progress.status === 'onRoute'
    ? line.lengthMi - progress.offsetMi <= MAX_REMAINING_AT_DESTINATION_MI
    : progress.distanceMi > MAX_REMAINING_AT_DESTINATION_MI;
}

function getIdleTimeoutMs(state: DriveState): number {
  if (isNearDestination(state)) return DESTINATION_IDLE_TIMEOUT_MS;
  return state.progress.status === 'onRoute'
    ? ON_ROUTE_IDLE_TIMEOUT_MS
    : OFF_ROUTE_IDLE_TIMEOUT_MS;
}

/** Measures idle time from the last movement, so a garage without GPS also ends it. */
export function isIdleTimeoutReached(state: DriveState): boolean {
  return state.nowMs - state.motion.lastMovedAtMs >= getIdleTimeoutMs(state);
}

export function endWhenIdle(state: DriveState): Transition {
  return {
    state,
    effects: isIdleTimeoutReached(state) ? [{ type: 'end' }] : [],
  };
}
