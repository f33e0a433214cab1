// A route's daily community, kept current by socket events.
import type { ApiClient } from './ApiClient';
import { getCommunityChannel } from './realtime/channels';
import type { LiveQuery } from './realtime/LiveQueryWatcher';
import type { Schemas } from './schemas';

/**
 * Events update `ahead` and `daily`. Sections and reports come only with
 * `includeDetails`, and change with a refetch.
 */
export function getRouteCommunityQuery(
  api: ApiClient,
  routeId: string,
  params = { includeDetails: false }
): LiveQuery<Schemas['RouteCommunity']> {
  return {
    queryKey: ['routeCommunity', routeId, params],
    channels: [getCommunityChannel(routeId)],
    fetchSnapshot: () => api.get(`/routes/${routeId}/community`, { params }),
    applyEvent: (community, event) => {
      if (event.type !== 'community_update' || event.routeId !== routeId) {
        return community;
      }
      const { ahead = community.ahead, daily = community.daily } = event;
      return { ...community, ahead, daily };
    },
  };
}
