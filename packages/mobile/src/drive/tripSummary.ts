// What a finished drive amounts to. It is computed on the phone, so it shows offline.
import { findBestRoute } from '../helpers/routeRanking';
import { MINUTE_MS } from '../helpers/time';
import type { TrafficRun } from '../helpers/trafficRuns';
import { isIdleTimeoutReached, isNearDestination } from './arrival';
import { listTrafficRuns } from './driveRoute';
import type { DriveState, Route, RouteEstimate } from './types';

/** From this share of its route, a trip is compared with the usual time. */
const MIN_COMPLETE_SHARE = 0.9;

export interface TripSummary {
  tripId: string;
  route: Route;
  trafficRuns: TrafficRun[];
  startedAtMs: number;
  endedAtMs: number;
  actualMin: number;
  distanceMi: number;
  coveredShare: number;
  hasArrived: boolean;
  isComplete: boolean;
  alertCount: number;
  reportCount: number;
  hasSharedSpeed: boolean;
  /** As estimated at departure; only for a complete trip. */
  bestAlternate: RouteEstimate | undefined;
}

export function summarizeTrip(state: DriveState): TripSummary {
  const { active, progress, startedAtMs } = state;
  const hasArrived = isNearDestination(state);
  // The time parked before the drive ended is not driving time.
  const endedAtMs =
    hasArrived || isIdleTimeoutReached(state)
      ? state.motion.lastMovedAtMs
      : state.nowMs;
  const coveredShare = Math.min(1, progress.coveredMi / active.line.lengthMi);
  const isComplete = coveredShare >= MIN_COMPLETE_SHARE;
  const alternates = state.departureEstimates.filter(
    ({ id, isClosed }) => id !== active.route.id && !isClosed
  );
  return {
    tripId: state.tripId,
    route: active.route,
    trafficRuns: listTrafficRuns(active),
    startedAtMs,
    endedAtMs,
    actualMin: (endedAtMs - startedAtMs) / MINUTE_MS,
    distanceMi: progress.distanceMi,
    coveredShare,
    hasArrived,
    isComplete,
    alertCount: state.history.alertedIncidentIds.length,
    reportCount: state.history.reportCount,
    hasSharedSpeed:
      state.settings.sharingEnabled &&
      isComplete &&
      state.disconnectedSinceMs === null,
    bestAlternate: isComplete ? findBestRoute(alternates) : undefined,
  };
}
