// Picks a place by a tap on the map, and names it by its streets.
import { useMutation } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import { useApi } from '../../context/AuthContext';
import type { Point } from '../../helpers/geometry';
import { getErrorMessage } from '../../services/apiError';
import { labelPoint } from '../../services/roads';
import type { Schemas } from '../../services/schemas';
import { spacing, useTheme } from '../../theme';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { METRO_CENTER, METRO_ZOOM } from '../map/camera';
import { ThemedMap } from '../map/ThemedMap';
import { Screen } from '../Screen';

const NEARBY_ZOOM = 12;

interface MapPointPickerProps {
  title: string;
  near: Point | undefined;
  onSelect: (waypoint: Schemas['Waypoint']) => void;
  onBack: () => void;
}

export function MapPointPicker({
  title,
  near,
  onSelect,
  onBack,
}: MapPointPickerProps) {
  const api = useApi();
  const { colors } = useTheme();
  const labeling = useMutation({
    mutationFn: (point: Point) => labelPoint(api, point),
  });
  const { variables: point, data: waypoint, error } = labeling;
  const pin = (
    <MapPin
      size={40}
      color={colors.white}
      fill={error ? colors.incident.crash : colors.brand}
      strokeWidth={1.5}
    />
  );
  const prompt = point ? 'Finding the street…' : 'Tap the map to drop a pin';

  return (
    <Screen
      title={title}
      onBack={onBack}
      isScrollable={false}
      footer={
        <>
          <ListRow
            icon={MapPin}
            title={error ? getErrorMessage(error) : (waypoint?.label ?? prompt)}
            subtitle={point && 'Tap the map again to move the pin'}
            isDestructive={!!error}
          />
          <Button
            label="Use this spot"
            isDisabled={!waypoint}
            onPress={() => waypoint && onSelect(waypoint)}
          />
        </>
      }
    >
      <View style={styles.map}>
        <ThemedMap
          accessibilityLabel="Map for choosing a place"
          camera={{
            mode: 'center',
            center: near ?? METRO_CENTER,
            zoom: near ? NEARBY_ZOOM : METRO_ZOOM,
          }}
          markers={
            point
              ? [
                  {
                    id: error ? 'refused-pin' : 'pin',
                    point,
                    anchor: 'bottom',
                    content: pin,
                  },
                ]
              : []
          }
          onPress={labeling.mutate}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, marginTop: spacing.xs } });
