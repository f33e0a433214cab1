// The bar at the foot of a drive: End, the time to arrival, and Mute audio.
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Row, Text, Touchable } from '../../../components';
import { useDriveSession } from '../../../context/DriveContext';
import { selectArrivalEstimate, selectIsMuted } from '../../../drive/selectors';
import {
  formatMiles,
  formatMinutes,
  joinDetails,
} from '../../../helpers/format';
import { formatTime } from '../../../helpers/time';
import { useDriveSelector } from '../../../hooks/useDriveSelector';
import {
  createStyles,
  radius,
  shadow,
  spacing,
  toneColors,
  touchTarget,
} from '../../../theme';

/** The bar's height is fixed, so that the Report button above it never moves. */
const BAR_FONT_SCALE = 1.15;

interface DriveBarProps {
  onEnd: () => void;
}

export function DriveBar({ onEnd }: DriveBarProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <Row gap={spacing.xs} style={styles.content}>
        <Touchable aria-label="End" style={styles.button} onPress={onEnd}>
          <Text
            variant="headline"
            color="danger"
            maxFontSizeMultiplier={BAR_FONT_SCALE}
          >
            End
          </Text>
        </Touchable>
        <ArrivalEstimate />
        <MuteButton />
      </Row>
    </View>
  );
}

function ArrivalEstimate() {
  const styles = useStyles();
  const estimate = useDriveSelector(selectArrivalEstimate);
  if (!estimate) return <View style={styles.estimate} />;
  const { delay } = estimate;
  const duration = formatMinutes(estimate.remainingMin);
  const details = joinDetails(
    formatTime(estimate.arrivalMs),
    formatMiles(estimate.remainingMi)
  );
  return (
    <View
      accessible
      aria-label={`${duration} left, ${delay.label}, ${details}`}
      style={styles.estimate}
    >
      <Row gap={6} style={styles.durationRow}>
        <Text
          variant="largeTitle"
          color={toneColors[delay.tone].text}
          isNumeric
          allowFontScaling={false}
          style={styles.duration}
        >
          {duration}
        </Text>
        {delay.tone !== 'success' && (
          <Text
            variant="bodyStrong"
            color={toneColors[delay.tone].text}
            isNumeric
            allowFontScaling={false}
          >
            {delay.label.replace(' min', '')}
          </Text>
        )}
      </Row>
      <Text
        color="textSecondary"
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={BAR_FONT_SCALE}
      >
        {details}
      </Text>
    </View>
  );
}

function MuteButton() {
  const styles = useStyles();
  const { dispatch } = useDriveSession();
  const isMuted = useDriveSelector(selectIsMuted) ?? false;
  return (
    <Touchable
      role="switch"
      aria-label="Mute audio"
      aria-checked={isMuted}
      style={[styles.button, isMuted && styles.mutedButton]}
      onPress={() => dispatch({ type: 'mute', isMuted: !isMuted })}
    >
      <Icon
        icon={isMuted ? VolumeX : Volume2}
        size={26}
        color={isMuted ? 'danger' : 'text'}
      />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
    boxShadow: shadow.sheet,
  },
  content: { height: touchTarget.driving + spacing.xs },
  button: {
    width: 68,
    height: touchTarget.driving,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  mutedButton: { backgroundColor: colors.dangerTint },
  estimate: { flex: 1, alignItems: 'center' },
  durationRow: { alignItems: 'baseline' },
  duration: { fontSize: 28, lineHeight: 32 },
}));
