// Offers a faster saved alternate, once, in time to take it.
import { MIN_RELIABLE_LIVE_SHARE } from '../helpers/routeRanking';
import { switchRoute } from './alternates';
import {
  getLiveShare,
  getRemainingMin,
  getTravelMin,
  hasFreshSpeeds,
  listPassesAfter,
} from './driveRoute';
import { isOffsetKnown } from './signal';
import type {
  Advice,
  DivergencePoint,
  DriveRoute,
  DriveState,
  Transition,
} from './types';

const MIN_SAVING_MIN = 3;
const MIN_ADVICE_LEAD_SECONDS = 45;
/** The time from an offer to its first word. */
const CHIME_ALLOWANCE_SECONDS = 2;
/** Earlier advice would be forgotten, or out of date at the divergence point. */
const MAX_ADVICE_LEAD_SECONDS = 240;

/** Assumes the faster of the traffic's speed and the driver's own. */
export function getSecondsToOffset(
  state: DriveState,
  offsetMi: number
): number {
  const { active, motion, progress } = state;
  const distanceMi = offsetMi - progress.offsetMi;
  if (distanceMi <= 0) return 0;
  return Math.min(
    getTravelMin(active, progress.offsetMi, offsetMi) * 60,
    (distanceMi / motion.lastSpeedMph) * 3600
  );
}

/** False for advice that a call or an alert has delayed until a safe turn is in doubt. */
export function canSpeakAdvice(state: DriveState, advice: Advice): boolean {
  return (
    state.advice === advice &&
    isOffsetKnown(state) &&
    getSecondsToOffset(state, advice.offsetMi) >= MIN_ADVICE_LEAD_SECONDS
  );
}

export function updateAdvice(state: DriveState): Transition {
  if (state.advice) {
    const isCurrent =
      state.progress.status === 'onRoute' &&
      state.progress.offsetMi < state.advice.offsetMi &&
      !isAlternateClosed(state, state.advice);
    return {
      state: isCurrent ? state : { ...state, advice: null },
      effects: [],
    };
  }
  const advice = isOffsetKnown(state) ? findBestAdvice(state) : undefined;
  if (!advice) return { state, effects: [] };
  const advisedRouteIds = [
    ...state.history.advisedRouteIds,
    advice.alternateId,
  ];
  return {
    state: { ...state, advice, history: { ...state.history, advisedRouteIds } },
    effects: [{ type: 'advice', advice }],
  };
}

function findBestAdvice(state: DriveState): Advice | undefined {
  return state.divergencePoints
    .filter(point => isDue(state, point))
    .flatMap(point => evaluateAlternate(state, point) ?? [])
    .sort((first, second) => second.savingMin - first.savingMin)[0];
}

function isDue(state: DriveState, point: DivergencePoint): boolean {
  if (
    state.progress.offsetMi < point.sharedFromMi ||
    state.history.advisedRouteIds.includes(point.alternateId)
  ) {
    return false;
  }
  const leadSeconds = getSecondsToOffset(state, point.offsetMi);
  return (
    leadSeconds >= MIN_ADVICE_LEAD_SECONDS + CHIME_ALLOWANCE_SECONDS &&
    leadSeconds <= MAX_ADVICE_LEAD_SECONDS
  );
}

function findAlternate(state: DriveState, { alternateId }: DivergencePoint) {
  return state.alternates.find(({ route }) => route.id === alternateId);
}

function isClosedAfter(route: DriveRoute, offsetMi: number, nowMs: number) {
  return listPassesAfter(route, offsetMi, nowMs).some(
    pass => pass.incident.isClosure
  );
}

function isAlternateClosed(state: DriveState, point: DivergencePoint): boolean {
  const alternate = findAlternate(state, point);
  return (
    !alternate || isClosedAfter(alternate, point.alternateOffsetMi, state.nowMs)
  );
}

function evaluateAlternate(
  state: DriveState,
  point: DivergencePoint
): Advice | null {
  const { active, nowMs } = state;
  const alternate = findAlternate(state, point);
  if (
    !alternate ||
    !alternate.hasIncidentData ||
    isAlternateClosed(state, point)
  ) {
    return null;
  }
  const savingMin =
    getRemainingMin(active, point.offsetMi, nowMs) -
    getRemainingMin(alternate, point.alternateOffsetMi, nowMs);
  const isDetour = isClosedAfter(active, point.offsetMi, nowMs);
  const isFaster =
    savingMin >= MIN_SAVING_MIN &&
    hasFreshSpeeds(active, nowMs) &&
    hasFreshSpeeds(alternate, nowMs) &&
    getLiveShare(alternate, point.alternateOffsetMi) >= MIN_RELIABLE_LIVE_SHARE;
  return isDetour || isFaster ? { ...point, savingMin, isDetour } : null;
}

/** Switches while still on the shared stretch before the divergence point. */
export function acceptAdvice(state: DriveState): Transition {
  const { advice, progress } = state;
  const alternate = advice && findAlternate(state, advice);
  if (!advice || !alternate) return { state, effects: [] };
  const shiftMi = advice.alternateOffsetMi - advice.offsetMi;
  const shiftedProgress = {
    ...progress,
    offsetMi: Math.max(0, progress.offsetMi + shiftMi),
    matchedOffsetMi: Math.max(0, progress.matchedOffsetMi + shiftMi),
  };
  return switchRoute({ ...state, progress: shiftedProgress }, alternate);
}
