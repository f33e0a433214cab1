// Fires each incident's alert once per trip, and the prompt after passing it.
import { getDistanceMi } from '../helpers/geometry';
import { MINUTE_MS, SECOND_MS } from '../helpers/time';
import { listPassesAfter } from './driveRoute';
import { isOffsetKnown } from './signal';
import type { DriveState, IncidentPass, Transition } from './types';

const PASS_PROMPT_DURATION_MS = 8 * SECOND_MS;
/** "Still there" is offered only this close to the expiry, which it extends. */
const CONFIRMATION_WINDOW_MS = 30 * MINUTE_MS;
/** After a gap in fixes, an incident farther behind was not just seen. */
const MAX_PROMPT_DISTANCE_MI = 0.2;
/** An incident this near to where the driver tapped Report is their own. */
const OWN_REPORT_RADIUS_MI = 0.04;

/** Returns the incidents within `rangeMi` ahead that alert, nearest first. */
export function listAlertablePasses(state: DriveState, rangeMi: number) {
  const { active, progress, nowMs } = state;
  if (progress.status !== 'onRoute') return [];
  return listPassesAfter(active, progress.offsetMi, nowMs, rangeMi).filter(
    pass => pass.incident.isSpoken && !isOwnReport(state, pass)
  );
}

/** Returns undefined once the incident is passed, cleared or off the route. */
export function findUpcomingPass(state: DriveState, incidentId: string) {
  // An extrapolated alert can be corrected to just outside the alert distance.
  const rangeMi = state.settings.alertDistanceMi + 1;
  return listAlertablePasses(state, rangeMi).find(
    pass => pass.incident.id === incidentId
  );
}

export function hasAlerted(state: DriveState, { incident }: IncidentPass) {
  return state.history.alertedIncidentIds.includes(incident.id);
}

function isOwnReport(state: DriveState, pass: IncidentPass): boolean {
  return (
    pass.incident.source === 'community' &&
    !hasAlerted(state, pass) &&
    state.history.reportPoints.some(
      point => getDistanceMi(point, pass.incident) <= OWN_REPORT_RADIUS_MI
    )
  );
}

export function fireAlerts(state: DriveState): Transition {
  if (!isOffsetKnown(state)) return { state, effects: [] };
  const incidentIds = listAlertablePasses(state, state.settings.alertDistanceMi)
    .filter(pass => !hasAlerted(state, pass))
    .map(pass => pass.incident.id);
  if (incidentIds.length === 0) return { state, effects: [] };
  const alertedIncidentIds = [
    ...state.history.alertedIncidentIds,
    ...incidentIds,
  ];
  return {
    state: { ...state, history: { ...state.history, alertedIncidentIds } },
    effects: incidentIds.map(incidentId => ({ type: 'alert', incidentId })),
  };
}

export function updatePassPrompt(state: DriveState): Transition {
  const { history, nowMs, passPrompt } = state;
  const pass = findJustPassed(state);
  if (!pass) {
    const isExpired = passPrompt !== null && nowMs >= passPrompt.untilMs;
    return {
      state: isExpired ? { ...state, passPrompt: null } : state,
      effects: [],
    };
  }
  const promptedIncidentIds = [
    ...history.promptedIncidentIds,
    pass.incident.id,
  ];
  return {
    state: {
      ...state,
      history: { ...history, promptedIncidentIds },
      passPrompt: {
        incident: pass.incident,
        canConfirm: pass.expiresAtMs - nowMs <= CONFIRMATION_WINDOW_MS,
        untilMs: nowMs + PASS_PROMPT_DURATION_MS,
      },
    },
    effects: [],
  };
}

function findJustPassed(state: DriveState): IncidentPass | undefined {
  if (!isOffsetKnown(state)) return undefined;
  const { active, history, nowMs, progress } = state;
  const fromMi = progress.offsetMi - MAX_PROMPT_DISTANCE_MI;
  return listPassesAfter(active, fromMi, nowMs, MAX_PROMPT_DISTANCE_MI).find(
    pass =>
      hasAlerted(state, pass) &&
      !history.promptedIncidentIds.includes(pass.incident.id)
  );
}
