// What an incident is, where, how old, and what drivers say about it.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IncidentIcon, Notice, Row, StatBox, Text } from '../../../components';
import { capitalizeFirst, formatRoadLocation } from '../../../helpers/format';
import { getIncidentLabel } from '../../../helpers/incidentLabels';
import { formatAge } from '../../../helpers/time';
import { useNow } from '../../../hooks/useNow';
import type { Schemas } from '../../../services/schemas';
import { spacing } from '../../../theme';

interface IncidentFactsProps {
  incident: Schemas['Incident'];
  isReporter: boolean;
  /** Shown beside the title. */
  action: ReactNode;
}

export function IncidentFacts({
  incident,
  isReporter,
  action,
}: IncidentFactsProps) {
  const nowMs = useNow();
  const isOfficial = incident.source === 'public';
  const driverSource = isReporter ? 'From you' : 'From a driver';
  return (
    <>
      <Row gap={spacing.md}>
        <IncidentIcon
          type={incident.type}
          isClosure={incident.isClosure}
          size={52}
        />
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {getIncidentLabel(incident)}
          </Text>
          <Text color="textSecondary">{formatRoadLocation(incident.road)}</Text>
        </View>
        {action}
      </Row>
      {incident.status !== 'active' && (
        <Notice icon={CircleCheck} tone="success" title="This has cleared" />
      )}
      {incident.note !== '' && (
        <Text>{isOfficial ? incident.note : `“${incident.note}”`}</Text>
      )}
      <Row>
        <StatBox
          value={capitalizeFirst(formatAge(incident.createdAt, nowMs)).replace(
            ' ago',
            ''
          )}
          label={isOfficial ? 'Official report' : driverSource}
        />
        <StatBox value={String(incident.confirms)} label="Still there" />
        <StatBox value={String(incident.dismisses)} label="Gone" />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
