// The user's routes, kept current while the calling screen is visible.
import { useQuery } from '@tanstack/react-query';

import { useApi } from '../context/AuthContext';
import { MINUTE_MS } from '../helpers/time';
import { getRoutesQuery } from '../services/routes';
import { useIsScreenActive } from './useIsScreenActive';
import { useLiveRouteList } from './useLiveData';

/** Covers a lost socket event, and a server that comes back on its own. */
const FALLBACK_REFETCH_INTERVAL_MS = MINUTE_MS;

export function useLiveRoutes() {
  const isActive = useIsScreenActive();
  const query = useQuery({
    ...getRoutesQuery(useApi()),
    refetchInterval: isActive && FALLBACK_REFETCH_INTERVAL_MS,
  });
  useLiveRouteList(isActive ? query.data : []);
  return query;
}
