// The next incident and its distance. Within the alert distance it is the alert banner.
import AudioLines from 'lucide-react-native/icons/audio-lines';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { StyleSheet, View } from 'react-native';

import {
  IncidentIcon,
  preventWrapping,
  RoadShield,
  Row,
  Text,
} from '../../../components';
import { selectIsMuted, type UpcomingIncident } from '../../../drive/selectors';
import { formatDistance, formatDistanceValue } from '../../../helpers/distance';
import { formatRoadLocation, joinDetails } from '../../../helpers/format';
import { getIncidentLabel } from '../../../helpers/incidentLabels';
import { useDriveSelector } from '../../../hooks/useDriveSelector';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { darkTheme, ActiveThemeContext, radius, spacing } from '../../../theme';
import { driveColors } from '../../../theme/driveColors';
import { DRIVE_FONT_SCALE, useCardStyles } from './cardStyles';

interface AlertCardProps {
  next: UpcomingIncident;
  /** The incidents after `next` that have alerted too. */
  following: UpcomingIncident[];
}

export function AlertCard({ next, following }: AlertCardProps) {
  const cardStyles = useCardStyles();
  const isNarrow = useIsNarrowScreen();
  const AudioIcon = useDriveSelector(selectIsMuted) ? VolumeOff : AudioLines;
  const { incident, road, distance, hasAlerted } = next;
  const title = `${getIncidentLabel(incident)} ahead`;
  const location = formatRoadLocation(road);
  // The shield already shows the route number.
  const hasShield = road.ref === road.name && road.direction !== undefined;
  const evidence =
    incident.source === 'public'
      ? 'Official'
      : incident.confirms > 0 &&
        preventWrapping(`${incident.confirms} confirmed`);
  return (
    <View
      testID={hasAlerted ? 'alert-banner' : 'incident-preview'}
      style={[cardStyles.darkCard, styles.card]}
    >
      <View
        accessible
        aria-label={`${title} on ${location}, ${formatDistance(distance)}`}
        style={styles.details}
      >
        <Row gap={spacing.lg}>
          <IncidentIcon
            type={incident.type}
            isClosure={incident.isClosure}
            size={64}
          />
          <View style={cardStyles.fill}>
            <Text
              variant="distance"
              color="onAlertCard"
              isNumeric
              allowFontScaling={false}
            >
              {formatDistanceValue(distance)}
              <Text
                variant="title"
                color="onAlertCard"
                allowFontScaling={false}
                style={styles.unit}
              >
                {` ${distance.unit}`}
              </Text>
            </Text>
            <Text
              variant="title"
              color="onAlertCard"
              maxFontSizeMultiplier={DRIVE_FONT_SCALE}
            >
              {title}
            </Text>
          </View>
          {hasAlerted && (
            <AudioIcon
              size={28}
              color={driveColors.alertCardAccent}
              style={styles.audioIcon}
            />
          )}
        </Row>
        <Row>
          {hasShield && (
            <ActiveThemeContext value={darkTheme}>
              <RoadShield roadRef={road.name} />
            </ActiveThemeContext>
          )}
          <Text
            variant={isNarrow ? 'body' : 'bodyLarge'}
            color="onAlertCardSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={DRIVE_FONT_SCALE}
            style={cardStyles.fill}
          >
            {joinDetails(
              hasShield ? location.slice(road.name.length + 1) : location,
              evidence
            )}
          </Text>
        </Row>
      </View>
      <FollowingRow following={following} />
    </View>
  );
}

function FollowingRow({ following }: Pick<AlertCardProps, 'following'>) {
  const [first, ...others] = following;
  if (!first) return null;
  const { incident, distance } = first;
  return (
    <Row testID="following-alert" style={styles.following}>
      <IncidentIcon
        type={incident.type}
        isClosure={incident.isClosure}
        size={28}
      />
      <Text
        variant="headline"
        color="onAlertCard"
        numberOfLines={1}
        maxFontSizeMultiplier={DRIVE_FONT_SCALE}
        style={styles.followingLabel}
      >
        {`Then ${getIncidentLabel(incident).toLowerCase()}`}
      </Text>
      <Text
        variant="headline"
        color="onAlertCardSecondary"
        isNumeric
        maxFontSizeMultiplier={DRIVE_FONT_SCALE}
      >
        {joinDetails(
          formatDistance(distance),
          others.length > 0 && `+${others.length}`
        )}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  details: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  unit: { letterSpacing: 0 },
  audioIcon: { position: 'absolute', top: spacing.md, right: 0 },
  following: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: driveColors.alertCardOverlay,
  },
  followingLabel: { flex: 1 },
});
