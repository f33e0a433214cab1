// The banner of a non-driving screen. Renders nothing when there is no ad.
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAdServices } from '../../hooks/useAdServices';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { type Delivery, getAdBannerQuery } from '../../services/ads';
import { OfferBanner } from './OfferBanner';
import { useBannerImpression } from './useBannerImpression';
import { useIsInViewport } from './useIsInViewport';

interface AdBannerProps {
  /** Limits the choice to ads on this route. */
  routeId?: string;
  /** Applies only while an ad shows, so a margin leaves no gap. */
  style?: StyleProp<ViewStyle>;
}

export function AdBanner({ routeId, style }: AdBannerProps) {
  const services = useAdServices();
  const isActive = useIsScreenActive();
  const isOffline = useIsOffline();
  const { data: delivery, refetch } = useQuery(
    getAdBannerQuery(services, routeId)
  );

  function replaceIfExpired() {
    if (delivery && services.clock.now() < delivery.usableUntilMs) return;
    void refetch({ cancelRefetch: false });
  }

  const handleActivation = useEffectEvent(replaceIfExpired);
  useEffect(() => {
    if (isActive && !isOffline) handleActivation();
  }, [isActive, isOffline, routeId]);

  if (!delivery || isOffline) return null;
  return (
    <CountedBanner
      key={delivery.deliveryId}
      delivery={delivery}
      isActive={isActive}
      onFirstSight={replaceIfExpired}
      style={style}
    />
  );
}

interface CountedBannerProps extends Pick<AdBannerProps, 'style'> {
  delivery: Delivery;
  isActive: boolean;
  /** Called when the banner scrolls into sight before it has been counted. */
  onFirstSight: () => void;
}

function CountedBanner({
  delivery,
  isActive,
  onFirstSight,
  style,
}: CountedBannerProps) {
  const viewRef = useRef<View>(null);
  const [isCounted, setIsCounted] = useState(false);
  const isVisible = useIsInViewport(viewRef, isActive && !isCounted);
  useBannerImpression(delivery.deliveryId, isVisible, () => setIsCounted(true));

  const handleFirstSight = useEffectEvent(onFirstSight);
  useEffect(() => {
    if (isVisible) handleFirstSight();
  }, [isVisible]);

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      <OfferBanner sponsored={delivery} />
    </View>
  );
}
