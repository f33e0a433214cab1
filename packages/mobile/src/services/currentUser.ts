// The signed-in user's account.
import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from './ApiClient';
import type { Schemas } from './schemas';

export function getCurrentUserQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['currentUser'],
    queryFn: ({ signal }) => api.get<Schemas['User']>('/me', { signal }),
  });
}
