// The banner of a stopped car. It takes no touches, and it unmounts the moment
// the policy forbids it, so a reply that arrives later has nowhere to show.
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { canShowBanner, getDrivePlacement } from '../../ads/adPolicy';
import { describeTargetDistance } from '../../ads/adText';
import { getDriveConditions } from '../../drive/conditions';
import type { DriveState } from '../../drive/types';
import { useAdServices } from '../../hooks/useAdServices';
import { useDriveSelector } from '../../hooks/useDriveSelector';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import {
  type AdPlacement,
  type Delivery,
  fetchNextAd,
} from '../../services/ads';
import { shadow } from '../../theme';
import { AdCard } from './AdCard';
import { useBannerImpression } from './useBannerImpression';

/** Returns null unless a banner may show. */
function selectPlacement(state: DriveState): AdPlacement | null {
  const conditions = getDriveConditions(state);
  return canShowBanner(conditions)
    ? getDrivePlacement({ ...conditions, ...state.settings })
    : null;
}

function selectOffsetMi({ progress }: DriveState): number {
  return progress.status === 'onRoute' ? progress.offsetMi : Infinity;
}

interface DriveAdBannerProps {
  /** True while the Report sheet is open. */
  isSuppressed?: boolean;
}

export function DriveAdBanner({ isSuppressed }: DriveAdBannerProps) {
  const placement = useDriveSelector(selectPlacement);
  const isActive = useIsScreenActive();
  const isOffline = useIsOffline();
  if (!placement || isSuppressed || !isActive || isOffline) return null;
  return <BannerRequest {...placement} />;
}

function BannerRequest({ tripId, routeId }: AdPlacement) {
  const services = useAdServices();
  const [delivery, setDelivery] = useState<Delivery | null>(null);
  useEffect(() => {
    void fetchNextAd(services, 'banner', { tripId, routeId }).then(setDelivery);
  }, [services, tripId, routeId]);
  return delivery && <StoppedBanner delivery={delivery} />;
}

interface StoppedBannerProps {
  delivery: Delivery;
}

function StoppedBanner({ delivery }: StoppedBannerProps) {
  const offsetMi = useDriveSelector(selectOffsetMi) ?? Infinity;
  useBannerImpression(delivery.deliveryId, true);
  return (
    <View accessible testID="drive-ad-banner" style={styles.container}>
      <AdCard
        ad={delivery.ad}
        placeLabel={describeTargetDistance(delivery.reason, offsetMi)}
        style={styles.card}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', pointerEvents: 'none' },
  card: { boxShadow: shadow.floating },
});
