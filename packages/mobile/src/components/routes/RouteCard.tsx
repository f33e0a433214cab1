// A route with its current time, traffic, delay and incidents.
import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';

import {
  formatCount,
  formatDriverCount,
  formatMinutes,
} from '../../helpers/format';
import { describeDelay, hasReliableEstimate } from '../../helpers/routeRanking';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { Schemas } from '../../services/schemas';
import { spacing } from '../../theme';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { DelayBadge } from '../DelayBadge';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { SegmentStrip } from '../SegmentStrip';
import { Text } from '../Text';
import { RouteEstimate } from './RouteEstimate';
import { RouteName } from './RouteName';
import { RouteRoads } from './RouteRoads';

const LIMITED_DATA_LABEL = 'Limited live data';

interface RouteCardProps {
  route: Schemas['Route'];
  onPress: () => void;
  /** Leaves out the roads and the drivers, for a list of alternates. */
  isCompact?: boolean;
  isBest?: boolean;
  isSelected?: boolean;
}

export function RouteCard({
  route,
  onPress,
  isCompact,
  isBest,
  isSelected,
}: RouteCardProps) {
  const isApproximate = !hasReliableEstimate(route);
  const isNarrow = useIsNarrowScreen();
  // "Fewer than 3 today" is not worth a line of its own.
  const isDriverCountShown =
    !isCompact && (!!route.driversToday || !(isApproximate || isNarrow));
  const incidentsLabel =
    route.incidentCount > 0
      ? formatCount(route.incidentCount, 'incident')
      : 'No incidents';
  const accessibilityLabel = [
    route.name,
    isBest && 'Best',
    formatMinutes(route.estimateMin),
    route.isClosed ? 'Road closed' : describeDelay(route.delayMin).label,
    incidentsLabel,
    isApproximate && LIMITED_DATA_LABEL,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      testID="route-card"
      accessibilityLabel={accessibilityLabel}
      isSelected={isSelected}
      onPress={onPress}
      style={isCompact ? styles.compactCard : styles.card}
    >
      <Row gap={spacing.md}>
        <View style={styles.heading}>
          <RouteName
            route={route}
            badge={isBest && <Badge label="Best" tone="solid" />}
          />
          {!isCompact && <RouteRoads path={route} />}
        </View>
        <RouteEstimate
          estimateMin={route.estimateMin}
          isApproximate={isApproximate}
          variant={isCompact ? 'title' : 'largeTitle'}
        />
      </Row>
      <SegmentStrip runs={route.trafficRuns} thickness={isCompact ? 6 : 8} />
      <Row isWrapping>
        <DelayBadge route={route} />
        <Detail
          icon={route.incidentCount > 0 ? TriangleAlert : undefined}
          text={incidentsLabel}
          isExpanding
        />
        {isApproximate && (
          <Detail icon={CircleDashed} text={LIMITED_DATA_LABEL} />
        )}
        {isDriverCountShown && (
          <Detail
            icon={Users}
            text={`${formatDriverCount(route.driversToday)} today`}
          />
        )}
      </Row>
    </Card>
  );
}

interface DetailProps {
  icon: LucideIcon | undefined;
  text: string;
  isExpanding?: boolean;
}

function Detail({ icon, text, isExpanding }: DetailProps) {
  return (
    <Row gap={spacing.xs} style={isExpanding && styles.expanding}>
      {icon && <Icon icon={icon} size={14} color="textSecondary" />}
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 11, paddingVertical: 14 },
  compactCard: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: 11 },
  heading: { flex: 1, gap: spacing.xs },
  expanding: { flexGrow: 1 },
});
