// The user's routes with their live times, under the best one for right now.
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import {
  IconButton,
  List,
  LocationDeniedNotice,
  OfflineBanner,
  QueryState,
  Screen,
} from '../../../components';
import { StaffSection } from '../../../components/account/StaffSection';
import { SuspendedNotice } from '../../../components/account/SuspendedNotice';
import { AdBanner } from '../../../components/ads/AdBanner';
import { RouteCard } from '../../../components/routes/RouteCard';
import { useSession } from '../../../context/AuthContext';
import { formatInPhoenix, getPartOfDay } from '../../../helpers/time';
import { useNow } from '../../../hooks/useNow';
import { useLiveRoutes } from '../../../hooks/useLiveRoutes';
import { useStackNavigation } from '../../../navigation/stack';
import type { Schemas } from '../../../services/schemas';
import { spacing } from '../../../theme';
import { ActiveDriveCard, RecordingCard } from './ActivityCards';
import { BestRouteCard } from './BestRouteCard';
import { NoRoutes } from './NoRoutes';
import { useOfflinePrefetch } from './useOfflinePrefetch';

const ROUTES_BEFORE_AD = 2;

export function HomeScreen() {
  const navigation = useStackNavigation();
  const { queryClient } = useSession();
  const nowMs = useNow();
  const query = useLiveRoutes();
  const routes = query.data ?? [];
  useOfflinePrefetch(query.data, query.dataUpdatedAt);

  const header = (
    <View style={[styles.stack, styles.header]}>
      <OfflineBanner updatedAtMs={query.dataUpdatedAt} />
      <SuspendedNotice />
      <ActiveDriveCard />
      <RecordingCard />
      {routes.length > 0 && <LocationDeniedNotice purpose="start a drive" />}
      {query.data?.length === 0 && <StaffSection />}
      <BestRouteCard routes={routes} />
    </View>
  );

  function renderRoute(route: Schemas['Route'], index: number) {
    return (
      <View style={styles.stack}>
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
      <List
        items={routes}
        getKey={route => route.id}
        renderItem={renderRoute}
        header={header}
        placeholder={
          <QueryState query={query}>{() => <NoRoutes />}</QueryState>
        }
        onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  header: { paddingBottom: spacing.md },
});
