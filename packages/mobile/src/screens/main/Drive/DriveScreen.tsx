// The full-screen drive. This frame never renders for a fix: each part
// subscribes to the values that it shows.
import { useIsFocused } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, StatusBarFade } from '../../../components';
import { DriveAdBanner } from '../../../components/ads/DriveAdBanner';
import { ReportButton } from '../../../components/report/ReportButton';
import { ReportSheet } from '../../../components/report/ReportSheet';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { createStyles, spacing, touchTarget } from '../../../theme';
import { DriveBar } from './DriveBar';
import { DriveMap } from './DriveMap';
import { DrivePrompt } from './DrivePrompt';
import { HeadlineCard } from './HeadlineCard';
import { LookaheadStrip } from './LookaheadStrip';
import { Speedometer } from './Speedometer';
import { StatusPill } from './StatusPill';
import { useDriveCamera } from './useDriveCamera';
import { useEndDrive } from './useEndDrive';
import { useReportCapture } from './useReportCapture';
import { useWayBack } from './useWayBack';

export function DriveScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const camera = useDriveCamera();
  const wayBack = useWayBack(camera.showPoints);
  const { endDrive, confirmEndDrive } = useEndDrive();
  const { captureReport, sheetProps } = useReportCapture();
  const isReportOpen = sheetProps.capture !== null;
  // The open sheet handles the back button itself.
  useHardwareBack(
    useIsFocused() && !isReportOpen ? confirmEndDrive : undefined
  );

  return (
    <View style={styles.screen}>
      <DriveMap
        cameraOverride={camera.override}
        wayBackPoints={wayBack.points}
        onPan={camera.suspendFollowing}
      />
      <StatusBarFade />
      <View style={[styles.overlay, { paddingTop: insets.top + spacing.xs }]}>
        <HeadlineCard wayBack={wayBack} />
        <DrivePrompt />
        <StatusPill />
        <DriveAdBanner isSuppressed={isReportOpen} />
        <LookaheadStrip />
        <View style={styles.controls}>
          <View style={styles.leftControls}>
            {camera.override && (
              <IconButton
                icon={LocateFixed}
                label="Re-center"
                color="action"
                size={touchTarget.driving}
                onPress={camera.resumeFollowing}
              />
            )}
            <Speedometer />
          </View>
          <ReportButton onPress={captureReport} />
        </View>
      </View>
      <DriveBar onEnd={endDrive} />
      <ReportSheet {...sheetProps} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.mapBackground },
  overlay: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  leftControls: {
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
}));
