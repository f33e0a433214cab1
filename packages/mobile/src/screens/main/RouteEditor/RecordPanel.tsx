// What the sheet says before, during and after a recording.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RouteIcon from 'lucide-react-native/icons/route';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

import {
  ListRow,
  LocationDeniedNotice,
  Notice,
  Row,
  StatBox,
  Text,
} from '../../../components';
import { useRecorder } from '../../../context/RecordingContext';
import { formatElapsedTime, formatMiles } from '../../../helpers/format';
import { SECOND_MS } from '../../../helpers/time';
import { useNow } from '../../../hooks/useNow';
import type { Recording } from '../../../recording/RouteRecorder';
import { MIN_RECORDING_MI } from '../../../recording/trace';
import { getErrorMessage, isNetworkError } from '../../../services/apiError';
import type { RecordingReview } from './useRecordingReview';

interface RecordPanelProps {
  recording: Recording | null;
  review: RecordingReview;
}

export function RecordPanel({ recording, review }: RecordPanelProps) {
  if (!recording) return <RecordIntroduction />;
  if (recording.isRunning) return <RecordingProgress recording={recording} />;
  const length = formatMiles(recording.trace.lengthMi);
  if (review.isTooShort) {
    return (
      <Notice
        icon={CircleAlert}
        title="Recording too short"
        message={`You drove ${length}. A route needs at least ${formatMiles(MIN_RECORDING_MI)}.`}
      />
    );
  }
  if (!review.error)
    return (
      <Text color="textSecondary">{`Matching your ${length} drive to the roads…`}</Text>
    );
  if (isNetworkError(review.error)) {
    return (
      <Notice
        icon={CloudOff}
        title="No connection"
        message={`Your ${length} recording is kept on this phone. Save it once you’re back online.`}
        action={{ label: 'Try again', onPress: review.retry }}
      />
    );
  }
  return (
    <Notice
      icon={CircleAlert}
      tone="danger"
      title="That recording can’t be saved"
      message={getErrorMessage(review.error)}
      action={{ label: 'Try again', onPress: review.retry }}
    />
  );
}

function RecordIntroduction() {
  return (
    <>
      <LocationDeniedNotice purpose="record a drive" />
      <View>
        <ListRow
          icon={RouteIcon}
          title="Drive it your way"
          subtitle="Back roads and shortcuts are saved exactly as you drive them."
        />
        <ListRow
          icon={LockKeyhole}
          title="Put your phone away"
          subtitle="Recording continues while the screen is locked."
        />
      </View>
    </>
  );
}

interface RecordingProgressProps {
  recording: Recording;
}

function RecordingProgress({ recording }: RecordingProgressProps) {
  const nowMs = useNow(SECOND_MS);
  const recorder = useRecorder();
  const isBackgroundRefused = useSyncExternalStore(
    recorder.subscribe,
    recorder.getIsBackgroundRefused
  );
  const advice = isBackgroundRefused
    ? 'Keep Covey on your screen, or recording pauses.'
    : 'You can lock your phone.';
  return (
    <>
      <LocationDeniedNotice purpose="record a drive" />
      <Row>
        <StatBox
          value={formatMiles(recording.trace.lengthMi)}
          label="Distance"
        />
        <StatBox
          value={formatElapsedTime(nowMs - recording.startedAtMs)}
          label="Time"
        />
      </Row>
      <Text variant="caption" color="textSecondary" align="center">
        {recording.trace.fixes.length === 0
          ? 'Waiting for GPS…'
          : `${advice} Tap Stop when you arrive.`}
      </Text>
    </>
  );
}
