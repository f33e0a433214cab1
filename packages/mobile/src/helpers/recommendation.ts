// Chooses the trip that the user is about to make, and words the advice for it.
import type { Schemas } from '../services/schemas';
import { findMinimum } from './collections';
import { formatMinutes, roundMinutes } from './format';
import type { Point } from './geometry';
import { getIncidentLabel } from './incidentLabels';
import { listOccurrenceTimes } from './reminderSchedule';
import { isSameEnd } from './routeEnds';
import {
  findBestRoute,
  hasReliableEstimate,
  listGroupMembers,
} from './routeRanking';
import { getPartOfDay, MINUTE_MS } from './time';

/** A reminder this close to now says which trip is next. */
const REMINDER_WINDOW_MS = 90 * MINUTE_MS;
/** A smaller saving is within the error of the estimates. */
const MIN_ADVERTISED_SAVING_MIN = 2;

type Route = Schemas['Route'];

interface TripHints {
  reminders: readonly Schemas['DepartureReminder'][];
  home: Point | undefined;
  nowMs: number;
}

export interface Recommendation {
  best: Route;
  /** The oldest route of the group, taken as the one that the user normally drives. */
  usual: Route;
  hasAlternates: boolean;
}

/**
 * Prefers the route of a reminder due about now, then one that leaves home in
 * the morning or returns later, then one with alternates. Without a saved home,
 * the start of the oldest route stands in for it.
 */
function findNextRoute(
  routes: readonly Route[],
  { reminders, home, nowMs }: TripHints
): Route | undefined {
  const getGapMs = (route: Route) =>
    Math.min(
      ...reminders
        .filter(reminder => reminder.routeId === route.id)
        .flatMap(reminder =>
          listOccurrenceTimes(reminder, nowMs - REMINDER_WINDOW_MS, 2)
        )
        .map(timeMs => Math.abs(timeMs - nowMs))
    );
  const remindedRoute = findMinimum(routes, getGapMs);
  if (remindedRoute && getGapMs(remindedRoute) <= REMINDER_WINDOW_MS)
    return remindedRoute;

  const homeEndIndex = getPartOfDay(nowMs) === 'morning' ? 0 : -1;
  const homePoint = home ?? routes[0]?.waypoints[0];
  const timelyRoutes = routes.filter(route =>
    isSameEnd(route.waypoints.at(homeEndIndex), homePoint)
  );
  const candidates = timelyRoutes.length > 0 ? timelyRoutes : routes;
  return (
    candidates.find(route => listGroupMembers(route, routes).length > 1) ??
    candidates[0]
  );
}

export function recommendRoute(
  routes: readonly Route[],
  hints: TripHints
): Recommendation | undefined {
  const nextRoute = findNextRoute(routes, hints);
  const members = nextRoute ? listGroupMembers(nextRoute, routes) : [];
  const [usual] = members;
  const best = findBestRoute(members);
  return best && usual && { best, usual, hasAlternates: members.length > 1 };
}

function buildHeadline({ best, usual, hasAlternates }: Recommendation): string {
  if (best.isClosed) return `${best.name} has a closure`;
  if (!hasAlternates)
    return `${best.name} takes ${hasReliableEstimate(best) ? '' : 'about '}${formatMinutes(best.estimateMin)}`;
  if (usual.isClosed) return `${best.name} avoids a closure`;
  if (!hasReliableEstimate(best)) return `${best.name} looks quickest`;
  const savingMin =
    roundMinutes(usual.estimateMin) - roundMinutes(best.estimateMin);
  return savingMin >= MIN_ADVERTISED_SAVING_MIN
    ? `${best.name} saves ${savingMin} min`
    : `${best.name} is your best way`;
}

function describeIncident(incident: Schemas['Incident']): string {
  const { name, crossStreet } = incident.road;
  return `${getIncidentLabel(incident)} on ${name || 'your route'}${crossStreet ? ` at ${crossStreet}` : ''}.`;
}

function buildDetail(
  { best, usual }: Recommendation,
  usualIncidents: readonly Schemas['Incident'][]
): string {
  const incident =
    usualIncidents.find(({ isClosure }) => isClosure) ??
    usualIncidents.find(({ type }) => type === 'crash');
  const caveat = hasReliableEstimate(best)
    ? undefined
    : 'There’s little live data on it right now.';
  if (incident)
    return [describeIncident(incident), caveat].filter(Boolean).join(' ');
  if (caveat) return caveat;
  if (best !== usual)
    return `${formatMinutes(best.estimateMin)}, against ${formatMinutes(usual.estimateMin)} on ${usual.name}.`;
  const delayMin = Math.round(best.delayMin);
  return delayMin > 0
    ? `${delayMin} min longer than usual.`
    : 'No delays right now.';
}

export function describeRecommendation(
  recommendation: Recommendation,
  usualIncidents: readonly Schemas['Incident'][]
) {
  return {
    headline: buildHeadline(recommendation),
    detail: buildDetail(recommendation, usualIncidents),
  };
}
