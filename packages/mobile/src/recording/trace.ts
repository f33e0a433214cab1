// Decides which GPS fixes become part of a recorded route.
import { getDistanceMi, METERS_PER_MILE } from '../helpers/geometry';
import { HOUR_MS, toEpochMs } from '../helpers/time';
import type { LocationFix } from '../platform';
import type { Schemas } from '../services/schemas';

export const MAX_ACCURACY_M = 50;
const MAX_PLAUSIBLE_MPH = 130;
/** Shorter moves are noise, as are moves within twice the fix's accuracy. */
const MIN_STEP_M = 15;
/** The radius within which a phone that reports no speed is drifting. */
const PARKED_DRIFT_M = 50;
const PARKED_SPEED_MPS = 0.5;
export const MIN_RECORDING_MI = 0.3;
const MIN_FIX_COUNT = 10;
export const MAX_FIX_COUNT = 14_400;

export interface Trace {
  fixes: readonly Schemas['Fix'][];
  lengthMi: number;
}

export const EMPTY_TRACE: Trace = { fixes: [], lengthMi: 0 };

function isMovement(lastFix: Schemas['Fix'], fix: LocationFix): boolean {
  const elapsedMs = fix.timestampMs - toEpochMs(lastFix.recordedAt);
  const distanceMi = getDistanceMi(lastFix, fix);
  const isParked = fix.speedMps !== null && fix.speedMps < PARKED_SPEED_MPS;
  const minStepM = Math.max(
    isParked ? PARKED_DRIFT_M : MIN_STEP_M,
    2 * fix.accuracyM
  );
  return (
    elapsedMs > 0 &&
    distanceMi * METERS_PER_MILE >= minStepM &&
    distanceMi / (elapsedMs / HOUR_MS) <= MAX_PLAUSIBLE_MPH
  );
}

/**
 * Returns `trace` itself when `fix` is inaccurate, older than `startedAtMs` or
 * the last fix, an impossible jump, or drift while parked.
 */
export function appendFix(
  trace: Trace,
  fix: LocationFix,
  startedAtMs: number
): Trace {
  const { lat, lng, accuracyM, timestampMs } = fix;
  const lastFix = trace.fixes.at(-1);
  const isUsable =
    accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M && timestampMs >= startedAtMs;
  if (!isUsable || (lastFix && !isMovement(lastFix, fix))) return trace;
  return {
    fixes: [
      ...trace.fixes,
      { lat, lng, accuracyM, recordedAt: new Date(timestampMs).toISOString() },
    ],
    lengthMi: trace.lengthMi + (lastFix ? getDistanceMi(lastFix, fix) : 0),
  };
}

export function isTooShort(trace: Trace): boolean {
  return (
    trace.lengthMi < MIN_RECORDING_MI || trace.fixes.length < MIN_FIX_COUNT
  );
}
