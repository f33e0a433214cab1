// The Traffic tab: the region's live colors and incidents, as a map or a list.
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  buildWaypointMarkers,
  IconButton,
  METRO_CENTER,
  METRO_ZOOM,
  StatusBarFade,
  STREET_ZOOM,
  ThemedMap,
} from '../../../components';
import { useLocationPermission } from '../../../context/LocationPermissionContext';
import type { Point } from '../../../helpers/geometry';
import { useAreaTraffic } from '../../../hooks/useAreaTraffic';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useRegionIncidents } from '../../../hooks/useLiveData';
import { useRoutes } from '../../../hooks/useRoutes';
import { useStackNavigation } from '../../../navigation/stack';
import type { Schemas } from '../../../services/schemas';
import { createStyles, spacing, useTheme } from '../../../theme';
import {
  clusterIncidents,
  type IncidentCluster,
  listVisibleIncidents,
} from './clusterIncidents';
import { IncidentList } from './IncidentList';
import { Legend } from './Legend';
import { MapReportButton } from './MapReportButton';
import { TrafficNotice } from './TrafficNotice';
import { buildClusterMarkers, buildRouteHighlights } from './trafficOverlays';
import { TypeFilter } from './TypeFilter';
import { useCurrentFix } from './useCurrentFix';

const CLUSTER_ZOOM_STEP = 2;

export function TrafficScreen() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useStackNavigation();
  const { isDenied } = useLocationPermission();
  const [camera, setCamera] = useState({
    center: METRO_CENTER,
    zoom: METRO_ZOOM,
    revision: 0,
  });
  const [selectedType, setSelectedType] = useState<Schemas['IncidentType']>();
  const [isListShown, setIsListShown] = useState(false);
  const [userPoint, setUserPoint] = useState<Point>();

  const { query, lines, viewport, setViewport } = useAreaTraffic();
  const zoom = viewport?.zoom ?? METRO_ZOOM;
  const areaIncidents = useRegionIncidents(
    useIsScreenActive() ? query.data : undefined
  ).data;
  const incidents =
    areaIncidents &&
    viewport &&
    listVisibleIncidents(areaIncidents, viewport, selectedType);
  const routes = useRoutes().data;
  const allLines = useMemo(
    () => [...buildRouteHighlights(routes ?? [], colors), ...lines],
    [routes, lines, colors]
  );

  function moveCamera({ lat, lng }: Point, nextZoom: number) {
    setCamera({
      center: { lat, lng },
      zoom: nextZoom,
      revision: camera.revision + 1,
    });
  }

  function openIncident({ id }: Schemas['Incident']) {
    navigation.navigate('IncidentDetail', { incidentId: id });
  }

  function openCluster({ leader, members }: IncidentCluster) {
    if (members.length === 1) openIncident(leader);
    // Incidents at one spot stay clustered at any zoom; the list separates them.
    else if (zoom >= STREET_ZOOM) setIsListShown(true);
    else moveCamera(leader, zoom + CLUSTER_ZOOM_STEP);
  }

  const { locate } = useCurrentFix(fix => {
    setUserPoint(fix);
    moveCamera(fix, Math.max(zoom, STREET_ZOOM - 1));
  });

  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill} aria-hidden={isListShown}>
        <ThemedMap
          accessibilityLabel="Traffic map"
          camera={{ mode: 'center', ...camera }}
          lines={allLines}
          markers={[
            ...buildWaypointMarkers([userPoint]),
            ...buildClusterMarkers(
              clusterIncidents(incidents ?? [], zoom),
              openCluster
            ),
          ]}
          onViewportChange={setViewport}
        />
        <StatusBarFade />
      </View>
      <View
        style={[
          styles.overlay,
          isListShown && styles.page,
          { paddingTop: insets.top },
        ]}
      >
        <TypeFilter selectedType={selectedType} onSelect={setSelectedType} />
        <View style={styles.notice}>
          <TrafficNotice
            query={query}
            onShowMetro={() => moveCamera(METRO_CENTER, METRO_ZOOM)}
          />
        </View>
        {isListShown && (incidents || !query.isError) && (
          <IncidentList incidents={incidents} onSelect={openIncident} />
        )}
      </View>
      <View style={styles.controls}>
        <View>{!isListShown && <Legend />}</View>
        <View style={[styles.buttons, isListShown && styles.buttonRow]}>
          {!isListShown && (
            <IconButton
              icon={LocateFixed}
              label="Show my location"
              isDisabled={isDenied}
              onPress={locate}
            />
          )}
          <IconButton
            icon={isListShown ? MapIcon : List}
            label={isListShown ? 'Show map' : 'Show list'}
            onPress={() => setIsListShown(!isListShown)}
          />
          <MapReportButton />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.mapBackground },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  page: { backgroundColor: colors.sheet, pointerEvents: 'auto' },
  notice: { paddingHorizontal: spacing.lg },
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    // Leaves the map's own attribution visible.
    bottom: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  buttons: {
    alignItems: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  buttonRow: { flexDirection: 'row' },
}));
