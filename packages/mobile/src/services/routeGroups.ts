// Groups of routes that are alternates of one trip.
import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from './ApiClient';
import type { Schemas } from './schemas';

type RouteGroup = Schemas['RouteGroup'];

export function getRouteGroupsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['routeGroups'],
    queryFn: ({ signal }) =>
      api.getItems<RouteGroup>('/route-groups', { signal }),
  });
}

/** Creates a group, or replaces the one with `groupId`. */
export function saveRouteGroup(
  api: ApiClient,
  input: Schemas['RouteGroupInput'],
  groupId?: string
): Promise<RouteGroup> {
  return groupId
    ? api.put(`/route-groups/${groupId}`, input)
    : api.post('/route-groups', input);
}
