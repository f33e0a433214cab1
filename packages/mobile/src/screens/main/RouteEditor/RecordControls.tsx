// The buttons that start, stop, continue and discard a recording.
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../../components';
import { useConfirm } from '../../../context/ConfirmContext';
import { useDriveSession } from '../../../context/DriveContext';
import { useLocationPermission } from '../../../context/LocationPermissionContext';
import { useRecorder } from '../../../context/RecordingContext';
import { useToast } from '../../../context/ToastContext';
import type {
  Recording,
  RecordingTarget,
} from '../../../recording/RouteRecorder';

interface RecordControlsProps {
  recording: Recording | null;
  target: RecordingTarget;
  /** Present once there is a path to save. */
  saveButton: ReactNode;
}

export function RecordControls({
  recording,
  target,
  saveButton,
}: RecordControlsProps) {
  const recorder = useRecorder();
  const driveSession = useDriveSession();
  const permission = useLocationPermission();
  const confirm = useConfirm();
  const showToast = useToast();

  async function startRecording() {
    if (driveSession.getState())
      return showToast('End your drive before you record a route.');
    if (!recording && recorder.getRecording())
      return showToast(
        'Save or discard your other recording first. It’s on Home.'
      );
    if (!(await permission.request())) return;
    if (recording) recorder.resume();
    else recorder.start(target);
  }

  async function discardRecording() {
    const isConfirmed = await confirm({
      title: 'Discard this recording?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) recorder.discard();
  }

  if (recording?.isRunning)
    return (
      <Button
        label="Stop"
        icon={Square}
        variant="danger"
        size="driving"
        onPress={() => recorder.stop()}
      />
    );
  const startProps = {
    icon: CircleDot,
    isDisabled: permission.isDenied,
    onPress: () => void startRecording(),
  };
  if (!recording && !saveButton)
    return <Button {...startProps} label="Start" size="driving" />;
  return (
    <Row>
      {recording && (
        <Button
          label="Discard recording"
          icon={Trash2}
          isIconOnly
          variant="danger"
          onPress={() => void discardRecording()}
        />
      )}
      {saveButton ? (
        <Button
          {...startProps}
          icon={undefined}
          label={recording ? 'Resume' : 'Record again'}
          variant="secondary"
        />
      ) : (
        <Button
          {...startProps}
          label="Keep recording"
          style={styles.expanding}
        />
      )}
      {saveButton}
    </Row>
  );
}

const styles = StyleSheet.create({ expanding: { flex: 1 } });
