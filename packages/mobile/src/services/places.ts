// The user's saved places.
import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from './ApiClient';
import type { Schemas } from './schemas';

export const HOME_LABEL = 'Home';
export const WORK_LABEL = 'Work';

type Place = Schemas['Place'];

export function getPlacesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['places'],
    queryFn: ({ signal }) => api.getItems<Place>('/places', { signal }),
  });
}

/** Replaces the place with the same label, if there is one. */
export function savePlace(
  api: ApiClient,
  input: Schemas['PlaceInput']
): Promise<Place> {
  return api.post('/places', input);
}

export function deletePlace(api: ApiClient, placeId: string): Promise<void> {
  return api.delete(`/places/${placeId}`);
}

export function findPlace(
  places: readonly Place[] | undefined,
  label: string
): Place | undefined {
  return places?.find(place => place.label === label);
}
