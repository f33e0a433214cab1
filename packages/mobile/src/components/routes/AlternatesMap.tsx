// Several routes on one map, each labeled with its time: the selected one in its
// traffic colors, the others in their own.
import { useMemo } from 'react';
import { View } from 'react-native';

import { formatMinutes } from '../../helpers/format';
import {
  decodePolyline,
  findDistinctPoint,
  measureLine,
} from '../../helpers/polyline';
import type { MapMarker, MapPadding } from '../../platform';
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
  const drawnRoutes = useMemo(() => {
    const measuredRoutes = routes.map(route => ({
      route,
      line: measureLine(decodePolyline(route.geometry)),
    }));
    const lines = measuredRoutes.map(({ line }) => line);
    return measuredRoutes.map(({ route, line }) => ({
      route,
      line,
      labelPoint: findDistinctPoint(line, lines),
    }));
  }, [routes]);

  const lines = drawnRoutes.flatMap(({ route, line }) =>
    route.id === selectedRouteId
      ? buildTrafficLines(line, route.trafficRuns, colors)
      : buildPlainLine(route.id, line.points, route.color, colors, {
          width: 4,
          onPress: () => onSelect(route.id),
        })
  );
  const labelMarkers = drawnRoutes.map(({ route, labelPoint }): MapMarker => {
    const isSelected = route.id === selectedRouteId;
    const label = formatMinutes(route.estimateMin);
    return {
      id: `${route.id}-${label}-${isSelected}`,
      point: labelPoint,
      anchor: 'bottom',
      zIndex: isSelected ? 3 : 2,
      accessibilityLabel: `${label} by ${route.name}`,
      onPress: () => onSelect(route.id),
      content: (
        <View style={styles.labelFrame}>
          <View style={[styles.label, isSelected && styles.selectedLabel]}>
            <Text
              variant="captionStrong"
              color={isSelected ? 'onAction' : 'text'}
              numberOfLines={1}
            >
              {label}
            </Text>
          </View>
        </View>
      ),
    };
  });
  const selectedPoints =
    drawnRoutes.find(({ route }) => route.id === selectedRouteId)?.line
      .points ?? [];

  return (
    <ThemedMap
      accessibilityLabel="Map of the alternates"
      camera={fitCamera(
        drawnRoutes.flatMap(({ line }) => line.points),
        padding
      )}
      lines={lines}
      markers={[
        ...buildEndMarkers(selectedPoints),
        ...incidentMarkers,
        ...labelMarkers,
      ]}
    />
  );
}

const useStyles = createStyles(colors => ({
  labelFrame: { padding: 6 },
  label: {
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radius.control - 4,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  selectedLabel: { backgroundColor: colors.action },
}));
