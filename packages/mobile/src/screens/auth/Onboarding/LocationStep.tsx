// Explains the "while using" location permission before the system asks for it.
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { View } from 'react-native';

import {
  Button,
  Card,
  IncidentIcon,
  ListRow,
  LocationDeniedNotice,
  Row,
  SegmentStrip,
  Text,
} from '../../../components';
import { useLocationPermission } from '../../../context/LocationPermissionContext';
import type { TrafficRun } from '../../../helpers/trafficRuns';
import { createStyles, radius, spacing } from '../../../theme';
import { StepFrame, type StepProps } from './StepFrame';

const EXAMPLE_RUNS: TrafficRun[] = [
  { color: 'green', lengthMi: 5 },
  { color: 'yellow', lengthMi: 2 },
  { color: 'red', lengthMi: 1.5 },
  { color: 'darkRed', lengthMi: 1 },
  { color: 'green', lengthMi: 2 },
];

function ExampleAlert() {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label="An example alert: crash ahead in 1.8 miles"
      style={styles.alert}
    >
      <Row gap={spacing.lg}>
        <IncidentIcon type="crash" size={60} />
        <View>
          <Text variant="largeTitle" color="onAlertCard">
            1.8 mi
          </Text>
          <Text variant="headline" color="onAlertCardSecondary">
            Crash ahead
          </Text>
        </View>
      </Row>
      <SegmentStrip runs={EXAMPLE_RUNS} />
    </View>
  );
}

export function LocationStep({ frame, onNext }: StepProps) {
  const permission = useLocationPermission();

  async function requestPermission() {
    if (await permission.request()) onNext();
  }

  return (
    <StepFrame
      {...frame}
      title={'Hear it before you\u00A0reach\u00A0it'}
      message="Covey needs your location only while you use it. A drive keeps going with the screen locked, until you end it."
      actions={
        permission.status === 'undetermined' ? (
          <>
            <Button
              label="Allow location"
              onPress={() => void requestPermission()}
            />
            <Button
              label="Not now"
              variant="plain"
              size="compact"
              onPress={onNext}
            />
          </>
        ) : (
          <Button label="Continue" onPress={onNext} />
        )
      }
    >
      {permission.isDenied ? (
        <LocationDeniedNotice purpose="drive, record and report" />
      ) : (
        <ExampleAlert />
      )}
      <Card isList>
        <ListRow
          icon={Volume2}
          title="Spoken alerts"
          subtitle="Only for what’s ahead on your route."
        />
        <ListRow
          icon={MessageSquarePlus}
          title="Two-tap reports"
          subtitle="Placed right where you saw it."
        />
        <ListRow
          icon={CircleDot}
          title="Recorded routes"
          subtitle="Your exact way, back roads included."
        />
      </Card>
    </StepFrame>
  );
}

const useStyles = createStyles(colors => ({
  alert: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.alertCard,
  },
}));
