// Reads and changes the user's home and work.
import { useMutation, useQuery } from '@tanstack/react-query';

import { useApi, useSession } from '../context/AuthContext';
import { upsertById } from '../helpers/collections';
import {
  deletePlace,
  findPlace,
  getPlacesQuery,
  HOME_LABEL,
  savePlace,
  WORK_LABEL,
} from '../services/places';
import type { Schemas } from '../services/schemas';

export function useHomeAndWork() {
  const { data: places } = useQuery(getPlacesQuery(useApi()));
  return {
    home: findPlace(places, HOME_LABEL),
    work: findPlace(places, WORK_LABEL),
  };
}

export function useSavePlace() {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (input: Schemas['PlaceInput']) => savePlace(api, input),
    onSuccess: place =>
      queryClient.setQueryData(getPlacesQuery(api).queryKey, places =>
        upsertById(places, place)
      ),
  });
}

export function useDeletePlace() {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (placeId: string) => deletePlace(api, placeId),
    onSuccess: (_, placeId) =>
      queryClient.setQueryData(getPlacesQuery(api).queryKey, places =>
        places?.filter(place => place.id !== placeId)
      ),
  });
}
