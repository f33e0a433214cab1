// Reads the user's routes from the query cache.
import { useQuery } from '@tanstack/react-query';

import { useApi } from '../context/AuthContext';
import { getRoutesQuery } from '../services/routes';

export function useRoutes() {
  return useQuery(getRoutesQuery(useApi()));
}

/** The query's data is null when the route no longer exists. */
export function useSavedRoute(routeId: string | undefined) {
  return useQuery({
    ...getRoutesQuery(useApi()),
    select: routes => routes.find(route => route.id === routeId) ?? null,
  });
}
