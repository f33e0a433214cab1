// Explains what needs the location permission, while it is denied.
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { useLocationPermission } from '../context/LocationPermissionContext';
import { Notice } from './Notice';

interface LocationDeniedNoticeProps {
  /** Completes "Covey needs your location to …". */
  purpose: string;
}

export function LocationDeniedNotice({ purpose }: LocationDeniedNoticeProps) {
  const { isDenied, openSettings } = useLocationPermission();
  if (!isDenied) return null;
  return (
    <Notice
      icon={MapPinOff}
      title="Location is off"
      message={`Covey needs your location to ${purpose}.`}
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  );
}
