// The card at the top of a drive: the one thing to know at a glance.
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radar from 'lucide-react-native/icons/radar';
import RouteIcon from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';

import { preventWrapping } from '../../../components';
import { useLocationPermission } from '../../../context/LocationPermissionContext';
import {
  type Headline,
  LOOKAHEAD_MI,
  selectHeadline,
} from '../../../drive/selectors';
import { formatDistance } from '../../../helpers/distance';
import { formatMph, formatRoad, joinDetails } from '../../../helpers/format';
import { useDriveSelector } from '../../../hooks/useDriveSelector';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { AlertCard } from './AlertCard';
import { MessageCard, type MessageCardProps } from './MessageCard';
import { selectSlowdown, type Slowdown } from './selectSlowdown';
import { useIsOutsideCoverage } from './useIsOutsideCoverage';
import type { WayBack } from './useWayBack';

interface HeadlineCardProps {
  wayBack: WayBack;
}

export function HeadlineCard({ wayBack }: HeadlineCardProps) {
  const headline = useDriveSelector(selectHeadline);
  const slowdown = useDriveSelector(selectSlowdown);
  const permission = useLocationPermission();
  const isOutsideCoverage = useIsOutsideCoverage();
  const isOffline = useIsOffline();

  if (permission.isDenied) {
    return (
      <MessageCard
        icon={MapPinOff}
        tone="warning"
        title="Location is off"
        message="Covey can’t warn you without it"
        action={{ label: 'Open settings', onPress: permission.openSettings }}
      />
    );
  }
  if (!headline) return null;
  if (headline.kind === 'incident') return <AlertCard {...headline} />;
  if (isOutsideCoverage) {
    return (
      <MessageCard
        icon={MapPinOff}
        tone="neutral"
        title="Outside coverage area"
        message="No alerts or reports here"
      />
    );
  }
  if (headline.kind === 'clear' && slowdown)
    return <MessageCard {...describeSlowdown(slowdown)} />;
  return <MessageCard {...describeHeadline(headline, wayBack, isOffline)} />;
}

function describeSlowdown({
  isEntered,
  distance,
  mph,
}: Slowdown): MessageCardProps {
  return {
    icon: Gauge,
    tone: 'slowdown',
    title: `${isEntered ? 'Slow for' : 'Slowdown in'} ${formatDistance(distance)}`,
    message: `Down to ${formatMph(mph)}, ${preventWrapping('no reports ahead')}`,
  };
}

function describeHeadline(
  headline: Exclude<Headline, { kind: 'incident' }>,
  wayBack: WayBack,
  isOffline: boolean
): MessageCardProps {
  switch (headline.kind) {
    case 'clear':
      return {
        icon: Check,
        tone: 'success',
        title: 'No reports ahead',
        message: joinDetails(
          headline.isFinalStretch
            ? 'Rest of the way'
            : `Next ${LOOKAHEAD_MI} miles`,
          preventWrapping(`updated ${headline.dataAge}`)
        ),
      };
    case 'noData':
      return isOffline
        ? {
            icon: CloudOff,
            tone: 'warning',
            title: 'Reports unavailable',
            message: 'They’ll load when you’re back online',
          }
        : {
            icon: Radar,
            tone: 'neutral',
            title: 'Checking the road',
            message: 'Loading the latest reports',
          };
    case 'acquiring':
      return {
        icon: LocateFixed,
        tone: 'neutral',
        title: 'Finding your position',
        message: 'Alerts start in a moment',
      };
    case 'gpsLost':
      return {
        icon: LocateOff,
        tone: 'warning',
        title: 'GPS signal lost',
        message: 'Alerts are paused until it returns',
      };
    case 'arrived':
      return {
        icon: Flag,
        tone: 'action',
        title: 'You’ve arrived',
        message: headline.destinationName,
      };
    case 'joining':
    case 'offRoute': {
      const isJoining = headline.kind === 'joining';
      const roadName = headline.road?.name
        ? formatRoad(headline.road)
        : 'Your route';
      return {
        icon: isJoining ? RouteIcon : RouteOff,
        tone: isJoining ? 'action' : 'warning',
        title: isJoining ? 'Head to your route' : 'Off route',
        message: `${roadName} is ${formatDistance(headline.distance)} away`,
        action: {
          label: isJoining ? 'Show the way' : 'Show the way back',
          isLoading: wayBack.isLoading,
          onPress: wayBack.show,
        },
      };
    }
  }
}
