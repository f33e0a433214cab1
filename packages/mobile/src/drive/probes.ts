// Shares the mean speed every 30 seconds. Only a fix triggers a probe, so none
// is repeated or sent from an extrapolated position.
import { HOUR_MS, SECOND_MS } from '../helpers/time';
import { sliceSegments } from './driveRoute';
import { MAX_PLAUSIBLE_MPH } from './motion';
import type { DriveState, Probe, ProbeWindow, Transition } from './types';

const PROBE_INTERVAL_MS = 30 * SECOND_MS;
const MIN_PROBE_SPEED_MPH = 3;
/** After a longer gap in fixes, what was driven in it is unknown. */
const MAX_FIX_GAP_MS = 60 * SECOND_MS;
/** A longer standstill is a parked car, not traffic. */
const MAX_PROBE_WINDOW_MS = 10 * 60 * SECOND_MS;
/** The limit of `ProbeMessage.segmentIds`. */
const MAX_PROBE_SEGMENT_COUNT = 60;

/** Extends the probe window by the fix that led from `previous` to `state`. */
export function updateProbe(
  state: DriveState,
  previous: DriveState
): Transition {
  const { motion, nowMs, probeWindow, progress } = state;
  if (!state.settings.sharingEnabled) {
    return { state: { ...state, probeWindow: null }, effects: [] };
  }
  const isDriving = (motion.speedMph ?? 0) > MIN_PROBE_SPEED_MPH;
  const isContinuous =
    probeWindow !== null &&
    nowMs - probeWindow.updatedAtMs <= MAX_FIX_GAP_MS &&
    nowMs - probeWindow.startedAtMs <= MAX_PROBE_WINDOW_MS;
  if (!isContinuous) {
    // The wait before pulling away is not part of the traffic's speed.
    const nextWindow = isDriving ? openWindow(state) : null;
    return { state: { ...state, probeWindow: nextWindow }, effects: [] };
  }

  const segmentIds = appendSegmentIds(probeWindow.segmentIds, state, previous);
  const durationMs = nowMs - probeWindow.startedAtMs;
  const isDue = durationMs >= PROBE_INTERVAL_MS && isDriving;
  const location = isDue ? getProbeLocation(state, segmentIds) : null;
  if (!location) {
    const nextWindow = { ...probeWindow, segmentIds, updatedAtMs: nowMs };
    return { state: { ...state, probeWindow: nextWindow }, effects: [] };
  }
  const distanceMi = progress.distanceMi - probeWindow.startDistanceMi;
  const mph = Math.min(MAX_PLAUSIBLE_MPH, (distanceMi / durationMs) * HOUR_MS);
  return {
    state: { ...state, probeWindow: openWindow(state) },
    effects: [
      { type: 'probe', probe: { ...location, mph: Math.round(mph * 10) / 10 } },
    ],
  };
}

function openWindow({ nowMs, progress }: DriveState): ProbeWindow {
  return {
    startedAtMs: nowMs,
    startDistanceMi: progress.distanceMi,
    updatedAtMs: nowMs,
    segmentIds: [],
  };
}

/** Restarts the list when the car did not drive along the route since `previous`. */
function appendSegmentIds(
  segmentIds: readonly string[],
  { active, progress }: DriveState,
  previous: DriveState
): readonly string[] {
  if (progress.status !== 'onRoute') return [];
  if (progress.missCount > 0) return segmentIds;
  const isTracked =
    previous.active.route.id === active.route.id &&
    previous.progress.status === 'onRoute' &&
    previous.progress.missCount === 0;
  const fromMi = (isTracked ? previous.progress : progress).matchedOffsetMi;
  const drivenIds = isTracked ? [...segmentIds] : [];
  for (const { segmentId } of sliceSegments(
    active,
    fromMi,
    progress.matchedOffsetMi
  )) {
    if (
      segmentId !== undefined &&
      segmentId !== drivenIds[drivenIds.length - 1]
    ) {
      drivenIds.push(segmentId);
    }
  }
  return drivenIds.slice(-MAX_PROBE_SEGMENT_COUNT);
}

function getProbeLocation(
  { motion, progress }: DriveState,
  segmentIds: readonly string[]
): Omit<Probe, 'mph'> | null {
  if (progress.status === 'onRoute') {
    const isMatched = progress.missCount === 0 && segmentIds.length > 0;
    return isMatched ? { segmentIds: [...segmentIds] } : null;
  }
  const { fix, headingDeg } = motion;
  return fix && headingDeg !== null
    ? { position: { lat: fix.lat, lng: fix.lng, headingDeg } }
    : null;
}
