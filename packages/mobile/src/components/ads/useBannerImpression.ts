// Counts a banner once it has been visible for a second without a break.
import { useEffect, useEffectEvent } from 'react';

import { BANNER_VIEW_MS } from '../../ads/adPolicy';
import { useAdServices } from '../../hooks/useAdServices';
import { recordImpression } from '../../services/ads';

export function useBannerImpression(
  deliveryId: string,
  isVisible: boolean,
  onCounted?: () => void
): void {
  const services = useAdServices();
  const countImpression = useEffectEvent(() => {
    void recordImpression(services, deliveryId);
    onCounted?.();
  });
  useEffect(() => {
    if (!isVisible) return;
    return services.clock.setTimeout(() => countImpression(), BANNER_VIEW_MS);
  }, [services, deliveryId, isVisible]);
}
