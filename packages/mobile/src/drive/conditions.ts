// The facts about a drive that decide whether an ad may play or show.
import { SECOND_MS } from '../helpers/time';
import { getSecondsToOffset } from './advice';
import { hasAlerted, listAlertablePasses } from './alerts';
import { getSegmentAt } from './driveRoute';
import { findSpeedDrop } from './slowdowns';
import type { DriveState } from './types';

export interface DriveConditions {
  tripId: string;
  routeId: string;
  startedAtMs: number;
  nowMs: number;
  offsetMi: number;
  /** Null when unknown: a fix is missing or the position is extrapolated. */
  speedMph: number | null;
  /** The duration of an unbroken run of valid fixes under 1 mph; otherwise 0. */
  stoppedSeconds: number;
  /** Also true on a ramp, and off the route, where the road is unknown. */
  isOnFreeway: boolean;
  /** Also true before the driver has joined the route. */
  isOffRoute: boolean;
  isMuted: boolean;
  /** An alert, route advice or the "Still there?" prompt is on screen. */
  isAlertShown: boolean;
  /** Until the next known incident comes into range; Infinity when none will. */
  secondsToNextAlert: number;
  /** Until the car reaches an incident or a much slower queue; Infinity without one. */
  secondsToNextHazard: number;
}

export function getDriveConditions(state: DriveState): DriveConditions {
  const { active, motion, nowMs, progress, settings } = state;
  const isOffRoute = progress.status !== 'onRoute';
  const roadClass = getSegmentAt(active, progress.offsetMi)?.road.roadClass;
  const passes = listAlertablePasses(state, Infinity);
  const nextPass = passes.find(pass => !hasAlerted(state, pass));
  const nearestDistanceMi =
    (passes[0]?.offsetMi ?? Infinity) - progress.offsetMi;
  const hazards = [passes[0], findSpeedDrop(state)].flatMap(
    hazard => hazard ?? []
  );
  return {
    tripId: state.tripId,
    routeId: active.route.id,
    startedAtMs: state.startedAtMs,
    nowMs,
    offsetMi: progress.offsetMi,
    speedMph: motion.speedMph,
    stoppedSeconds: (nowMs - (motion.stoppedSinceMs ?? nowMs)) / SECOND_MS,
    isOnFreeway: isOffRoute || roadClass === 'freeway' || roadClass === 'ramp',
    isOffRoute,
    isMuted: state.isMuted,
    isAlertShown:
      nearestDistanceMi <= settings.alertDistanceMi ||
      state.advice !== null ||
      state.passPrompt !== null,
    secondsToNextAlert: nextPass
      ? getSecondsToOffset(state, nextPass.offsetMi - settings.alertDistanceMi)
      : Infinity,
    secondsToNextHazard: Math.min(
      ...hazards.map(hazard => getSecondsToOffset(state, hazard.offsetMi))
    ),
  };
}
