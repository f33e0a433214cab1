// One line under the top card: the state of the data, or the drivers ahead.
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';

import { Icon, preventOrphan, Row, Text } from '../../../components';
import { isNearDestination } from '../../../drive/arrival';
import { getSegmentAt } from '../../../drive/driveRoute';
import { isConnectionLost } from '../../../drive/signal';
import type { DriveState, Route } from '../../../drive/types';
import { formatDrivers, formatMph, joinDetails } from '../../../helpers/format';
import { formatTime } from '../../../helpers/time';
import {
  useDriveReference,
  useDriveSelector,
} from '../../../hooks/useDriveSelector';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useRouteCommunity, useRouteSpeeds } from '../../../hooks/useLiveData';
import { type ColorName, spacing } from '../../../theme';
import { DRIVE_FONT_SCALE, useCardStyles } from './cardStyles';

/** Drivers ahead under this share of the free-flow speed are "slowing". */
const SLOWING_SPEED_RATIO = 0.5;

const selectRoute = (state: DriveState) => state.active.route;

function selectStatus(state: DriveState) {
  const { active, advice, gpsStatus, passPrompt, progress } = state;
  const isTracking =
    progress.status === 'onRoute' &&
    gpsStatus === 'ok' &&
    !isNearDestination(state);
  return {
    hasPrompt: advice !== null || passPrompt !== null,
    isBackgroundRefused: state.isBackgroundRefused,
    isInTunnel: gpsStatus === 'tunnel',
    isConnectionLost: isConnectionLost(state),
    asOfMs: active.asOfMs,
    wholeMile: isTracking ? Math.floor(progress.offsetMi) : null,
    freeFlowMph: getSegmentAt(active, progress.offsetMi)?.freeFlowMph ?? 0,
  };
}

export function StatusPill() {
  const route = useDriveReference(selectRoute);
  return route ? <RouteStatusPill route={route} /> : null;
}

function RouteStatusPill({ route }: { route: Route }) {
  const status = useDriveSelector(selectStatus);
  const isOffline = useIsOffline();
  const isNarrow = useIsNarrowScreen();
  const community = useRouteCommunity(route.id).data;
  const speeds = useRouteSpeeds(route).data;
  if (!status || status.hasPrompt) return null;

  if (status.isBackgroundRefused) {
    return (
      <Pill
        icon={Smartphone}
        color="warning"
        text="Keep Covey on screen for alerts"
      />
    );
  }
  if (status.isInTunnel) {
    return (
      <Pill
        icon={LocateOff}
        color="textSecondary"
        text="In a tunnel · position estimated"
      />
    );
  }
  if (isOffline || status.isConnectionLost) {
    const age =
      status.asOfMs !== null && `Last updated ${formatTime(status.asOfMs)}`;
    return (
      <Pill
        icon={CloudOff}
        color="warning"
        text={joinDetails('Offline', age)}
      />
    );
  }
  const ahead = community?.ahead.find(
    ({ offsetMi }) => offsetMi === status.wholeMile
  );
  if (ahead) {
    const isSlowing = ahead.mph < status.freeFlowMph * SLOWING_SPEED_RATIO;
    const speed = `${isSlowing ? 'slowing to' : 'moving at'} ${formatMph(ahead.mph)}`;
    return (
      <Pill
        // Wrapped text would displace the lookahead strip.
        icon={isNarrow ? undefined : Users}
        color="action"
        text={joinDetails(`${formatDrivers(ahead.drivers)} ahead`, speed)}
      />
    );
  }
  if (speeds?.isOfficialDataDelayed) {
    return <Pill icon={Clock} color="warning" text="Official data delayed" />;
  }
  return community && status.wholeMile !== null ? (
    <Pill
      icon={isNarrow ? undefined : Users}
      color="textSecondary"
      text={`${formatDrivers(undefined)} ahead`}
    />
  ) : null;
}

interface PillProps {
  icon: LucideIcon | undefined;
  color: ColorName;
  text: string;
}

function Pill({ icon, color, text }: PillProps) {
  return (
    <Row style={[useCardStyles().floating, styles.pill]}>
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant="bodyStrong"
        isNumeric
        maxFontSizeMultiplier={DRIVE_FONT_SCALE}
        style={styles.text}
      >
        {preventOrphan(text)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: 42,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  text: { flexShrink: 1 },
});
