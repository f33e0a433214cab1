// Decides which of several alternates is best, and how a delay is shown.
import type { Schemas } from '../services/schemas';
import type { Tone } from '../theme';

/** Estimates this close to the lowest one tie with it. */
export const TIE_MARGIN_MIN = 1;
/** Below this share of live speeds an estimate is mostly free-flow time. */
export const MIN_RELIABLE_LIVE_SHARE = 0.6;
const MODERATE_DELAY_MIN = 5;
const SEVERE_DELAY_MIN = 15;

type Route = Schemas['Route'];
type RankedRoute = Pick<Route, 'estimateMin' | 'incidentCount' | 'isClosed'>;

export function sortByEstimate<Item extends RankedRoute>(
  routes: readonly Item[]
): Item[] {
  return [...routes].sort((a, b) => a.estimateMin - b.estimateMin);
}

/**
 * Among the routes that tie with the lowest estimate, returns the one with the
 * fewest incidents, then the lowest estimate. An open route beats a closed one.
 */
export function findBestRoute<Item extends RankedRoute>(
  routes: readonly Item[]
): Item | undefined {
  const openRoutes = routes.filter(route => !route.isClosed);
  const candidates = openRoutes.length > 0 ? openRoutes : routes;
  const lowestMin = Math.min(...candidates.map(route => route.estimateMin));
  return candidates
    .filter(route => route.estimateMin <= lowestMin + TIE_MARGIN_MIN)
    .sort(
      (a, b) =>
        a.incidentCount - b.incidentCount || a.estimateMin - b.estimateMin
    )[0];
}

/** A route without one is never recommended aloud or as saving time. */
export function hasReliableEstimate(route: Pick<Route, 'liveShare'>): boolean {
  return route.liveShare >= MIN_RELIABLE_LIVE_SHARE;
}

/** Returns the other routes of the group of `route`. */
export function listAlternates(
  route: Pick<Route, 'id' | 'groupId'>,
  routes: readonly Route[]
): Route[] {
  return listGroupMembers(route, routes).filter(other => other.id !== route.id);
}

/** The text and color of a delay badge. Both follow the rounded delay. */
export function describeDelay(delayMin: number): { label: string; tone: Tone } {
  const minutes = Math.round(delayMin);
  if (minutes <= 0) return { label: 'On time', tone: 'success' };
  const label = `+${minutes} min`;
  if (minutes < MODERATE_DELAY_MIN) return { label, tone: 'success' };
  return { label, tone: minutes < SEVERE_DELAY_MIN ? 'warning' : 'danger' };
}

/** Returns the routes of the group of `route`, itself included, oldest first. */
export function listGroupMembers(
  route: Pick<Route, 'id' | 'groupId'>,
  routes: readonly Route[]
): Route[] {
  return routes.filter(
    other =>
      other.id === route.id ||
      (!!route.groupId && other.groupId === route.groupId)
  );
}
