// One report in the queue.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { Card, Divider, Icon, Row, Text, Touchable } from '../../../components';
import { formatRoadLocation, joinDetails } from '../../../helpers/format';
import { getIncidentLabel } from '../../../helpers/incidentLabels';
import { useStackNavigation } from '../../../navigation/stack';
import type { Schemas } from '../../../services/schemas';
import { spacing } from '../../../theme';
import { CaseSummary } from './CaseSummary';
import { DecisionButtons } from './DecisionButtons';
import { formatUserName } from './labels';
import { useDecision } from './useModerationActions';

interface CaseCardProps {
  item: Schemas['ModerationCase'];
}

function describeReporter({ reporter }: Schemas['ModerationCase']): string {
  if (!reporter) return 'Deleted account';
  return joinDetails(
    formatUserName(reporter.id, reporter.displayName),
    `trust ${reporter.trust}`,
    reporter.removedCount > 0 && `${reporter.removedCount} removed`,
    reporter.suspended && 'suspended'
  );
}

export function CaseCard({ item }: CaseCardProps) {
  const navigation = useStackNavigation();
  const { incident } = item;
  const getButtonProps = useDecision(incident.id);
  return (
    <Card testID={`case-${incident.id}`} style={styles.stack}>
      <Touchable
        aria-label={`Review ${getIncidentLabel(incident)} on ${formatRoadLocation(incident.road)}`}
        style={styles.stack}
        onPress={() =>
          navigation.navigate('ModerationCase', { incidentId: incident.id })
        }
      >
        <CaseSummary item={item} />
        <Divider />
        <Row>
          <Text variant="caption" color="textSecondary" style={styles.reporter}>
            {describeReporter(item)}
          </Text>
          <Row gap={0}>
            <Text variant="captionStrong" color="action">
              Evidence
            </Text>
            <Icon icon={ChevronRight} size={16} color="action" />
          </Row>
        </Row>
      </Touchable>
      <DecisionButtons getButtonProps={getButtonProps} isCompact />
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  reporter: { flex: 1 },
});
