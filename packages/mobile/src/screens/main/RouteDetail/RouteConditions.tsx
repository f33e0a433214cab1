// A route's time now and later, its strip of traffic and its incidents.
import { useQuery } from '@tanstack/react-query';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { StyleSheet, View } from 'react-native';

import {
  AxisLabels,
  IncidentRow,
  Notice,
  Row,
  SegmentStrip,
  StatBox,
} from '../../../components';
import { useApi } from '../../../context/AuthContext';
import { formatMinutes } from '../../../helpers/format';
import { MINUTE_MS } from '../../../helpers/time';
import { useRouteSpeeds } from '../../../hooks/useLiveData';
import { useStackNavigation } from '../../../navigation/stack';
import { getRouteForecastQuery } from '../../../services/routes';
import type { Schemas } from '../../../services/schemas';
import { getEndWaypoints } from '../../../helpers/routeEnds';

const FORECAST_REFETCH_INTERVAL_MS = 5 * MINUTE_MS;
/** Road names fit between the strip's end labels only when those are this short. */
const SHORT_LABEL_LENGTH = 10;

interface RouteConditionsProps {
  route: Schemas['Route'];
  incidents: readonly Schemas['Incident'][];
}

function listStripLabels(route: Schemas['Route']): string[] {
  const [start = '', end = ''] = getEndWaypoints(route).map(
    ({ label }) => label
  );
  const hasRoom = Math.max(start.length, end.length) <= SHORT_LABEL_LENGTH;
  const freewayRefs = hasRoom
    ? new Set(route.mainRoads.flatMap(road => road.ref ?? []))
    : [];
  return [start, ...freewayRefs, end];
}

export function RouteConditions({ route, incidents }: RouteConditionsProps) {
  const navigation = useStackNavigation();
  const forecast = useQuery({
    ...getRouteForecastQuery(useApi(), route.id),
    refetchInterval: FORECAST_REFETCH_INTERVAL_MS,
  }).data;
  const speeds = useRouteSpeeds(route).data;
  return (
    <>
      <Row>
        <StatBox value={formatMinutes(route.estimateMin)} label="Now" />
        <StatBox value={formatMinutes(forecast?.in30Min)} label="In 30 min" />
        <StatBox value={formatMinutes(forecast?.in60Min)} label="In 60 min" />
      </Row>
      <View style={styles.strip}>
        <SegmentStrip runs={route.trafficRuns} thickness={14} />
        <AxisLabels labels={listStripLabels(route)} />
      </View>
      {speeds?.isOfficialDataDelayed && (
        <Notice
          icon={ClockAlert}
          title="Official data delayed"
          message="Speeds come from other drivers for now."
        />
      )}
      {incidents.length > 0 && (
        <View style={styles.incidents}>
          {incidents.map(incident => (
            <IncidentRow
              key={incident.id}
              incident={incident}
              onPress={() =>
                navigation.navigate('IncidentDetail', {
                  incidentId: incident.id,
                })
              }
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 6 },
  incidents: { marginVertical: -6 },
});
