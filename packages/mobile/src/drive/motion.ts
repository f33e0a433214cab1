// Filters GPS fixes and derives the speed and heading from them.
import {
  getBearingDeg,
  getDistanceMi,
  METERS_PER_MILE,
  MPH_PER_METER_PER_SECOND,
} from '../helpers/geometry';
import { HOUR_MS, SECOND_MS } from '../helpers/time';
import type { LocationFix } from '../platform';
import { MAX_ACCURACY_M } from '../recording/trace';
import type { Motion } from './types';

const MAX_FIX_AGE_MS = 30 * SECOND_MS;
/** Fixes arrive once a second; after this long one counts as missing. */
export const FIX_TIMEOUT_MS = 2.5 * SECOND_MS;
export const MAX_PLAUSIBLE_MPH = 120;
/** A position that persists this long after a jump is accepted. */
const JUMP_REJECTION_MS = 5 * SECOND_MS;
const BASELINE_DURATION_MS = 5 * SECOND_MS;
/** Without a reported speed, a standstill needs a baseline at least this long. */
const MIN_STANDSTILL_BASELINE_MS = 3 * SECOND_MS;
const MIN_NOISE_M = 15;
const STOPPED_BELOW_MPH = 1;
/** Above walking pace. Slower movement has no reliable heading. */
export const DRIVING_ABOVE_MPH = 5;

export function createMotion(nowMs: number): Motion {
  return {
    fix: null,
    fixReceivedAtMs: nowMs,
    baselineFixes: [],
    speedMph: null,
    lastSpeedMph: 0,
    headingDeg: null,
    lastHeadingDeg: null,
    stoppedSinceMs: null,
    lastMovedAtMs: nowMs,
  };
}

/** Rejects a fix that is inaccurate, stale, out of order or an impossible jump. */
export function isValidFix(motion: Motion, fix: LocationFix, nowMs: number) {
  const isUsable =
    fix.accuracyM >= 0 &&
    fix.accuracyM <= MAX_ACCURACY_M &&
    nowMs - fix.timestampMs <= MAX_FIX_AGE_MS;
  if (!isUsable || !motion.fix) return isUsable;
  const elapsedMs = fix.timestampMs - motion.fix.timestampMs;
  if (elapsedMs <= 0) return false;
  const reachMi =
    (MAX_PLAUSIBLE_MPH * elapsedMs) / HOUR_MS + getNoiseMi(motion.fix, fix);
  return (
    elapsedMs >= JUMP_REJECTION_MS || getDistanceMi(motion.fix, fix) <= reachMi
  );
}

/** Returns the displacement between two fixes that noise alone can explain. */
function getNoiseMi(first: LocationFix, second: LocationFix): number {
  const noiseM = Math.max(MIN_NOISE_M, first.accuracyM + second.accuracyM);
  return noiseM / METERS_PER_MILE;
}

/** Applies a fix that `isValidFix` accepted. */
export function applyFix(
  motion: Motion,
  fix: LocationFix,
  nowMs: number
): Motion {
  const baselineFixes = motion.baselineFixes.filter(
    ({ timestampMs }) => fix.timestampMs - timestampMs <= BASELINE_DURATION_MS
  );
  // The latest earlier fix that is too far away to be the same position.
  const origin = [...baselineFixes]
    .reverse()
    .find(other => getDistanceMi(other, fix) > getNoiseMi(other, fix));
  const reportedMph = (fix.speedMps ?? -1) * MPH_PER_METER_PER_SECOND;
  const speedMph =
    reportedMph > 0
      ? reportedMph
      : deriveSpeedMph(fix, origin, baselineFixes[0]);
  const isDriving = speedMph !== null && speedMph > DRIVING_ABOVE_MPH;
  const isStopped = speedMph !== null && speedMph < STOPPED_BELOW_MPH;
  const headingDeg = isDriving ? getHeadingDeg(fix, origin) : null;
  const { stoppedSinceMs } = expireMotion(motion, nowMs);
  return {
    fix,
    fixReceivedAtMs: nowMs,
    // A reported speed restarts the baseline, so that a 0 after braking is believed.
    baselineFixes: reportedMph > 0 ? [fix] : [...baselineFixes, fix],
    speedMph,
    lastSpeedMph: speedMph ?? motion.lastSpeedMph,
    headingDeg,
    lastHeadingDeg: headingDeg ?? motion.lastHeadingDeg,
    stoppedSinceMs: isStopped ? (stoppedSinceMs ?? nowMs) : null,
    lastMovedAtMs: isDriving ? nowMs : motion.lastMovedAtMs,
  };
}

/** Phones report -1 or 0 for an unknown speed, so displacement overrules both. */
function deriveSpeedMph(
  fix: LocationFix,
  origin: LocationFix | undefined,
  oldestFix: LocationFix | undefined
): number | null {
  if (origin) {
    const elapsedHours = (fix.timestampMs - origin.timestampMs) / HOUR_MS;
    return getDistanceMi(origin, fix) / elapsedHours;
  }
  if (!oldestFix) return null;
  const baselineMs = fix.timestampMs - oldestFix.timestampMs;
  return fix.speedMps === 0 || baselineMs >= MIN_STANDSTILL_BASELINE_MS
    ? 0
    : null;
}

function getHeadingDeg(fix: LocationFix, origin: LocationFix | undefined) {
  const hasReportedCourse =
    (fix.speedMps ?? 0) > 0 && (fix.headingDeg ?? -1) >= 0;
  if (hasReportedCourse) return fix.headingDeg;
  return origin ? getBearingDeg(origin, fix) : null;
}

/** Forgets the speed when a fix is missing. */
export function expireMotion(motion: Motion, nowMs: number): Motion {
  const isCurrent = nowMs - motion.fixReceivedAtMs <= FIX_TIMEOUT_MS;
  return isCurrent || motion.speedMph === null
    ? motion
    : { ...motion, speedMph: null, stoppedSinceMs: null };
}
