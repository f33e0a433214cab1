// The user's routes with their live times, under the best one for right now.
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import {
  IconButton,
  LocationDeniedNotice,
  OfflineBanner,
  QueryState,
  Screen,
} from '../../../components';
import { SuspendedNotice } from '../../../components/account/SuspendedNotice';
import { AdBanner } from '../../../components/ads/AdBanner';
import { RouteCard } from '../../../components/routes/RouteCard';
import { useSession } from '../../../context/AuthContext';
import { formatInPhoenix, getPartOfDay } from '../../../helpers/time';
import { useNow } from '../../../hooks/useNow';
import { useLiveRoutes } from '../../../hooks/useLiveRoutes';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useStackNavigation } from '../../../navigation/stack';
import type { Schemas } from '../../../services/schemas';
import { spacing, useTheme } from '../../../theme';
import { ActiveDriveCard, RecordingCard } from './ActivityCards';
import { BestRouteCard } from './BestRouteCard';
import { NoRoutes } from './NoRoutes';
import { useOfflinePrefetch } from './useOfflinePrefetch';

const ROUTES_BEFORE_AD = 2;

export function HomeScreen() {
  const navigation = useStackNavigation();
  const { queryClient } = useSession();
  const { colors } = useTheme();
  const nowMs = useNow();
  const query = useLiveRoutes();
  const routes = query.data ?? [];
  useOfflinePrefetch(query.data, query.dataUpdatedAt);

  const { isRefreshing, refresh } = usePullToRefresh(() =>
    queryClient.refetchQueries({ type: 'active' })
  );

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.textSecondary}
    />
  );
  const header = (
    <View style={styles.stack}>
      <OfflineBanner updatedAtMs={query.dataUpdatedAt} />
      <SuspendedNotice />
      <ActiveDriveCard />
      <RecordingCard />
      {routes.length > 0 && <LocationDeniedNotice purpose="start a drive" />}
      <BestRouteCard routes={routes} />
    </View>
  );

  function renderRoute({
    item: route,
    index,
  }: {
    item: Schemas['Route'];
    index: number;
  }) {
    return (
      <View style={[styles.stack, styles.item]}>
        <RouteCard
          route={route}
          onPress={() =>
            navigation.navigate('RouteDetail', { routeId: route.id })
          }
        />
        {index + 1 === Math.min(ROUTES_BEFORE_AD, routes.length) && (
          <AdBanner />
        )}
      </View>
    );
  }

  return (
    <Screen
      title="Your routes"
      isTitleLarge
      overline={`${formatInPhoenix(nowMs, 'EEEE')} ${getPartOfDay(nowMs)}`}
      headerRight={
        <IconButton
          icon={Plus}
          label="New route"
          color="action"
          onPress={() => navigation.navigate('RouteEditor')}
        />
      }
      isScrollable={false}
    >
      {routes.length > 0 ? (
        <FlashList
          data={routes}
          keyExtractor={route => route.id}
          renderItem={renderRoute}
          ListHeaderComponent={header}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      ) : (
        <ScrollView
          refreshControl={refreshControl}
          contentContainerStyle={[styles.list, styles.placeholder]}
        >
          {header}
          <QueryState query={query}>{() => <NoRoutes />}</QueryState>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingTop: spacing.xs },
  placeholder: { flexGrow: 1, gap: spacing.sm },
  stack: { gap: 10 },
  item: { paddingTop: 10 },
});
