// The ways to pick a place without typing.
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Map from 'lucide-react-native/icons/map';
import { ActivityIndicator } from 'react-native';

import { useApi } from '../../context/AuthContext';
import { useLocationPermission } from '../../context/LocationPermissionContext';
import { usePlatform } from '../../context/PlatformContext';
import { ApiError } from '../../services/apiError';
import { labelPoint } from '../../services/roads';
import type { Schemas } from '../../services/schemas';
import { Card } from '../Card';
import { FieldError } from '../FieldError';
import { ListRow } from '../ListRow';
import { SavedPlaceList, useMatchingPlaces } from './SavedPlaceList';

interface PlaceShortcutsProps {
  hasSavedPlaces: boolean;
  onSelect: (waypoint: Schemas['Waypoint']) => void;
  onShowMap: () => void;
}

export function PlaceShortcuts({
  hasSavedPlaces,
  onSelect,
  onShowMap,
}: PlaceShortcutsProps) {
  const api = useApi();
  const { location } = usePlatform();
  const permission = useLocationPermission();
  const places = useMatchingPlaces('');
  const locating = useMutation({
    mutationFn: async () => labelPoint(api, await location.getCurrentFix()),
  });

  async function selectCurrentLocation() {
    if (permission.isDenied) permission.openSettings();
    else if (await permission.request())
      locating.mutate(undefined, { onSuccess: onSelect });
  }

  return (
    <>
      <Card isList>
        <ListRow
          icon={LocateFixed}
          title="Current location"
          subtitle={
            permission.isDenied ? 'Location is off. Open settings' : undefined
          }
          trailing={locating.isPending && <ActivityIndicator />}
          onPress={() => void selectCurrentLocation()}
        />
        <ListRow icon={Map} title="Choose on map" onPress={onShowMap} />
      </Card>
      {locating.error && (
        <FieldError
          message={
            locating.error instanceof ApiError
              ? locating.error.message
              : 'Your phone couldn’t find where you are. Try again.'
          }
        />
      )}
      {hasSavedPlaces && <SavedPlaceList places={places} onSelect={onSelect} />}
    </>
  );
}
