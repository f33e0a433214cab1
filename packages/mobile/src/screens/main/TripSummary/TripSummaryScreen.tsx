// What the drive took, and what the driver's reports did for others.
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { View } from 'react-native';

import {
  buildEndMarkers,
  buildTrafficLines,
  Button,
  fitCamera,
  MapSheetLayout,
  preventWrapping,
  Row,
  StatBox,
  Text,
  ThemedMap,
} from '../../../components';
import { HeardAds } from '../../../components/ads/HeardAds';
import { useApi } from '../../../context/AuthContext';
import { useDriveSession } from '../../../context/DriveContext';
import { joinDetails } from '../../../helpers/format';
import { decodePolyline, measureLine } from '../../../helpers/polyline';
import { formatTime, SECOND_MS } from '../../../helpers/time';
import type { TripSummary } from '../../../drive/tripSummary';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import type { ScreenProps } from '../../../navigation/types';
import type { MapPadding } from '../../../platform';
import { getTripQuery } from '../../../services/trips';
import { useTheme } from '../../../theme';
import { TripHighlights } from './TripHighlights';
import { describeTripTime } from './tripWording';

/** A report goes on warning drivers after its trip has ended. */
const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

export function TripSummaryScreen({
  navigation,
  route,
}: ScreenProps<'TripSummary'>) {
  const { tripId } = route.params;
  const isNarrow = useIsNarrowScreen();
  const summary = useDriveSession().getSummary(tripId);
  const { data: detail } = useQuery({
    ...getTripQuery(useApi(), tripId),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  if (!summary) return null;

  const { alertCount } = summary;
  const reportCount = detail?.trip.reportsMade ?? summary.reportCount;
  const ending = `${summary.hasArrived ? 'Arrived' : 'Ended'} ${formatTime(summary.endedAtMs)}`;
  return (
    <MapSheetLayout
      hasBackButton={false}
      sheetShare={0.66}
      renderMap={padding => <TripMap summary={summary} padding={padding} />}
      footer={<Button label="Done" onPress={() => navigation.popToTop()} />}
    >
      <View>
        <Text variant="overline" color="textSecondary">
          {joinDetails(summary.route.name, preventWrapping(ending))}
        </Text>
        <Text role="heading" variant={isNarrow ? 'mediumTitle' : 'largeTitle'}>
          {describeTripTime(summary)}
        </Text>
      </View>
      <Row>
        <StatBox value={summary.distanceMi.toFixed(1)} label="Miles" />
        <StatBox
          value={String(alertCount)}
          label={alertCount === 1 ? 'Alert' : 'Alerts'}
        />
        <StatBox
          value={String(reportCount)}
          label={reportCount === 1 ? 'Report' : 'Reports'}
        />
      </Row>
      <TripHighlights summary={summary} reports={detail?.reports ?? []} />
      <HeardAds tripId={tripId} />
    </MapSheetLayout>
  );
}

interface TripMapProps {
  summary: TripSummary;
  padding: MapPadding;
}

function TripMap({ summary, padding }: TripMapProps) {
  const { colors } = useTheme();
  const { geometry } = summary.route;
  const line = useMemo(() => measureLine(decodePolyline(geometry)), [geometry]);
  return (
    <ThemedMap
      accessibilityLabel={`Map of ${summary.route.name}`}
      camera={fitCamera(line.points, padding)}
      lines={buildTrafficLines(line, summary.trafficRuns, colors)}
      markers={buildEndMarkers(line.points)}
    />
  );
}
