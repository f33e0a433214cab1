// Several routes on one map, each labeled with its time: the selected one in its
// traffic colors, the others in their own.
import { useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { formatMinutes } from '../../helpers/format';
import { decodePolyline, measureLine } from '../../helpers/polyline';
import type { MapMarker, MapPadding } from '../../platform';
import { resolveCamera } from '../../platform/mapCamera';
import type { Schemas } from '../../services/schemas';
import { createStyles, radius, shadow, useTheme } from '../../theme';
import { fitCamera } from '../map/camera';
import {
  buildEndMarkers,
  buildPlainLine,
  buildTrafficLines,
} from '../map/overlays';
import { ThemedMap } from '../map/ThemedMap';
import { Text } from '../Text';
import { placeLabels } from './placeLabels';

interface AlternatesMapProps {
  routes: readonly Schemas['Route'][];
  selectedRouteId: string;
  onSelect: (routeId: string) => void;
  padding: MapPadding;
  incidentMarkers?: MapMarker[];
}

export function AlternatesMap({
  routes,
  selectedRouteId,
  onSelect,
  padding,
  incidentMarkers = [],
}: AlternatesMapProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const drawnRoutes = useMemo(
    () =>
      routes.map(route => ({
        route,
        line: measureLine(decodePolyline(route.geometry)),
      })),
    [routes]
  );
  const camera = fitCamera(
    drawnRoutes.flatMap(({ line }) => line.points),
    padding
  );
  const selectedLine = drawnRoutes.find(
    ({ route }) => route.id === selectedRouteId
  )?.line;
  const markers = [
    ...buildEndMarkers(selectedLine?.points ?? []),
    ...incidentMarkers,
  ];
  const labelPoints = placeLabels(
    drawnRoutes.map(({ line }) => line),
    markers.map(({ point }) => point),
    resolveCamera(camera, useSafeAreaFrame()).zoom
  );

  const lines = drawnRoutes.flatMap(({ route, line }) =>
    route.id === selectedRouteId
      ? buildTrafficLines(line, route.trafficRuns, colors)
      : buildPlainLine(route.id, line.points, route.color, colors, {
          width: 4,
          onPress: () => onSelect(route.id),
        })
  );
  const labelMarkers = routes.flatMap((route, index): MapMarker | [] => {
    const point = labelPoints[index];
    if (!point) return [];
    const isSelected = route.id === selectedRouteId;
    const label = formatMinutes(route.estimateMin);
    return {
      id: `${route.id}-${label}-${isSelected}`,
      point,
      zIndex: isSelected ? 3 : 2,
      accessibilityLabel: `${label} by ${route.name}`,
      onPress: () => onSelect(route.id),
      content: (
        <View style={styles.labelFrame}>
          <View
            style={[
              styles.label,
              isSelected ? styles.selectedLabel : { borderColor: route.color },
            ]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'onAction' : 'text'}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {label}
            </Text>
          </View>
        </View>
      ),
    };
  });

  return (
    <ThemedMap
      accessibilityLabel="Map of the alternates"
      camera={camera}
      lines={lines}
      markers={[...markers, ...labelMarkers]}
    />
  );
}

const useStyles = createStyles(colors => ({
  labelFrame: { padding: 6 },
  label: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: radius.control - 4,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  selectedLabel: { borderColor: colors.action, backgroundColor: colors.action },
}));
