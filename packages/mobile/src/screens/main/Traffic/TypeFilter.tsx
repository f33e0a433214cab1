// A scrolling row of chips that limits the map to one incident type.
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components';
import {
  INCIDENT_LABELS,
  INCIDENT_TYPES,
} from '../../../helpers/incidentLabels';
import type { Schemas } from '../../../services/schemas';
import { spacing } from '../../../theme';

interface TypeFilterProps {
  /** Undefined shows every type. */
  selectedType: Schemas['IncidentType'] | undefined;
  onSelect: (type: Schemas['IncidentType'] | undefined) => void;
}

export function TypeFilter({ selectedType, onSelect }: TypeFilterProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...INCIDENT_TYPES].map(type => (
        <Chip
          key={type ?? 'all'}
          label={type ? INCIDENT_LABELS[type] : 'All'}
          accessibilityLabel={`Show ${type ? INCIDENT_LABELS[type].toLowerCase() : 'all'}`}
          variant="floating"
          isSelected={type === selectedType}
          onPress={() => onSelect(type)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
