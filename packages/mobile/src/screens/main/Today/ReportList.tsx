// The reports that drivers made on the route today, cleared ones included.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  IconDisc,
  IncidentIcon,
  ListRow,
  SectionLabel,
} from '../../../components';
import {
  capitalizeFirst,
  formatDrivers,
  formatRoad,
  joinDetails,
} from '../../../helpers/format';
import { getIncidentLabel } from '../../../helpers/incidentLabels';
import { formatTime } from '../../../helpers/time';
import { useStackNavigation } from '../../../navigation/stack';
import type { Schemas } from '../../../services/schemas';
import { opacity } from '../../../theme';

type Report = Schemas['CommunityReport'];

interface ReportListProps {
  reports: readonly Report[];
}

export function ReportList({ reports }: ReportListProps) {
  const navigation = useStackNavigation();
  return (
    <>
      <SectionLabel>Today’s reports</SectionLabel>
      <Card isList>
        {reports.map(report => {
          const { id, type, status, createdAt } = report.incident;
          return (
            <ListRow
              key={id}
              title={formatTitle(report.incident)}
              subtitle={formatDetails(report)}
              value={formatTime(createdAt)}
              leading={
                <View style={status !== 'active' && styles.cleared}>
                  <IncidentIcon type={type} />
                </View>
              }
              trailing={null}
              onPress={() =>
                navigation.navigate('IncidentDetail', { incidentId: id })
              }
            />
          );
        })}
        {reports.length === 0 && (
          <ListRow
            title="No reports today"
            subtitle="See something? Tap Report while you drive."
            leading={<IconDisc icon={CircleCheck} tone="success" size={38} />}
          />
        )}
      </Card>
    </>
  );
}

/** "Crash at Baseline Rd" */
function formatTitle(incident: Schemas['Incident']): string {
  const { road } = incident;
  const location = road.crossStreet
    ? `at ${road.crossStreet}`
    : `on ${formatRoad(road)}`;
  return `${getIncidentLabel(incident)} ${location}`;
}

/** "3 confirmed · warned 21 drivers" */
function formatDetails({ incident, isOwn, warnedDrivers }: Report): string {
  const isCleared = incident.status !== 'active';
  const details = joinDetails(
    isOwn && 'reported by you',
    isCleared &&
      (incident.dismisses > incident.confirms
        ? 'cleared by drivers'
        : 'cleared'),
    !isCleared && incident.confirms > 0 && `${incident.confirms} confirmed`,
    warnedDrivers !== undefined && `warned ${formatDrivers(warnedDrivers)}`
  );
  return capitalizeFirst(details || 'from a driver');
}

const styles = StyleSheet.create({ cleared: { opacity: opacity.disabled } });
