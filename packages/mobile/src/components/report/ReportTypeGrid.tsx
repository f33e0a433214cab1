// One large button per incident type, with Crash across the top.
import { View } from 'react-native';

import { INCIDENT_LABELS, INCIDENT_TYPES } from '../../helpers/incidentLabels';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { Schemas } from '../../services/schemas';
import { createStyles, radius, spacing, touchTarget } from '../../theme';
import { IncidentIcon } from '../IncidentIcon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ReportTypeGridProps {
  isCompact: boolean;
  onSelect: (type: Schemas['IncidentType']) => void;
}

export function ReportTypeGrid({ isCompact, onSelect }: ReportTypeGridProps) {
  const styles = useStyles();
  const labelVariant = useIsNarrowScreen() ? 'bodyStrong' : 'headline';
  return (
    <View style={styles.grid}>
      {INCIDENT_TYPES.map((type, index) => (
        <Touchable
          key={type}
          aria-label={INCIDENT_LABELS[type]}
          onPress={() => onSelect(type)}
          style={[
            styles.tile,
            isCompact && styles.compactTile,
            index === 0 && styles.wideTile,
          ]}
        >
          <IncidentIcon type={type} size={isCompact ? 40 : 58} />
          <Text variant={index === 0 ? 'title' : labelVariant} align="center">
            {INCIDENT_LABELS[type]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: touchTarget.driving,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 2,
    paddingVertical: 14,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  compactTile: { gap: 2, paddingVertical: spacing.sm },
  wideTile: {
    flexBasis: '100%',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
  },
}));
