// The drive state machine: a pure function from a state and an event to the
// next state and a list of effects. It has no React, no I/O and no clock.
import type { LocationFix } from '../platform';
import { acceptAdvice, updateAdvice } from './advice';
import { fireAlerts, updatePassPrompt } from './alerts';
import { setRoutes } from './alternates';
import { endWhenIdle } from './arrival';
import { applySpeeds, createDriveRoute } from './driveRoute';
import { locateIncidents } from './incidentPasses';
import { applyFix, createMotion, isValidFix } from './motion';
import { updateProbe } from './probes';
import { createProgress, trackProgress } from './progress';
import {
  announceConnectionLoss,
  announceGpsLoss,
  updateBackgroundStatus,
  updateGpsStatus,
} from './signal';
import { warnOfSlowdown } from './slowdowns';
import type {
  DriveEvent,
  DriveRoute,
  DriveSettings,
  DriveState,
  RoutePath,
  Transition,
} from './types';

/** Run in this order after every event. */
const RULES: readonly ((state: DriveState) => Transition)[] = [
  updateGpsStatus,
  fireAlerts,
  updatePassPrompt,
  warnOfSlowdown,
  updateAdvice,
  announceGpsLoss,
  announceConnectionLoss,
  endWhenIdle,
];

interface DriveStart {
  tripId: string;
  departureEstimates: DriveState['departureEstimates'];
  path: RoutePath;
  settings: DriveSettings;
  isMuted: boolean;
  nowMs: number;
}

export function createDriveState({ path, ...start }: DriveStart): DriveState {
  return {
    ...start,
    startedAtMs: start.nowMs,
    active: createDriveRoute(path),
    alternates: [],
    divergencePoints: [],
    motion: createMotion(start.nowMs),
    gpsStatus: 'acquiring',
    progress: createProgress(start.nowMs),
    disconnectedSinceMs: null,
    isBackgroundRefused: false,
    outageAnnouncedAtMs: {},
    history: {
      alertedIncidentIds: [],
      promptedIncidentIds: [],
      warnedSegmentIds: [],
      advisedRouteIds: [],
      reportPoints: [],
      reportCount: 0,
    },
    probeWindow: null,
    advice: null,
    passPrompt: null,
  };
}

export function stepDrive(state: DriveState, event: DriveEvent): Transition {
  return RULES.reduce(
    applyRule,
    applyEvent({ ...state, nowMs: event.nowMs }, event)
  );
}

function applyRule(
  previous: Transition,
  rule: (state: DriveState) => Transition
): Transition {
  const { state, effects } = rule(previous.state);
  return { state, effects: [...previous.effects, ...effects] };
}

function applyEvent(state: DriveState, event: DriveEvent): Transition {
  if (event.type === 'fix') return receiveFix(state, event.fix);
  if (event.type === 'acceptAdvice') return acceptAdvice(state);
  if (event.type === 'backgroundSession')
    return updateBackgroundStatus(state, event.isRefused);
  return { state: storeEvent(state, event), effects: [] };
}

function receiveFix(state: DriveState, fix: LocationFix): Transition {
  if (!isValidFix(state.motion, fix, state.nowMs))
    return { state, effects: [] };
  const motion = applyFix(state.motion, fix, state.nowMs);
  return applyRule(
    trackProgress({ ...state, motion }, fix, state.motion.fix),
    next => updateProbe(next, state)
  );
}

/** Applies the events that only change data. */
function storeEvent(
  state: DriveState,
  event: Exclude<
    DriveEvent,
    { type: 'fix' | 'acceptAdvice' | 'backgroundSession' }
  >
): DriveState {
  switch (event.type) {
    case 'tick':
      return state;
    case 'incidents':
      return updateRoute(state, event.routeId, route => ({
        ...route,
        passes: locateIncidents(route, event.incidents),
        hasIncidentData: true,
      }));
    case 'speeds':
      return updateRoute(state, event.routeId, route =>
        applySpeeds({ ...route, asOfMs: event.asOfMs }, event.speeds)
      );
    case 'alternate':
      return setRoutes(state, state.active, [
        ...state.alternates,
        createDriveRoute(event.path),
      ]);
    case 'routeReplaced':
      return replaceRoute(state, event.path);
    case 'connection':
      return {
        ...state,
        disconnectedSinceMs: event.isConnected
          ? null
          : (state.disconnectedSinceMs ?? state.nowMs),
      };
    case 'settings':
      return { ...state, settings: event.settings };
    case 'mute':
      return { ...state, isMuted: event.isMuted };
    case 'dismissAdvice':
      return { ...state, advice: null };
    case 'dismissPassPrompt':
      return { ...state, passPrompt: null };
    case 'reportSubmitted': {
      const reportCount = state.history.reportCount + 1;
      return { ...state, history: { ...state.history, reportCount } };
    }
    case 'reportCaptured': {
      const reportPoints = [...state.history.reportPoints, event.point];
      return { ...state, history: { ...state.history, reportPoints } };
    }
  }
}

function replaceRoute(state: DriveState, path: RoutePath): DriveState {
  const isSameLine = path.route.geometry === state.active.route.geometry;
  return {
    ...setRoutes(state, createDriveRoute(path), []),
    // Offsets along another line mean nothing until a fix has matched it.
    progress: isSameLine
      ? state.progress
      : { ...state.progress, status: 'joining' },
    probeWindow: null,
    advice: null,
  };
}

function updateRoute(
  state: DriveState,
  routeId: string,
  update: (route: DriveRoute) => DriveRoute
): DriveState {
  if (state.active.route.id === routeId) {
    return { ...state, active: update(state.active) };
  }
  const alternates = state.alternates.map(alternate =>
    alternate.route.id === routeId ? update(alternate) : alternate
  );
  return { ...state, alternates };
}
