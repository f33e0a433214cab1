// Plays a traffic report from the moment it is shown: transcript, route strip and controls.
import { useFocusEffect } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { ReportPlayer } from '../../../audio/ReportPlayer';
import {
  Icon,
  IconButton,
  Row,
  SegmentStrip,
  Text,
  Touchable,
} from '../../../components';
import { useAudioQueue } from '../../../context/DriveContext';
import { joinDetails } from '../../../helpers/format';
import { formatTime } from '../../../helpers/time';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStartDrive } from '../../../hooks/useStartDrive';
import type { TrafficReport } from '../../../services/trafficReport';
import { createStyles, radius, spacing, touchTarget } from '../../../theme';
import { Transcript } from './Transcript';

const MARKER_SIZE = 20;

interface ReportPlayerViewProps {
  report: TrafficReport;
  /** Asks for a report with current data, which then replaces this one. */
  onReplay: () => void;
}

export function ReportPlayerView({ report, onReplay }: ReportPlayerViewProps) {
  const { route, sentences } = report;
  const styles = useStyles();
  const audioQueue = useAudioQueue();
  const isOffline = useIsOffline();
  const { startDrive, isStarting } = useStartDrive();
  const [player] = useState(() => new ReportPlayer(audioQueue, sentences));
  const { index, isPlaying } = useSyncExternalStore(
    player.subscribe,
    player.getState
  );
  useEffect(() => player.play(), [player]);
  useFocusEffect(useCallback(() => player.pause, [player]));

  const offsetMi = sentences[index]?.offsetMi;
  const age = `${isOffline ? 'Offline · Last updated' : 'As of'} ${formatTime(report.asOfMs)}`;
  return (
    <>
      <Transcript
        heading={joinDetails(route.name, age)}
        sentences={sentences}
        activeIndex={index}
        onSelect={player.play}
      />
      <View style={styles.footer}>
        <View style={styles.strip}>
          <SegmentStrip runs={route.trafficRuns} thickness={10} />
          {offsetMi !== undefined && (
            <View
              style={[
                styles.marker,
                { left: `${(offsetMi / route.lengthMi) * 100}%` },
              ]}
            />
          )}
        </View>
        <Row gap={spacing.lg}>
          <Text
            variant="caption"
            color="onReportSecondary"
            numberOfLines={1}
            style={styles.endLabel}
          >
            {route.waypoints[0]?.label}
          </Text>
          <Text
            variant="caption"
            color="onReportSecondary"
            numberOfLines={1}
            align="right"
            style={styles.endLabel}
          >
            {route.waypoints.at(-1)?.label}
          </Text>
        </Row>
        <Row gap={spacing.xxl} style={styles.controls}>
          <IconButton
            icon={RotateCcw}
            label="Replay with the latest traffic"
            variant="plain"
            size={touchTarget.driving}
            onPress={onReplay}
          />
          <Touchable
            aria-label={isPlaying ? 'Pause' : 'Play'}
            style={styles.playButton}
            onPress={() => (isPlaying ? player.pause() : player.play())}
          >
            <Icon
              icon={isPlaying ? Pause : Play}
              size={34}
              strokeWidth={2.4}
              color="onAction"
            />
          </Touchable>
          <IconButton
            icon={Navigation}
            label="Start drive"
            variant="plain"
            size={touchTarget.driving}
            isDisabled={isStarting}
            onPress={() => startDrive(route)}
          />
        </Row>
      </View>
    </>
  );
}

const useStyles = createStyles(colors => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
  strip: { justifyContent: 'center' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.white,
    borderRadius: radius.pill,
  },
  endLabel: { flex: 1 },
  controls: { justifyContent: 'center', paddingVertical: spacing.sm },
  playButton: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
}));
