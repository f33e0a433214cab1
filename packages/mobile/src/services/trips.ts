// The user's trips.
import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from './ApiClient';
import { TRANSIENT_QUERY } from './queryCache';
import type { Schemas } from './schemas';

export function getTripQuery(api: ApiClient, tripId: string) {
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: ['trip', tripId],
    queryFn: ({ signal }) =>
      api.get<Schemas['TripDetail']>(`/trips/${tripId}`, { signal }),
  });
}

/** Registers, renews, reroutes or ends a trip. It can be repeated. */
export function saveTrip(
  api: ApiClient,
  tripId: string,
  input: Schemas['TripInput']
) {
  return api.put<Schemas['Trip']>(`/trips/${tripId}`, input);
}

/** Counts the user, once, among the drivers that an incident warned. */
export function acknowledgeAlert(api: ApiClient, incidentId: string) {
  return api.post(`/incidents/${incidentId}/alerts`);
}
