// A banner that opens its offer sheet, outside a drive.
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useErrorToast, useToast } from '../../context/ToastContext';
import { useAdServices } from '../../hooks/useAdServices';
import {
  AD_BANNER_QUERY_KEY,
  HEARD_ADS_QUERY_KEY,
  hideAd,
  recordTap,
  type SponsoredAd,
} from '../../services/ads';
import { AdCard } from './AdCard';
import { OfferSheet } from './OfferSheet';

interface OfferBannerProps {
  sponsored: SponsoredAd;
}

export function OfferBanner({
  sponsored: { ad, reason, deliveryId },
}: OfferBannerProps) {
  const services = useAdServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showError = useErrorToast();
  const [isOpen, setIsOpen] = useState(false);
  const hiding = useMutation({
    mutationFn: () => hideAd(services.api, ad.id),
    onSuccess: () => {
      setIsOpen(false);
      showToast('You won’t see or hear this ad again.', 'success');
      queryClient.setQueriesData<SponsoredAd | null>(
        { queryKey: AD_BANNER_QUERY_KEY },
        banner => (banner?.ad.id === ad.id ? null : banner)
      );
      queryClient.setQueriesData<SponsoredAd[]>(
        { queryKey: HEARD_ADS_QUERY_KEY },
        heard => heard?.filter(item => item.ad.id !== ad.id)
      );
    },
    onError: showError,
  });

  function openOffer() {
    setIsOpen(true);
    void recordTap(services, deliveryId);
  }

  return (
    <>
      <AdCard ad={ad} onPress={openOffer} />
      <OfferSheet
        ad={ad}
        reason={reason}
        isOpen={isOpen}
        isHiding={hiding.isPending}
        onClose={() => setIsOpen(false)}
        onHide={() => hiding.mutate()}
      />
    </>
  );
}
