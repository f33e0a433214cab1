// A route's community today: how many drove it, what they see and what they reported.
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';

import {
  Icon,
  LocationDeniedNotice,
  OfflineBanner,
  QueryState,
  Row,
  Screen,
  Text,
} from '../../../components';
import { ListenButton } from '../../../components/routes/ListenButton';
import { SavedRouteGate } from '../../../components/routes/SavedRouteGate';
import { StartDriveButton } from '../../../components/routes/StartDriveButton';
import { useUser } from '../../../context/AuthContext';
import {
  useRouteChanges,
  useRouteCommunityDetails,
} from '../../../hooks/useLiveData';
import type { ScreenProps } from '../../../navigation/types';
import type { Schemas } from '../../../services/schemas';
import { spacing } from '../../../theme';
import { DailyCountCard } from './DailyCountCard';
import { ReportList } from './ReportList';
import { SectionList } from './SectionList';

export function TodayScreen({ route: { params } }: ScreenProps<'Today'>) {
  return (
    <SavedRouteGate routeId={params.routeId}>
      {route => <TodayContent route={route} />}
    </SavedRouteGate>
  );
}

interface TodayContentProps {
  route: Schemas['Route'];
}

function TodayContent({ route }: TodayContentProps) {
  const community = useRouteCommunityDetails(route.id);
  const { sharingEnabled } = useUser();
  useRouteChanges([route], () => void community.refetch());

  return (
    <Screen
      title={`Today on ${route.name}`}
      onRefresh={community.refetch}
      footer={
        <Row>
          <ListenButton routeId={route.id} />
          <StartDriveButton route={route} style={styles.fill} />
        </Row>
      }
    >
      <OfflineBanner updatedAtMs={community.dataUpdatedAt} />
      <LocationDeniedNotice purpose="start a drive" />
      <QueryState query={community}>
        {({ daily, sections, reports }) => (
          <>
            <DailyCountCard daily={daily} isSharing={sharingEnabled} />
            <SectionList sections={sections} />
            <ReportList reports={reports} />
            <Row style={styles.privacyNote}>
              <Icon icon={ShieldCheck} size={16} color="textSecondary" />
              <Text variant="caption" color="textSecondary" style={styles.fill}>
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
  fill: { flex: 1 },
});
