// One ad in the operator's list: what, where, when and how it is doing.
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import Route from 'lucide-react-native/icons/route';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import {
  formatWeeklySchedule,
  getLastInstantMs,
  statusBadges,
} from '../../../ads/adLabels';
import {
  Badge,
  Card,
  Divider,
  Icon,
  IconButton,
  Row,
  Text,
} from '../../../components';
import { AdArtwork } from '../../../components/ads/AdArtwork';
import { formatNumber, joinDetails } from '../../../helpers/format';
import { formatDate } from '../../../helpers/time';
import type { Schemas } from '../../../services/schemas';
import { spacing } from '../../../theme';

type AdSummary = Schemas['AdSummary'];

interface AdListCardProps {
  ad: AdSummary;
  onOpen: () => void;
  onOpenMenu: () => void;
}

function describeDates({ status, startsAt, endsAt }: AdSummary): string {
  if (status === 'scheduled') return `Starts ${formatDate(startsAt)}`;
  const lastDay = formatDate(getLastInstantMs(endsAt));
  return status === 'ended' ? lastDay : `Until ${lastDay}`;
}

function describeImpressions(ad: AdSummary): string {
  const limit = ad.dailyLimit ? ` of ${formatNumber(ad.dailyLimit)}` : '';
  return joinDetails(
    ad.status === 'live' &&
      `${formatNumber(ad.todayImpressionCount)}${limit} today`,
    ad.impressionCount > 0 && `${formatNumber(ad.impressionCount)} total`
  );
}

export function AdListCard({ ad, onOpen, onOpenMenu }: AdListCardProps) {
  const impressions = describeImpressions(ad);
  const badge = statusBadges[ad.status];
  return (
    <View>
      <Card
        accessibilityLabel={`${ad.title}, ${badge.label}`}
        onPress={onOpen}
        style={styles.card}
      >
        <Row gap={spacing.md} style={styles.heading}>
          <AdArtwork imageUrl={ad.imageUrl} size={46} />
          <View style={styles.fill}>
            <Text variant="headline" numberOfLines={2}>
              {ad.title}
            </Text>
            {!!ad.offerText && (
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {ad.offerText}
              </Text>
            )}
          </View>
        </Row>
        <View style={styles.facts}>
          <Fact icon={Route} text={ad.targetLabels.join(', ')} />
          <Fact icon={CalendarClock} text={formatWeeklySchedule(ad)} />
        </View>
        <Divider />
        <Row isWrapping>
          <Badge {...badge} />
          <Text variant="caption" color="textSecondary" style={styles.dates}>
            {describeDates(ad)}
          </Text>
          {!!impressions && (
            <Row
              gap={spacing.xs}
              accessible
              aria-label={`Seen or heard: ${impressions}`}
            >
              <Icon icon={Eye} size={15} color="textSecondary" />
              <Text variant="captionStrong" isNumeric>
                {impressions}
              </Text>
            </Row>
          )}
        </Row>
      </Card>
      <IconButton
        icon={Ellipsis}
        label={`Actions for ${ad.title}`}
        variant="plain"
        color="textSecondary"
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

interface FactProps {
  icon: LucideIcon;
  text: string;
}

function Fact({ icon, text }: FactProps) {
  return (
    <Row>
      <Icon icon={icon} size={15} color="textSecondary" />
      <Text variant="caption" numberOfLines={1} style={styles.fill}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingHorizontal: 14, paddingVertical: spacing.md },
  heading: { paddingRight: spacing.xxl },
  fill: { flex: 1 },
  facts: { gap: spacing.xs },
  dates: { flexGrow: 1 },
  menuButton: { position: 'absolute', top: spacing.md, right: spacing.xs },
});
