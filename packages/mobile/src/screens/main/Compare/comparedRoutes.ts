// Decides which routes of a group are compared.
import { findBestRoute, sortByEstimate } from '../../../helpers/routeRanking';
import type { Schemas } from '../../../services/schemas';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

type Route = Schemas['Route'];

/**
 * Returns the chosen routes, fastest first. Without a valid choice, it returns
 * the best route and the fastest others.
 */
export function listComparedRoutes(
  members: readonly Route[],
  chosenIds: readonly string[]
): Route[] {
  const chosenRoutes = members.filter(route => chosenIds.includes(route.id));
  if (chosenRoutes.length >= MIN_COMPARED_COUNT)
    return sortByEstimate(chosenRoutes);
  const best = findBestRoute(members);
  const candidates = new Set(best ? [best, ...sortByEstimate(members)] : []);
  return sortByEstimate([...candidates].slice(0, MAX_COMPARED_COUNT));
}
