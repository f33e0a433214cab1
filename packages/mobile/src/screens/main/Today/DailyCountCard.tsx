// The number of drivers today and now, over a chart by quarter hour.
import Radio from 'lucide-react-native/icons/radio';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  BarChart,
  Card,
  IconDisc,
  Row,
  Text,
} from '../../../components';
import { formatDrivers, formatNumber } from '../../../helpers/format';
import type { Schemas } from '../../../services/schemas';
import { spacing } from '../../../theme';
import { buildChart } from './chart';

interface DailyCountCardProps {
  daily: Schemas['DailyCounts'];
  isSharing: boolean;
}

export function DailyCountCard({ daily, isSharing }: DailyCountCardProps) {
  const { driversToday, driversNow, quarterHours } = daily;
  if (driversToday === undefined) {
    return (
      <Card style={styles.card}>
        <Row gap={spacing.md}>
          <IconDisc icon={Sunrise} size={48} />
          <View style={styles.texts}>
            <Text variant="title">Quiet so far</Text>
            <Text color="textSecondary">
              {formatDrivers(driversToday)} today
            </Text>
          </View>
        </Row>
        <Text color="textSecondary">
          Counts and speeds appear once 3 drivers have taken these roads.
          {isSharing && ' Your drive helps everyone behind you.'}
        </Text>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Row isWrapping style={styles.header}>
        <Row
          accessible
          aria-label={`${formatDrivers(driversToday)} today`}
          style={styles.count}
        >
          <Text variant="distance" isNumeric>
            {formatNumber(driversToday)}
          </Text>
          <Text variant="bodyStrong">drivers today</Text>
        </Row>
        {driversNow !== undefined && (
          <Badge
            tone="success"
            icon={Radio}
            label={`${formatNumber(driversNow)} on it now`}
          />
        )}
      </Row>
      {quarterHours.length > 0 ? (
        <BarChart {...buildChart(quarterHours)} />
      ) : (
        <Text variant="caption" color="textSecondary">
          A quiet day: fewer than 3 in any quarter hour.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  texts: { flex: 1 },
  header: { justifyContent: 'space-between', rowGap: 0 },
  count: { alignItems: 'baseline' },
});
