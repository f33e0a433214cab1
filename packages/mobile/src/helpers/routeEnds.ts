// Rules about where routes start and end.
import type { Schemas } from '../services/schemas';
import { getDistanceMi, type Point } from './geometry';

/** Ends this close together belong to the same trip. */
const SAME_END_RADIUS_MI = 0.5;

type Route = Schemas['Route'];

export function isSameEnd(
  first: Point | undefined,
  second: Point | undefined
): boolean {
  return (
    !!first && !!second && getDistanceMi(first, second) <= SAME_END_RADIUS_MI
  );
}

export function getEndWaypoints({
  waypoints,
}: Pick<Route, 'waypoints'>): Schemas['Waypoint'][] {
  return waypoints.filter(
    (_, index) => index === 0 || index === waypoints.length - 1
  );
}

export function hasSameEnds(first: Route, second: Route): boolean {
  return (
    isSameEnd(first.waypoints[0], second.waypoints[0]) &&
    isSameEnd(first.waypoints.at(-1), second.waypoints.at(-1))
  );
}

/** Finds a route to offer grouping `route` with, preferring a grouped one. */
export function findGroupingCandidate(
  route: Route,
  routes: readonly Route[]
): Route | undefined {
  const candidates = routes.filter(
    other => other.id !== route.id && hasSameEnds(route, other)
  );
  return candidates.find(candidate => candidate.groupId) ?? candidates[0];
}
