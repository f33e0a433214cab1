// The last two weeks at a glance; it opens the full report.
import { useQuery } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { formatAudienceCount, statusBadges } from '../../../ads/adLabels';
import {
  Badge,
  BarChart,
  Card,
  Icon,
  Row,
  Skeleton,
  StatBox,
  Text,
} from '../../../components';
import { useApi } from '../../../context/AuthContext';
import { formatNumber } from '../../../helpers/format';
import { useStackNavigation } from '../../../navigation/stack';
import { type Ad, getAdReportQuery } from '../../../services/adAdmin';
import { spacing } from '../../../theme';

const DAY_COUNT = 14;

interface ResultsCardProps {
  ad: Ad;
}

export function ResultsCard({ ad }: ResultsCardProps) {
  const navigation = useStackNavigation();
  const { data: report, isError } = useQuery(
    getAdReportQuery(useApi(), ad.id, DAY_COUNT)
  );
  const hasResults =
    !!report && report.total.bannerCount + report.total.audioCount > 0;
  return (
    <Card
      accessibilityLabel="Open the report"
      onPress={() =>
        navigation.navigate('AdReport', { adId: ad.id, title: ad.title })
      }
      style={styles.card}
    >
      <Row gap={spacing.xs}>
        <Text variant="headline" style={styles.title}>
          {ad.status === 'ended' ? 'Final' : 'Last'} {DAY_COUNT} days
        </Text>
        <Badge {...statusBadges[ad.status]} />
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Row>
      {report && !hasResults && (
        <Text color="textSecondary">
          Results appear here once drivers see or hear the ad.
        </Text>
      )}
      {report && hasResults && (
        <>
          <BarChart
            height={42}
            accessibilityLabel="Banners and audio plays by day"
            values={report.days.map(
              ({ results }) => results.bannerCount + results.audioCount
            )}
          />
          <Row>
            <StatBox
              label="Banners"
              value={formatNumber(report.total.bannerCount)}
            />
            <StatBox
              label="Audio plays"
              value={formatNumber(report.total.audioCount)}
            />
            <StatBox
              label="Drivers"
              value={formatAudienceCount(report.total.driverCount)}
            />
          </Row>
        </>
      )}
      {!report &&
        (isError ? (
          <Text color="textSecondary">
            The results didn’t load. Tap to try again.
          </Text>
        ) : (
          <Skeleton height={114} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  title: { flex: 1 },
});
