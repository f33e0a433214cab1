// The audio ads of a finished trip, so the driver can open their offers when parked.
import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../context/AuthContext';
import { getHeardAdsQuery } from '../../services/ads';
import { SectionLabel } from '../SectionLabel';
import { OfferBanner } from './OfferBanner';

interface HeardAdsProps {
  tripId: string;
}

export function HeardAds({ tripId }: HeardAdsProps) {
  const { data: heardAds } = useQuery(getHeardAdsQuery(useApi(), tripId));
  if (!heardAds?.length) return null;
  return (
    <>
      <SectionLabel>Heard on this drive</SectionLabel>
      {heardAds.map(sponsored => (
        <OfferBanner key={sponsored.deliveryId} sponsored={sponsored} />
      ))}
    </>
  );
}
