// Tracks the position along the active route: noise, loops, leaving and rejoining.
import { getDistanceMi, METERS_PER_MILE } from '../helpers/geometry';
import { HOUR_MS } from '../helpers/time';
import type { LocationFix } from '../platform';
import { switchRoute } from './alternates';
import { isNearDestination } from './arrival';
import { MAX_PLAUSIBLE_MPH } from './motion';
import { projectOntoLine } from './projection';
import type { DriveState, Progress, RoutePath, Transition } from './types';

/** Half the width of a freeway, added to a fix's accuracy. */
const ROAD_TOLERANCE_M = 35;
/** How far outside the reachable range a fix is still searched for. */
const SEARCH_MARGIN_MI = 0.05;
/** Wide enough for a heading that lags in a turn; excludes the opposite direction. */
const TRACKING_TOLERANCE_DEG = 100;
/** Narrow enough to exclude a road that crosses the route. */
const JOINING_TOLERANCE_DEG = 45;
const OFF_ROUTE_MISS_COUNT = 3;
/** Before this, a driver on an alternate can be on the way to the route's start. */
const MIN_DISTANCE_BEFORE_SWITCH_MI = 0.5;

export function createProgress(nowMs: number): Progress {
  return {
    status: 'joining',
    offsetMi: 0,
    matchedOffsetMi: 0,
    matchedAtMs: nowMs,
    missCount: 0,
    coveredMi: 0,
    distanceMi: 0,
  };
}

/** Advances the progress by `fix`, which `state.motion` already includes. */
export function trackProgress(
  state: DriveState,
  fix: LocationFix,
  previousFix: LocationFix | null
): Transition {
  const { progress } = state;
  if (progress.status === 'onRoute') {
    const offsetMi = matchWithinReach(state, fix);
    if (offsetMi !== null) {
      return { state: advanceTo(state, offsetMi), effects: [] };
    }
  }
  const missCount = progress.missCount + 1;
  if (progress.status === 'onRoute' && missCount < OFF_ROUTE_MISS_COUNT) {
    return { state: updateProgress(state, { missCount }), effects: [] };
  }
  const isMoving = (state.motion.speedMph ?? 0) >= 1;
  const stepMi = previousFix && isMoving ? getDistanceMi(previousFix, fix) : 0;
  const distanceMi = progress.distanceMi + stepMi;
  return rematchPosition(updateProgress(state, { missCount, distanceMi }), fix);
}

function updateProgress(
  state: DriveState,
  changes: Partial<Progress>
): DriveState {
  return { ...state, progress: { ...state.progress, ...changes } };
}

function getToleranceMi(fix: LocationFix): number {
  return (ROAD_TOLERANCE_M + fix.accuracyM) / METERS_PER_MILE;
}

/** Searches only what the car can have reached, so a later pass cannot capture it. */
function matchWithinReach(state: DriveState, fix: LocationFix): number | null {
  const { matchedOffsetMi, matchedAtMs } = state.progress;
  const { headingDeg, lastSpeedMph } = state.motion;
  const elapsedHours = (state.nowMs - matchedAtMs) / HOUR_MS;
  const projection = projectOntoLine(state.active.line, fix, {
    fromMi: matchedOffsetMi - SEARCH_MARGIN_MI,
    toMi: matchedOffsetMi + MAX_PLAUSIBLE_MPH * elapsedHours + SEARCH_MARGIN_MI,
    maxDistanceMi: getToleranceMi(fix),
    expectedOffsetMi: matchedOffsetMi + lastSpeedMph * elapsedHours,
    heading:
      headingDeg === null
        ? undefined
        : { headingDeg, toleranceDeg: TRACKING_TOLERANCE_DEG },
  });
  return projection && projection.offsetMi;
}

/** Never moves back, so noise cannot put a passed incident ahead again. */
function advanceTo(state: DriveState, projectedMi: number): DriveState {
  const { matchedOffsetMi, coveredMi, distanceMi } = state.progress;
  const stepMi = Math.max(0, projectedMi - matchedOffsetMi);
  return updateProgress(
    setMatchedOffset(state, Math.max(matchedOffsetMi, projectedMi)),
    {
      coveredMi: coveredMi + stepMi,
      distanceMi: distanceMi + stepMi,
    }
  );
}

function setMatchedOffset(state: DriveState, offsetMi: number): DriveState {
  return updateProgress(state, {
    status: 'onRoute',
    offsetMi,
    matchedOffsetMi: offsetMi,
    matchedAtMs: state.nowMs,
    missCount: 0,
  });
}

/** Searches the whole active route, then the alternates; otherwise it is a departure. */
function rematchPosition(state: DriveState, fix: LocationFix): Transition {
  const { status, distanceMi } = state.progress;
  const offsetMi = matchAnywhere(state, state.active, fix);
  if (offsetMi !== null) {
    const isRejoin = status === 'offRoute' && !isNearDestination(state);
    return {
      state: setMatchedOffset(state, offsetMi),
      effects: isRejoin ? [{ type: 'notice', notice: 'backOnRoute' }] : [],
    };
  }
  const canSwitch =
    state.motion.headingDeg !== null &&
    !isNearDestination(state) &&
    (status !== 'joining' || distanceMi >= MIN_DISTANCE_BEFORE_SWITCH_MI);
  for (const alternate of canSwitch ? state.alternates : []) {
    const alternateOffsetMi = matchAnywhere(state, alternate, fix);
    if (alternateOffsetMi !== null) {
      return switchRoute(setMatchedOffset(state, alternateOffsetMi), alternate);
    }
  }
  if (status !== 'onRoute') return { state, effects: [] };
  return {
    state: updateProgress(state, { status: 'offRoute' }),
    effects: isNearDestination(state)
      ? []
      : [{ type: 'notice', notice: 'offRoute' }],
  };
}

/** Among several passes, prefers the one nearest to the last known offset. */
function matchAnywhere(state: DriveState, path: RoutePath, fix: LocationFix) {
  const { status, matchedOffsetMi } = state.progress;
  const { headingDeg } = state.motion;
  // A car stopped on an overpass has no heading that would tell it from the route.
  if (headingDeg === null && status !== 'joining') return null;
  const projection = projectOntoLine(path.line, fix, {
    maxDistanceMi: getToleranceMi(fix),
    expectedOffsetMi: matchedOffsetMi,
    heading:
      headingDeg === null
        ? undefined
        : { headingDeg, toleranceDeg: JOINING_TOLERANCE_DEG },
  });
  return projection && projection.offsetMi;
}
