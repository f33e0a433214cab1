// One route on the map, over its times, incidents, community and trips.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  buildIncidentMarkers,
  buildTrafficLines,
  buildWaypointMarkers,
  Button,
  DelayBadge,
  fitCamera,
  LocationDeniedNotice,
  MapSheetLayout,
  OfflineBanner,
  Row,
  Text,
  ThemedMap,
} from '../../../components';
import { AdBanner } from '../../../components/ads/AdBanner';
import { CommunityRow } from '../../../components/CommunityRow';
import { ListenButton } from '../../../components/routes/ListenButton';
import { SavedRouteGate } from '../../../components/routes/SavedRouteGate';
import { StartDriveButton } from '../../../components/routes/StartDriveButton';
import { formatMiles, joinDetails } from '../../../helpers/format';
import { decodePolyline, measureLine } from '../../../helpers/polyline';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useRouteIncidents } from '../../../hooks/useLiveData';
import { useLiveRoutes } from '../../../hooks/useLiveRoutes';
import { useStackNavigation } from '../../../navigation/stack';
import type { ScreenProps } from '../../../navigation/types';
import type { Schemas } from '../../../services/schemas';
import { useTheme } from '../../../theme';
import { RouteConditions } from './RouteConditions';
import { RecentTrips, ReminderRow } from './RouteHistory';
import { RouteMenu } from './RouteMenu';

export function RouteDetailScreen({
  route: { params },
}: ScreenProps<'RouteDetail'>) {
  return (
    <SavedRouteGate routeId={params.routeId}>
      {route => <RouteDetail route={route} />}
    </SavedRouteGate>
  );
}

function describeLiveShare(liveShare: number): string {
  const percent = Math.round(liveShare * 100);
  return percent === 0 ? 'no live data yet' : `live data on ${percent}% of it`;
}

interface RouteDetailProps {
  route: Schemas['Route'];
}

function RouteDetail({ route }: RouteDetailProps) {
  const navigation = useStackNavigation();
  const { colors } = useTheme();
  const { dataUpdatedAt } = useLiveRoutes();
  const incidents = useRouteIncidents(route).data ?? [];
  const line = useMemo(
    () => measureLine(decodePolyline(route.geometry)),
    [route.geometry]
  );
  const isNarrow = useIsNarrowScreen();
  const routeId = route.id;

  return (
    <MapSheetLayout
      headerRight={<RouteMenu route={route} />}
      renderMap={padding => (
        <ThemedMap
          accessibilityLabel="Map of the route"
          camera={fitCamera(line.points, padding)}
          lines={buildTrafficLines(line, route.trafficRuns, colors)}
          markers={[
            ...buildWaypointMarkers([
              line.points[0],
              ...route.waypoints.slice(1, -1),
              line.points.at(-1),
            ]),
            ...buildIncidentMarkers(incidents, ({ id }) =>
              navigation.navigate('IncidentDetail', { incidentId: id })
            ),
          ]}
        />
      )}
      footer={
        <Row isWrapping>
          <ListenButton routeId={routeId} />
          <Button
            label="Alternates"
            variant="secondary"
            onPress={() => navigation.navigate('Alternates', { routeId })}
            style={styles.secondaryAction}
          />
          <StartDriveButton
            route={route}
            hasIcon={!isNarrow}
            style={styles.primaryAction}
          />
        </Row>
      }
    >
      <Row>
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {route.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              formatMiles(route.lengthMi),
              describeLiveShare(route.liveShare)
            )}
          </Text>
        </View>
        <DelayBadge route={route} />
      </Row>
      <OfflineBanner updatedAtMs={dataUpdatedAt} />
      <LocationDeniedNotice purpose="start a drive" />
      <RouteConditions route={route} incidents={incidents} />
      <CommunityRow routeId={routeId} />
      <ReminderRow route={route} />
      <AdBanner routeId={routeId} />
      <RecentTrips route={route} />
    </MapSheetLayout>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  secondaryAction: { flexGrow: 1 },
  primaryAction: { flexGrow: 2 },
});
