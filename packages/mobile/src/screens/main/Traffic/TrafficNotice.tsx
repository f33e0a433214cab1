// The most important reason why the map is missing something, if there is one.
// A second notice would cover too much of the map.
import type { UseQueryResult } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import {
  LocationDeniedNotice,
  Notice,
  OfflineBanner,
} from '../../../components';
import { useLocationPermission } from '../../../context/LocationPermissionContext';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { getErrorMessage } from '../../../services/apiError';
import type { Schemas } from '../../../services/schemas';

interface TrafficNoticeProps {
  query: UseQueryResult<Schemas['TrafficMap']>;
  onShowMetro: () => void;
}

export function TrafficNotice({ query, onShowMetro }: TrafficNoticeProps) {
  const isOffline = useIsOffline();
  const { isDenied } = useLocationPermission();
  if (isOffline && query.dataUpdatedAt > 0) {
    return <OfflineBanner updatedAtMs={query.dataUpdatedAt} />;
  }
  if (query.isError) {
    return (
      <Notice
        icon={CloudOff}
        title="Live traffic is unavailable"
        message={getErrorMessage(query.error)}
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    );
  }
  if (query.data?.regions.length === 0) {
    return (
      <Notice
        icon={MapPinOff}
        title="Outside coverage area"
        message="Covey has no traffic or reports here."
        action={{ label: 'Back to Phoenix', onPress: onShowMetro }}
      />
    );
  }
  if (isDenied) return <LocationDeniedNotice purpose="send a report" />;
  if (!query.data?.isOfficialDataDelayed) return null;
  return (
    <Notice
      icon={Clock}
      title="Official data delayed"
      message="Showing what drivers report."
    />
  );
}
