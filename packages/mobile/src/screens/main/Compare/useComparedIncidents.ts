// The incidents on several routes, each listed once.
import { useQueries } from '@tanstack/react-query';

import { useApi } from '../../../context/AuthContext';
import { useLiveData } from '../../../context/RealtimeContext';
import { useRouteChanges } from '../../../hooks/useLiveData';
import { getRouteIncidentsQuery } from '../../../services/liveIncidents';
import { getLiveQueryOptions } from '../../../services/realtime/LiveQueryWatcher';
import type { Schemas } from '../../../services/schemas';

export function useComparedIncidents(
  routes: readonly Schemas['Route'][]
): Schemas['Incident'][] {
  const api = useApi();
  const { realtime } = useLiveData();
  const results = useQueries({
    queries: routes.map(route =>
      getLiveQueryOptions(getRouteIncidentsQuery(api, route), realtime)
    ),
  });
  useRouteChanges(routes, () =>
    results.forEach(result => void result.refetch())
  );
  const incidents = results.flatMap(result => result.data ?? []);
  return [
    ...new Map(incidents.map(incident => [incident.id, incident])).values(),
  ];
}
