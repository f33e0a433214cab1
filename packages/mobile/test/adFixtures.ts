// Ads and drive conditions with plausible defaults.
import type { AdConditions } from '../src/ads/adPolicy';
import { MINUTE_MS } from '../src/helpers/time';
import type { Schemas } from '../src/services/schemas';

/** 15 minutes into a drive, at a moment when an audio ad may start. */
export function buildAdConditions(
  overrides: Partial<AdConditions> = {}
): AdConditions {
  return {
    tripId: 'trip-1',
    routeId: 'route-1',
    startedAtMs: 0,
    nowMs: 15 * MINUTE_MS,
    offsetMi: 8,
    speedMph: 45,
    stoppedSeconds: 0,
    isOnFreeway: false,
    isOffRoute: false,
    isMuted: false,
    isAlertShown: false,
    secondsToNextAlert: Infinity,
    secondsToNextHazard: Infinity,
    audioEnabled: true,
    sharingEnabled: true,
    ...overrides,
  };
}

export function buildAdDelivery(
  overrides: Partial<Schemas['AdDelivery']> = {}
): Schemas['AdDelivery'] {
  return {
    deliveryId: 'delivery-1',
    expiresInSeconds: 120,
    ad: {
      id: 'ad-1',
      title: 'Mesquite Coffee',
      offerText: '$2 cold brew until 10 AM',
      audioText: 'Cold brew is two dollars.',
      imageUrl: '',
      linkUrl: '',
    },
    reason: {
      basis: 'savedRoute',
      roadLabel: 'Chandler Blvd West',
      routeName: 'Commute',
    },
    ...overrides,
  };
}
