// Reports, votes and flags on single incidents.
import { type QueryClient, queryOptions } from '@tanstack/react-query';

import { SECOND_MS } from '../helpers/time';
import type { ApiClient } from './ApiClient';
import { TRANSIENT_QUERY } from './queryCache';
import type { Schemas } from './schemas';

export const MAX_NOTE_LENGTH = 140;
const DETAIL_REFRESH_INTERVAL_MS = 10 * SECOND_MS;

type IncidentDetail = Schemas['IncidentDetail'];

export function getIncidentQuery(api: ApiClient, incidentId: string) {
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: ['incident', incidentId],
    queryFn: ({ signal }) =>
      api.get<IncidentDetail>(`/incidents/${incidentId}`, { signal }),
    staleTime: 0,
    refetchInterval: DETAIL_REFRESH_INTERVAL_MS,
  });
}

/** Looks in the cached incidents of routes and map areas, which work offline. */
export function findListedIncident(
  queryClient: QueryClient,
  incidentId: string
): Schemas['Incident'] | undefined {
  return ['routeIncidents', 'areaIncidents']
    .flatMap(name =>
      queryClient.getQueriesData<Schemas['Incident'][]>({ queryKey: [name] })
    )
    .flatMap(([, incidents]) => incidents ?? [])
    .find(incident => incident.id === incidentId);
}

export function createReport(
  api: ApiClient,
  input: Schemas['ReportInput']
): Promise<Schemas['ReportResult']> {
  return api.post('/reports', input);
}

export function voteOnIncident(
  api: ApiClient,
  incidentId: string,
  vote: Schemas['Vote']
): Promise<IncidentDetail> {
  return api.put(`/incidents/${incidentId}/vote`, { vote });
}

export function flagIncident(
  api: ApiClient,
  incidentId: string,
  reason: Schemas['FlagReason']
): Promise<void> {
  return api.post(`/incidents/${incidentId}/flags`, { reason });
}
