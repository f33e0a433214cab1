// The spoken traffic report for one route, with its transcript.
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RouteOff from 'lucide-react-native/icons/route-off';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  EmptyState,
  IconButton,
  QueryState,
  Row,
  Text,
} from '../../../components';
import { useSession } from '../../../context/AuthContext';
import { usePlatform } from '../../../context/PlatformContext';
import { useLiveData } from '../../../context/RealtimeContext';
import type { ScreenProps } from '../../../navigation/types';
import { getTrafficReportQuery } from '../../../services/trafficReport';
import { ActiveThemeContext, darkTheme, spacing } from '../../../theme';
import { ReportPlayerView } from './ReportPlayerView';
import { TranscriptSkeleton } from './Transcript';

const CLOSE_BUTTON_SIZE = 52;

export function AudioReportScreen({
  navigation,
  route,
}: ScreenProps<'AudioReport'>) {
  const platform = usePlatform();
  const { Gradient, StatusBar } = platform;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const services = { platform, session: useSession(), liveData: useLiveData() };
  const query = useQuery(getTrafficReportQuery(services, route.params.routeId));

  // The screen is dark in both themes.
  return (
    <ActiveThemeContext value={darkTheme}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Gradient
        colors={darkTheme.colors.reportGradient}
        locations={[0, 0.6]}
        style={[
          styles.screen,
          {
            paddingTop: insets.top,
            paddingBottom: Math.max(insets.bottom, spacing.lg),
          },
        ]}
      >
        <Row style={styles.header}>
          <IconButton
            icon={ChevronDown}
            label="Close"
            variant="plain"
            size={CLOSE_BUTTON_SIZE}
            onPress={() => navigation.goBack()}
          />
          <Text
            role="heading"
            variant="headline"
            align="center"
            style={styles.title}
          >
            Traffic report
          </Text>
        </Row>
        <View style={styles.screen}>
          <QueryState query={query} skeleton={<TranscriptSkeleton />}>
            {report =>
              report ? (
                <ReportPlayerView
                  key={query.dataUpdatedAt}
                  report={report}
                  onReplay={() => void query.refetch()}
                />
              ) : (
                <EmptyState
                  icon={RouteOff}
                  title="This route was deleted"
                  message="Pick another route on Home to hear its traffic."
                />
              )
            }
          </QueryState>
        </View>
      </Gradient>
    </ActiveThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    paddingLeft: spacing.xs,
    paddingRight: CLOSE_BUTTON_SIZE + spacing.md,
  },
  title: { flex: 1 },
});
