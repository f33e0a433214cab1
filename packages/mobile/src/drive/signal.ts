// Handles missing fixes and a lost connection: extrapolates in a tunnel and
// otherwise says so once, because silence sounds like a clear road.
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../helpers/time';
import { isNearDestination } from './arrival';
import { sliceSegments } from './driveRoute';
import { expireMotion, FIX_TIMEOUT_MS } from './motion';
import type { DriveState, GpsStatus, Outage, Transition } from './types';

const MAX_EXTRAPOLATION_MS = 60 * SECOND_MS;
const GPS_LOST_AFTER_MS = 15 * SECOND_MS;
/** A first fix takes longer, above all in a garage. */
const GPS_ACQUISITION_TIMEOUT_MS = 45 * SECOND_MS;
/** Longer than a reconnect between two cell towers. */
const CONNECTION_LOST_AFTER_MS = 30 * SECOND_MS;
/** Keeps a signal that comes and goes from being announced each time. */
const OUTAGE_NOTICE_INTERVAL_MS = 10 * MINUTE_MS;
/** Fixes stop up to this far before a tunnel's portal. */
const TUNNEL_APPROACH_MI = 0.1;

export function updateGpsStatus(state: DriveState): Transition {
  const gpsStatus = getGpsStatus(state);
  const motion = expireMotion(state.motion, state.nowMs);
  const progress =
    gpsStatus === 'tunnel' ? extrapolateProgress(state) : state.progress;
  return { state: { ...state, gpsStatus, motion, progress }, effects: [] };
}

function getGpsStatus(state: DriveState): GpsStatus {
  const gapMs = state.nowMs - state.motion.fixReceivedAtMs;
  if (!state.motion.fix) {
    return gapMs < GPS_ACQUISITION_TIMEOUT_MS ? 'acquiring' : 'lost';
  }
  if (
    gapMs > FIX_TIMEOUT_MS &&
    gapMs <= MAX_EXTRAPOLATION_MS &&
    isAtTunnel(state)
  ) {
    return 'tunnel';
  }
  return gapMs < GPS_LOST_AFTER_MS ? 'ok' : 'lost';
}

function isAtTunnel({ active, progress }: DriveState): boolean {
  const { status, matchedOffsetMi } = progress;
  return (
    status === 'onRoute' &&
    sliceSegments(
      active,
      matchedOffsetMi,
      matchedOffsetMi + TUNNEL_APPROACH_MI
    ).some(segment => segment.isTunnel)
  );
}

function extrapolateProgress({ active, motion, nowMs, progress }: DriveState) {
  const elapsedHours = (nowMs - progress.matchedAtMs) / HOUR_MS;
  const offsetMi =
    progress.matchedOffsetMi + motion.lastSpeedMph * elapsedHours;
  return { ...progress, offsetMi: Math.min(active.line.lengthMi, offsetMi) };
}

/** Whether `progress.offsetMi` is recent enough to measure distances from. */
export function isOffsetKnown({ gpsStatus, nowMs, progress }: DriveState) {
  return (
    progress.status === 'onRoute' &&
    (gpsStatus === 'tunnel' || nowMs - progress.matchedAtMs < GPS_LOST_AFTER_MS)
  );
}

export function isConnectionLost({ disconnectedSinceMs, nowMs }: DriveState) {
  return (
    disconnectedSinceMs !== null &&
    nowMs - disconnectedSinceMs >= CONNECTION_LOST_AFTER_MS
  );
}

export function announceGpsLoss(state: DriveState): Transition {
  return state.gpsStatus === 'lost' && !isNearDestination(state)
    ? announceOutage(state, 'gpsLost', state.motion.fixReceivedAtMs)
    : { state, effects: [] };
}

export function announceConnectionLoss(state: DriveState): Transition {
  return isConnectionLost(state)
    ? announceOutage(state, 'connectionLost', state.disconnectedSinceMs ?? 0)
    : { state, effects: [] };
}

/** Announces a refusal once, until a later background session has started. */
export function updateBackgroundStatus(
  state: DriveState,
  isBackgroundRefused: boolean
): Transition {
  const isNewRefusal = isBackgroundRefused && !state.isBackgroundRefused;
  return {
    state: { ...state, isBackgroundRefused },
    effects: isNewRefusal
      ? [{ type: 'notice', notice: 'backgroundRefused' }]
      : [],
  };
}

function announceOutage(
  state: DriveState,
  outage: Outage,
  sinceMs: number
): Transition {
  const announcedAtMs = state.outageAnnouncedAtMs[outage] ?? -Infinity;
  if (
    announcedAtMs > sinceMs ||
    state.nowMs - announcedAtMs < OUTAGE_NOTICE_INTERVAL_MS
  ) {
    return { state, effects: [] };
  }
  const outageAnnouncedAtMs = {
    ...state.outageAnnouncedAtMs,
    [outage]: state.nowMs,
  };
  return {
    state: { ...state, outageAnnouncedAtMs },
    effects: [{ type: 'notice', notice: outage }],
  };
}
