// The map's incidents as a list, most urgent first.
import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';

import {
  Divider,
  EmptyState,
  IncidentRow,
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
    <FlashList
      data={incidents}
      keyExtractor={incident => incident.id}
      renderItem={({ item }) => (
        <IncidentRow incident={item} onPress={() => onSelect(item)} />
      )}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Divider}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        incidents?.length ? (
          <SectionLabel>{`${formatCount(incidents.length, 'incident')} on the map`}</SectionLabel>
        ) : null
      }
      ListEmptyComponent={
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
  content: {
    paddingHorizontal: spacing.lg,
    // Clears the floating buttons.
    paddingBottom: touchTarget.report + spacing.xxl,
  },
});
