// Fills the cache with what a drive needs, so that one can start offline.
import { useEffect, useEffectEvent } from 'react';

import { useSession } from '../../../context/AuthContext';
import { useLiveData } from '../../../context/RealtimeContext';
import { DAY_MS, MINUTE_MS } from '../../../helpers/time';
import { getRouteIncidentsQuery } from '../../../services/liveIncidents';
import { getLiveQueryOptions } from '../../../services/realtime/LiveQueryWatcher';
import { getRoadNetworkQuery } from '../../../services/roads';
import { getRouteSegmentsQuery } from '../../../services/routes';
import type { Schemas } from '../../../services/schemas';
import { getRouteSpeedsQuery } from '../../../services/traffic';

/** Live data of a route that is not on screen is fetched at most this often. */
const PREFETCH_STALE_TIME_MS = 5 * MINUTE_MS;
/** Segments do not change; a refetch keeps them from aging out of the saved cache. */
const SEGMENTS_RENEWAL_MS = DAY_MS;

/** Runs whenever `updatedAtMs`, the time of the last fetch of `routes`, changes. */
export function useOfflinePrefetch(
  routes: readonly Schemas['Route'][] | undefined,
  updatedAtMs: number
): void {
  const { api, queryClient } = useSession();
  const { realtime } = useLiveData();

  const prefetchRoutes = useEffectEvent(() => {
    const staleTime = PREFETCH_STALE_TIME_MS;
    void queryClient.prefetchQuery({ ...getRoadNetworkQuery(api), staleTime });
    for (const route of routes ?? []) {
      void queryClient.prefetchQuery({
        ...getRouteSegmentsQuery(api, route),
        staleTime: SEGMENTS_RENEWAL_MS,
      });
      void queryClient.prefetchQuery({
        ...getLiveQueryOptions(getRouteSpeedsQuery(api, route), realtime),
        staleTime,
      });
      void queryClient.prefetchQuery({
        ...getLiveQueryOptions(getRouteIncidentsQuery(api, route), realtime),
        staleTime,
      });
    }
  });
  useEffect(() => prefetchRoutes(), [updatedAtMs]);
}
