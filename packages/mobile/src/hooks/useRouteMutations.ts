// Changes routes and groups, and writes each result into the query cache.
import { useMutation, useQuery } from '@tanstack/react-query';

import { useApi, useSession } from '../context/AuthContext';
import { upsertById } from '../helpers/collections';
import { getRemindersQuery } from '../services/reminders';
import { getRouteGroupsQuery, saveRouteGroup } from '../services/routeGroups';
import {
  deleteRoute,
  getRoutesQuery,
  removeRouteQueries,
  saveRoute,
} from '../services/routes';
import type { Schemas } from '../services/schemas';

export function useRouteGroups() {
  return useQuery(getRouteGroupsQuery(useApi()));
}

/** Applies a known change to the cached routes, then refetches them and the groups. */
function useUpdateRoutes() {
  const { api, queryClient } = useSession();
  return (update: (routes: Schemas['Route'][]) => Schemas['Route'][]) => {
    const { queryKey } = getRoutesQuery(api);
    queryClient.setQueryData(queryKey, (routes = []) => update(routes));
    void queryClient.invalidateQueries({ queryKey });
    void queryClient.invalidateQueries(getRouteGroupsQuery(api));
  };
}

export function useSaveRoute(routeId: string | undefined) {
  const { api, queryClient } = useSession();
  const updateRoutes = useUpdateRoutes();
  return useMutation({
    mutationFn: (input: Schemas['RouteInput']) =>
      saveRoute(api, input, routeId),
    onSuccess: (route, { alternateOfRouteId }) => {
      updateRoutes(routes =>
        upsertById(routes, route).map(other =>
          other.id === alternateOfRouteId
            ? { ...other, groupId: route.groupId }
            : other
        )
      );
      void queryClient.invalidateQueries({
        predicate: query => query.queryKey.includes(route.id),
      });
    },
  });
}

/** `onDeleted` runs first, while the screen about the route is still mounted. */
export function useDeleteRoute(onDeleted: () => void) {
  const { api, queryClient } = useSession();
  const updateRoutes = useUpdateRoutes();
  return useMutation({
    mutationFn: (routeId: string) => deleteRoute(api, routeId),
    onSuccess: (_, routeId) => {
      onDeleted();
      updateRoutes(routes => routes.filter(route => route.id !== routeId));
      removeRouteQueries(queryClient, routeId);
      void queryClient.invalidateQueries(getRemindersQuery(api));
    },
  });
}

interface GroupChange extends Readonly<Schemas['RouteGroupInput']> {
  /** Absent for a new group. */
  groupId: string | undefined;
}

export function useSaveRouteGroup() {
  const { api, queryClient } = useSession();
  const updateRoutes = useUpdateRoutes();
  return useMutation({
    mutationFn: ({ groupId, ...input }: GroupChange) =>
      saveRouteGroup(api, input, groupId),
    onSuccess: group => {
      queryClient.setQueryData(getRouteGroupsQuery(api).queryKey, groups =>
        upsertById(groups, group)
      );
      updateRoutes(routes =>
        routes.map(route => {
          if (group.routeIds.includes(route.id))
            return { ...route, groupId: group.id };
          return route.groupId === group.id
            ? { ...route, groupId: undefined }
            : route;
        })
      );
    },
  });
}
