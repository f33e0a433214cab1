// The answer that Home leads with: which way to go right now.
import Radio from 'lucide-react-native/icons/radio';
import Split from 'lucide-react-native/icons/split';
import { StyleSheet, View } from 'react-native';

import { Button, preventOrphan, Row, Text } from '../../../components';
import { StartDriveButton } from '../../../components/routes/StartDriveButton';
import { usePlatform } from '../../../context/PlatformContext';
import { joinDetails } from '../../../helpers/format';
import {
  describeRecommendation,
  type Recommendation,
  recommendRoute,
} from '../../../helpers/recommendation';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useRouteIncidents } from '../../../hooks/useLiveData';
import { useNow } from '../../../hooks/useNow';
import { useHomeAndWork } from '../../../hooks/usePlaces';
import { useReminders } from '../../../hooks/useReminders';
import { useRouteGroups } from '../../../hooks/useRouteMutations';
import { useStackNavigation } from '../../../navigation/stack';
import type { Schemas } from '../../../services/schemas';
import { radius, spacing, useTheme } from '../../../theme';

interface BestRouteCardProps {
  routes: readonly Schemas['Route'][];
}

export function BestRouteCard({ routes }: BestRouteCardProps) {
  const nowMs = useNow();
  const reminders = useReminders().data ?? [];
  const { home } = useHomeAndWork();
  const recommendation = recommendRoute(routes, { reminders, home, nowMs });
  return recommendation ? (
    <RecommendationCard recommendation={recommendation} />
  ) : null;
}

interface RecommendationCardProps {
  recommendation: Recommendation;
}

function RecommendationCard({ recommendation }: RecommendationCardProps) {
  const { Gradient } = usePlatform();
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const { best, usual, hasAlternates } = recommendation;
  const { groupId } = best;
  const isCompact = useIsNarrowScreen() && hasAlternates;
  const group = useRouteGroups().data?.find(({ id }) => id === groupId);
  const { headline, detail } = describeRecommendation(
    recommendation,
    useRouteIncidents(usual).data ?? []
  );
  const buttonProps = { variant: 'secondaryOnBrand', size: 'compact' } as const;

  return (
    <View testID="best-route" style={styles.frame}>
      <Gradient
        colors={colors.brandGradient}
        direction="diagonal"
        style={styles.card}
      >
        <Text variant="overline" color="onBrandSecondary" numberOfLines={1}>
          {hasAlternates
            ? joinDetails(
                isOffline ? 'Best way when last updated' : 'Best way now',
                group?.name
              )
            : 'Your next drive'}
        </Text>
        <Text variant="title" color="onBrand">
          {preventOrphan(headline)}
        </Text>
        <Text color="onBrandSecondary">{preventOrphan(detail)}</Text>
        <Row isWrapping style={styles.actions}>
          <StartDriveButton
            route={best}
            variant="primaryOnBrand"
            size="compact"
            style={styles.action}
          />
          <Button
            {...buttonProps}
            label="Listen"
            icon={Radio}
            isIconOnly={isCompact}
            onPress={() =>
              navigation.navigate('AudioReport', { routeId: best.id })
            }
            style={!isCompact && styles.action}
          />
          {hasAlternates && groupId && (
            <Button
              {...buttonProps}
              label="Compare routes"
              icon={Split}
              isIconOnly
              onPress={() => navigation.navigate('Compare', { groupId })}
            />
          )}
        </Row>
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card },
  card: { gap: 2, padding: spacing.lg },
  actions: { marginTop: spacing.md },
  action: { flexGrow: 1 },
});
