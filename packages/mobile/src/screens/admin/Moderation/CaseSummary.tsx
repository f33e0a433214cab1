// What a report says, and why it needs review.
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Scale from 'lucide-react-native/icons/scale';
import { StyleSheet, View } from 'react-native';

import { Badge, IncidentIcon, Row, Text } from '../../../components';
import { formatCount, formatRoadLocation } from '../../../helpers/format';
import { getIncidentLabel } from '../../../helpers/incidentLabels';
import { formatAge } from '../../../helpers/time';
import { useNow } from '../../../hooks/useNow';
import type { Schemas } from '../../../services/schemas';
import { spacing } from '../../../theme';
import { countFlags } from './labels';

const STATUS_BADGES = {
  active: { label: 'Live', tone: 'success' },
  cleared: { label: 'Ended', tone: 'neutral' },
  removed: { label: 'Removed', tone: 'danger' },
} as const;

interface CaseSummaryProps {
  item: Schemas['ModerationCase'];
}

export function CaseSummary({ item }: CaseSummaryProps) {
  const nowMs = useNow();
  const { incident, isHidden, isDisputed } = item;
  const flagCount = countFlags(item);
  return (
    <View style={styles.summary}>
      <Row gap={spacing.md}>
        <IncidentIcon type={incident.type} size={44} />
        <View style={styles.texts}>
          <Row>
            <Text variant="headline" style={styles.texts}>
              {getIncidentLabel(incident)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatAge(incident.createdAt, nowMs)}
            </Text>
          </Row>
          <Text variant="caption" color="textSecondary">
            {formatRoadLocation(incident.road)}
          </Text>
        </View>
      </Row>
      {!!incident.note && <Text>“{incident.note}”</Text>}
      <Row gap={6} isWrapping>
        {isHidden ? (
          <Badge icon={EyeOff} label="Hidden" tone="danger" />
        ) : (
          <Badge {...STATUS_BADGES[incident.status]} />
        )}
        {flagCount > 0 && (
          <Badge
            icon={Flag}
            label={formatCount(flagCount, 'flag')}
            tone="warning"
          />
        )}
        {isDisputed && (
          <Badge
            icon={Scale}
            label={`Disputed ${incident.confirms} to ${incident.dismisses}`}
            tone="action"
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  texts: { flex: 1 },
});
