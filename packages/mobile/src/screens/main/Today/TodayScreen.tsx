// A route's community today: how many drove it, what they see and what they reported.
import RouteOff from 'lucide-react-native/icons/route-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  Icon,
  OfflineBanner,
  QueryState,
  Row,
  Screen,
  Text,
} from '../../../components';
import { useUser } from '../../../context/AuthContext';
import { useRouteChanges, useRouteCommunity } from '../../../hooks/useLiveData';
import { useSavedRoute } from '../../../hooks/useRoutes';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { DailyCountCard } from './DailyCountCard';
import { ReportList } from './ReportList';
import { SectionList } from './SectionList';

export function TodayScreen({ route: { params } }: ScreenProps<'Today'>) {
  const route = useSavedRoute(params.routeId).data;
  const community = useRouteCommunity(params.routeId);
  const { sharingEnabled } = useUser();
  const [isRefreshing, setIsRefreshing] = useState(false);
  useRouteChanges(route ? [route] : [], () => void community.refetch());

  const refresh = () => {
    setIsRefreshing(true);
    void community.refetch().finally(() => setIsRefreshing(false));
  };

  if (route === null) {
    return (
      <Screen title="Today">
        <EmptyState icon={RouteOff} title="This route was deleted" />
      </Screen>
    );
  }
  return (
    <Screen
      title={route ? `Today on ${route.name}` : 'Today'}
      onRefresh={refresh}
      isRefreshing={isRefreshing}
    >
      <OfflineBanner updatedAtMs={community.dataUpdatedAt} />
      <QueryState query={community}>
        {({ daily, sections, reports }) => (
          <>
            <DailyCountCard daily={daily} isSharing={sharingEnabled} />
            <SectionList sections={sections} />
            <ReportList reports={reports} />
            <Row style={styles.privacyNote}>
              <Icon icon={ShieldCheck} size={16} color="textSecondary" />
              <Text variant="caption" color="textSecondary" style={styles.text}>
                {sharingEnabled
                  ? 'No one sees your name or where you are.'
                  : 'Sharing is off, so you aren’t counted here.'}
              </Text>
            </Row>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: { paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
