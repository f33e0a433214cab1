// The moderators' queue, suspensions and log. None of it is saved on the device.
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import type { ApiClient } from './ApiClient';
import { TRANSIENT_QUERY } from './queryCache';
import type { Schemas } from './schemas';

export const REMOVAL_PENALTY = 5;
/** The start of the key of every moderation query. */
export const MODERATION_KEY = ['moderation'];

const MODERATION_QUERY = { ...TRANSIENT_QUERY, staleTime: 0 };

export function getModerationQueueQuery(api: ApiClient) {
  return queryOptions({
    ...MODERATION_QUERY,
    queryKey: [...MODERATION_KEY, 'queue'],
    queryFn: ({ signal }) =>
      api.getItems<Schemas['ModerationCase']>('/moderation/queue', { signal }),
  });
}

export function getModerationCaseQuery(api: ApiClient, incidentId: string) {
  return queryOptions({
    ...MODERATION_QUERY,
    queryKey: [...MODERATION_KEY, 'case', incidentId],
    queryFn: ({ signal }) =>
      api.get<Schemas['ModerationCaseDetail']>(
        `/moderation/incidents/${incidentId}`,
        { signal }
      ),
  });
}

function getPagedQuery<Item>(api: ApiClient, path: string, cursorName: string) {
  type Cursor = string | number | undefined;
  return infiniteQueryOptions({
    ...MODERATION_QUERY,
    queryKey: [...MODERATION_KEY, path],
    queryFn: ({ signal, pageParam }) =>
      api.get<{ items: Item[]; nextCursor?: Cursor }>(path, {
        signal,
        params: { [cursorName]: pageParam },
      }),
    initialPageParam: undefined as Cursor,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
  });
}

export function getSuspendedUsersQuery(api: ApiClient) {
  return getPagedQuery<Schemas['Reporter']>(
    api,
    '/moderation/suspensions',
    'after'
  );
}

export function getModerationLogQuery(api: ApiClient) {
  return getPagedQuery<Schemas['ModerationLogEntry']>(
    api,
    '/moderation/log',
    'before'
  );
}

export function decideCase(
  api: ApiClient,
  incidentId: string,
  decision: Schemas['CaseDecision']
): Promise<void> {
  return api.post(`/moderation/incidents/${incidentId}/decisions`, {
    decision,
  });
}

export function setSuspension(
  api: ApiClient,
  userId: string,
  isSuspended: boolean
): Promise<void> {
  const path = `/moderation/suspensions/${userId}`;
  return isSuspended ? api.put(path, undefined) : api.delete(path);
}
