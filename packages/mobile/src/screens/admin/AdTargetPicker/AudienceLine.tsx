// How much road the targets cover, and how many drivers' routes use it.
import { useQuery } from '@tanstack/react-query';

import { Skeleton, Text } from '../../../components';
import { useApi } from '../../../context/AuthContext';
import { formatMiles, formatNumber } from '../../../helpers/format';
import { type AdTarget, getAudienceQuery } from '../../../services/adAdmin';

interface AudienceLineProps {
  targets: readonly AdTarget[];
}

export function AudienceLine({ targets }: AudienceLineProps) {
  const { data: audience, isPending } = useQuery(
    getAudienceQuery(useApi(), targets)
  );
  if (isPending) return <Skeleton width="70%" height={18} />;
  return (
    <Text variant="caption" color="textSecondary" aria-live="polite">
      {audience ? (
        <>
          {formatMiles(audience.lengthMi)} of road · on{' '}
          <Text variant="captionStrong">
            {audience.driverCount
              ? formatNumber(audience.driverCount)
              : 'fewer than 5'}{' '}
            drivers’
          </Text>{' '}
          routes
        </>
      ) : (
        'The audience size isn’t available right now.'
      )}
    </Text>
  );
}
