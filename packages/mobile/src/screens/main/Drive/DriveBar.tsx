// The bar at the foot of a drive: End, the time to arrival, and Mute audio.
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Row, Text, Touchable } from '../../../components';
import { useDriveSession } from '../../../context/DriveContext';
import { selectIsMuted } from '../../../drive/selectors';
import { useDriveSelector } from '../../../hooks/useDriveSelector';
import {
  createStyles,
  radius,
  shadow,
  spacing,
  touchTarget,
} from '../../../theme';
import { ArrivalEstimate } from './ArrivalEstimate';
import { BAR_FONT_SCALE } from './cardStyles';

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
}));
