// How many drivers share a route today. Opens the Today screen.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';

import { formatDrivers, formatNumber } from '../helpers/format';
import { useRouteCommunity } from '../hooks/useLiveData';
import { useStackNavigation } from '../navigation/stack';
import type { Schemas } from '../services/schemas';
import { radius, spacing, touchTarget } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface CommunityRowProps {
  routeId: string;
}

export function CommunityRow({ routeId }: CommunityRowProps) {
  const navigation = useStackNavigation();
  const label = describeCounts(useRouteCommunity(routeId).data?.daily);
  return (
    <Card
      tone="action"
      accessibilityLabel={label}
      onPress={() => navigation.navigate('Today', { routeId })}
      style={styles.row}
    >
      <Icon icon={Users} color="action" />
      <Text variant="bodyStrong" color="action" style={styles.label}>
        {label}
      </Text>
      <Icon icon={ChevronRight} size={18} color="action" />
    </Card>
  );
}

function describeCounts(daily: Schemas['DailyCounts'] | undefined): string {
  if (!daily) return 'Today’s drivers';
  const today = `${formatDrivers(daily.driversToday)} today`;
  return daily.driversNow === undefined
    ? today
    : `${today}, ${formatNumber(daily.driversNow)} on it now`;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.standard,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  label: { flex: 1 },
});
