// What the Drive screen shows. Values are rounded as displayed, so a component
// renders again only when its pixels change.
import { type RoundedDistance, roundDistance } from '../helpers/distance';
import { roundMinutes } from '../helpers/format';
import { getBearingDeg, type Point } from '../helpers/geometry';
import { getPointAtOffset } from '../helpers/polyline';
import { describeDelay } from '../helpers/routeRanking';
import { formatAge, MINUTE_MS } from '../helpers/time';
import { hasAlerted, listAlertablePasses } from './alerts';
import { isNearDestination } from './arrival';
import { getRemainingMin, getSegmentAt, listTrafficRuns } from './driveRoute';
import { projectOntoLine } from './projection';
import type { DriveState, Incident, Road } from './types';

/** The range of the top card and of the vertical strip. */
export const LOOKAHEAD_MI = 5;
const STRIP_STEP_MI = 0.05;
/** The heading is taken over this distance each way, so short edges do not shake the map. */
const HEADING_WINDOW_MI = 0.015;

export interface UpcomingIncident {
  incident: Incident;
  road: Road;
  distance: RoundedDistance;
  hasAlerted: boolean;
}

export type Headline =
  | { kind: 'arrived'; destinationName: string }
  | { kind: 'acquiring' | 'gpsLost' | 'noData' }
  | {
      kind: 'joining' | 'offRoute';
      road: Road | undefined;
      distance: RoundedDistance;
    }
  | { kind: 'incident'; next: UpcomingIncident; following: UpcomingIncident[] }
  | { kind: 'clear'; dataAge: string; isFinalStretch: boolean };

export function selectHeadline(state: DriveState): Headline {
  const { active, gpsStatus, progress } = state;
  const [next, ...following] = listUpcomingIncidents(state);
  if (!next && isNearDestination(state)) {
    return {
      kind: 'arrived',
      destinationName: active.route.waypoints.at(-1)?.label ?? '',
    };
  }
  if (gpsStatus === 'acquiring') return { kind: 'acquiring' };
  if (gpsStatus === 'lost') return { kind: 'gpsLost' };
  if (progress.status !== 'onRoute') {
    const { offsetMi, distanceMi } = findRejoinPoint(state);
    const road = getSegmentAt(active, offsetMi)?.road;
    return { kind: progress.status, road, distance: roundDistance(distanceMi) };
  }
  if (next) {
    return {
      kind: 'incident',
      next,
      following: following.filter(other => other.hasAlerted),
    };
  }
  const { asOfMs, hasIncidentData } = active;
  if (asOfMs === null || !hasIncidentData) return { kind: 'noData' };
  return {
    kind: 'clear',
    dataAge: formatAge(asOfMs, state.nowMs),
    isFinalStretch: active.line.lengthMi - progress.offsetMi < LOOKAHEAD_MI,
  };
}

function listUpcomingIncidents(state: DriveState): UpcomingIncident[] {
  return listAlertablePasses(state, LOOKAHEAD_MI).map(pass => ({
    incident: pass.incident,
    road: pass.road,
    distance: roundDistance(pass.offsetMi - state.progress.offsetMi),
    hasAlerted: hasAlerted(state, pass),
  }));
}

/** Returns the nearest point of the part of the route that is still to drive. */
export function findRejoinPoint({ active, motion, progress }: DriveState) {
  const fromMi = progress.matchedOffsetMi;
  const projection =
    motion.fix && projectOntoLine(active.line, motion.fix, { fromMi });
  return projection ?? { offsetMi: fromMi, distanceMi: 0 };
}

interface CarPosition {
  point: Point;
  headingDeg: number;
  /** On a freeway or off the route, where the map must show more. */
  isZoomedOut: boolean;
  /** False while the position is a guess or out of date. */
  isLive: boolean;
}

/** Snaps the car to the route while it is on it, which also steadies the heading. */
export function selectCarPosition(state: DriveState): CarPosition {
  const { active, gpsStatus, motion, progress } = state;
  const isLive = gpsStatus === 'ok';
  if (motion.fix && progress.status !== 'onRoute') {
    const { lat, lng } = motion.fix;
    return {
      point: { lat, lng },
      headingDeg: motion.lastHeadingDeg ?? 0,
      isZoomedOut: true,
      isLive,
    };
  }
  const roadClass = getSegmentAt(active, progress.offsetMi)?.road.roadClass;
  return {
    point: getPointAtOffset(active.line, progress.offsetMi),
    headingDeg: getBearingDeg(
      getPointAtOffset(active.line, progress.offsetMi - HEADING_WINDOW_MI),
      getPointAtOffset(active.line, progress.offsetMi + HEADING_WINDOW_MI)
    ),
    isZoomedOut: roadClass === 'freeway' || roadClass === 'ramp',
    isLive,
  };
}

export function selectSpeedMph({ motion }: DriveState): number | null {
  return motion.speedMph === null ? null : Math.round(motion.speedMph);
}

export function selectArrivalEstimate(state: DriveState) {
  const { active, nowMs, progress } = state;
  const remainingMi = Math.max(0, active.line.lengthMi - progress.offsetMi);
  const remainingMin = getRemainingMin(active, progress.offsetMi, nowMs);
  const usualMin =
    (active.route.typicalMin * remainingMi) / active.line.lengthMi;
  const arrivalMs = nowMs + remainingMin * MINUTE_MS;
  return {
    hasArrived: isNearDestination(state),
    /** Off the route the time to get back to it is unknown. */
    isKnown: progress.status !== 'offRoute',
    remainingMin: roundMinutes(remainingMin),
    remainingMi: Math.round(remainingMi * 10) / 10,
    arrivalMs: Math.round(arrivalMs / MINUTE_MS) * MINUTE_MS,
    delay: describeDelay(remainingMin - usualMin),
  };
}

/** The colors and incidents of the next miles; null off the route and at its end. */
export function selectLookahead(state: DriveState) {
  const { active, progress } = state;
  const fromMi = Math.floor(progress.offsetMi / STRIP_STEP_MI) * STRIP_STEP_MI;
  const lengthMi = Math.min(LOOKAHEAD_MI, active.line.lengthMi - fromMi);
  if (progress.status !== 'onRoute' || isNearDestination(state)) return null;
  return {
    lengthMi,
    runs: listTrafficRuns(active, fromMi, fromMi + lengthMi),
    incidents: listAlertablePasses(state, lengthMi).map(
      ({ incident, offsetMi }) => ({
        incident,
        share: Math.min(1, (offsetMi - fromMi) / lengthMi),
      })
    ),
  };
}

export function selectAdvice({ advice, progress }: DriveState) {
  return (
    advice && {
      ...advice,
      distance: roundDistance(advice.offsetMi - progress.offsetMi),
    }
  );
}

export function selectIsMuted(state: DriveState): boolean {
  return state.isMuted;
}
