// The map's incidents as a list, most urgent first.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import {
  Divider,
  EmptyState,
  IncidentRow,
  List,
  SectionLabel,
  SkeletonCards,
} from '../../../components';
import { formatCount } from '../../../helpers/format';
import type { Schemas } from '../../../services/schemas';
import { spacing, touchTarget } from '../../../theme';

type Incident = Schemas['Incident'];

interface IncidentListProps {
  /** Undefined until they have loaded. */
  incidents: Incident[] | undefined;
  onSelect: (incident: Incident) => void;
}

export function IncidentList({ incidents, onSelect }: IncidentListProps) {
  return (
    <List
      items={incidents}
      getKey={incident => incident.id}
      renderItem={incident => (
        <IncidentRow incident={incident} onPress={() => onSelect(incident)} />
      )}
      Separator={Divider}
      // Clears the floating buttons.
      bottomInset={touchTarget.report + spacing.lg}
      header={
        incidents?.length ? (
          <View style={styles.header}>
            <SectionLabel>{`${formatCount(incidents.length, 'incident')} on the map`}</SectionLabel>
          </View>
        ) : undefined
      }
      placeholder={
        incidents ? (
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title="Nothing reported here"
            message="Move the map or change the filter to see more."
          />
        ) : (
          <SkeletonCards />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
