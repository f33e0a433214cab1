// The part of a drive that is saved on the device, to resume after a restart.
import { MINUTE_MS } from '../helpers/time';
import { isIdleTimeoutReached } from './arrival';
import { createMotion } from './motion';
import { createDriveState } from './stepDrive';
import type { DriveSettings, DriveState, RoutePath } from './types';

/** A drive that was not running for this long is over. */
export const MAX_RESUME_GAP_MS = 30 * MINUTE_MS;

export type DriveSnapshot = ReturnType<typeof createSnapshot>;

export function createSnapshot(state: DriveState) {
  const { tripId, startedAtMs, nowMs, departureEstimates, isMuted } = state;
  const { history, motion, progress } = state;
  return {
    routeId: state.active.route.id,
    state: {
      tripId,
      startedAtMs,
      nowMs,
      departureEstimates,
      isMuted,
      history,
      motion,
      progress,
    },
  };
}

/** Returns the state as it was when `snapshot` was saved, without live data. */
export function restoreSnapshot(
  snapshot: DriveSnapshot,
  path: RoutePath,
  settings: DriveSettings
): DriveState {
  return {
    ...createDriveState({ ...snapshot.state, path, settings }),
    ...snapshot.state,
  };
}

/** Continues `restored` at `nowMs`, or returns null when that drive is over. */
export function resumeDrive(
  restored: DriveState,
  nowMs: number
): DriveState | null {
  const isOver =
    nowMs - restored.nowMs > MAX_RESUME_GAP_MS ||
    isIdleTimeoutReached({ ...restored, nowMs });
  return isOver ? null : { ...restored, nowMs, motion: createMotion(nowMs) };
}
