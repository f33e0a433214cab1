// Ads as a driver receives them, and the calls that count them.
import { queryOptions } from '@tanstack/react-query';

import { SECOND_MS } from '../helpers/time';
import type { Clock } from '../platform';
import type { ApiClient } from './ApiClient';
import { isNetworkError } from './apiError';
import { TRANSIENT_QUERY } from './queryCache';
import type { Schemas } from './schemas';

/** Time left for an impression to reach the server before its delivery expires. */
const EXPIRY_MARGIN_MS = 20 * SECOND_MS;
const COUNT_RETRY_DELAY_MS = 10 * SECOND_MS;
const MAX_COUNT_ATTEMPTS = 6;

export const AD_BANNER_QUERY_KEY = ['adBanner'];
export const HEARD_ADS_QUERY_KEY = ['heardAds'];

export type SponsoredAd = Schemas['SponsoredAd'];

export interface AdServices {
  api: ApiClient;
  clock: Clock;
}

/** Where the ad will appear. It never holds a position. */
export interface AdPlacement {
  tripId?: string;
  routeId?: string;
}

export interface Delivery extends SponsoredAd {
  /** After this time the ad must not start to show or play. */
  usableUntilMs: number;
}

/** Resolves with null when no ad fits or the request fails. */
export async function fetchNextAd(
  { api, clock }: AdServices,
  kind: Schemas['AdKind'],
  placement: AdPlacement
): Promise<Delivery | null> {
  const requestedAtMs = clock.now();
  const reply = await api
    .get<Schemas['AdDelivery'] | ''>('/ads/next', {
      params: { kind, ...placement },
    })
    .catch(() => null);
  if (!reply) return null;
  const lifetimeMs = reply.expiresInSeconds * SECOND_MS - EXPIRY_MARGIN_MS;
  return { ...reply, usableUntilMs: requestedAtMs + lifetimeMs };
}

export function getAdBannerQuery(
  services: AdServices,
  routeId: string | undefined
) {
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: [...AD_BANNER_QUERY_KEY, routeId],
    queryFn: () => fetchNextAd(services, 'banner', { routeId }),
    // Each request reserves an impression, so the banner decides when to ask.
    enabled: false,
  });
}

export function getHeardAdsQuery(api: ApiClient, tripId: string) {
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: [...HEARD_ADS_QUERY_KEY, tripId],
    queryFn: ({ signal }) =>
      api.getItems<SponsoredAd>('/ads/heard', { params: { tripId }, signal }),
  });
}

/** Repeats an idempotent call while the server is unreachable. Never rejects. */
async function sendWithRetries(
  clock: Clock,
  send: () => Promise<void>
): Promise<void> {
  for (let attempt = 1; attempt <= MAX_COUNT_ATTEMPTS; attempt++) {
    try {
      return await send();
    } catch (error) {
      if (!isNetworkError(error)) return;
    }
    await new Promise<void>(resolve =>
      clock.setTimeout(resolve, COUNT_RETRY_DELAY_MS)
    );
  }
}

export function recordImpression(
  { api, clock }: AdServices,
  deliveryId: string
): Promise<void> {
  return sendWithRetries(clock, () =>
    api.post('/ads/impression', { deliveryId })
  );
}

export function recordOutcome(
  { api, clock }: AdServices,
  deliveryId: string,
  outcome: Schemas['AdOutcome']
): Promise<void> {
  return sendWithRetries(clock, () =>
    api.put(`/ads/deliveries/${deliveryId}/outcome`, { outcome })
  );
}

/** A tap proves that the banner was seen, so it also counts the impression. */
export async function recordTap(
  services: AdServices,
  deliveryId: string
): Promise<void> {
  await recordImpression(services, deliveryId);
  await sendWithRetries(services.clock, () =>
    services.api.put(`/ads/deliveries/${deliveryId}/tap`)
  );
}

export function hideAd(api: ApiClient, adId: string): Promise<void> {
  return api.put(`/ads/hidden/${adId}`);
}
