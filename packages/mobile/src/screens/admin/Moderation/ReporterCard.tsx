// A user's record, with the button that suspends or reinstates them.
import Ban from 'lucide-react-native/icons/ban';
import User from 'lucide-react-native/icons/user';
import { StyleSheet } from 'react-native';

import {
  IconDisc,
  Button,
  Card,
  ListRow,
  Row,
  StatBox,
} from '../../../components';
import { formatNumber, joinDetails } from '../../../helpers/format';
import { formatInPhoenix } from '../../../helpers/time';
import type { Schemas } from '../../../services/schemas';
import { spacing } from '../../../theme';
import { formatUserName } from './labels';
import { useSuspensionToggle } from './useModerationActions';

interface ReporterCardProps {
  reporter: Schemas['Reporter'];
}

export function ReporterCard({ reporter }: ReporterCardProps) {
  const buttonProps = useSuspensionToggle(reporter);
  const { id, displayName, suspended } = reporter;
  return (
    <Card testID={`reporter-${id}`} style={styles.card}>
      <ListRow
        leading={
          <IconDisc
            icon={suspended ? Ban : User}
            tone={suspended ? 'danger' : 'action'}
            size={34}
          />
        }
        title={formatUserName(id, displayName)}
        subtitle={joinDetails(
          suspended && 'Suspended',
          `Joined ${formatInPhoenix(reporter.createdAt, 'MMM yyyy')}`
        )}
      />
      <Row>
        <StatBox value={formatNumber(reporter.trust)} label="Trust" />
        <StatBox value={formatNumber(reporter.reportCount)} label="Reports" />
        <StatBox value={formatNumber(reporter.removedCount)} label="Removed" />
      </Row>
      {(suspended || reporter.role !== 'moderator') && (
        <Button
          icon={suspended ? undefined : Ban}
          variant={suspended ? 'tinted' : 'danger'}
          size="compact"
          {...buttonProps}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
});
