// Starts a drive on a saved route and opens the Drive screen.
import { useMutation } from '@tanstack/react-query';

import { useConfirm } from '../context/ConfirmContext';
import { useDriveSession } from '../context/DriveContext';
import { useLocationPermission } from '../context/LocationPermissionContext';
import { useRecorder } from '../context/RecordingContext';
import { useErrorToast, useToast } from '../context/ToastContext';
import type { Route } from '../drive/types';
import { useStackNavigation } from '../navigation/stack';

/** `startDrive` asks for the location permission and reports its own failures. */
export function useStartDrive() {
  const drive = useDriveSession();
  const navigation = useStackNavigation();
  const permission = useLocationPermission();
  const recorder = useRecorder();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();

  /** Resolves with whether a drive on `route` is now running. */
  async function ensureDrive(route: Route): Promise<boolean> {
    const runningRoute = drive.getState()?.active.route;
    if (runningRoute?.id === route.id) return true;
    // A recording and a drive would share the one background location session.
    if (recorder.getRecording()?.isRunning) {
      showToast('Finish recording your route before you start a drive.');
      return false;
    }
    if (!(await permission.request())) {
      const shouldOpenSettings = await confirm({
        title: 'Location is off',
        message: 'Covey needs your location to warn you about the road ahead.',
        confirmLabel: 'Open settings',
      });
      if (shouldOpenSettings) permission.openSettings();
      return false;
    }
    const canStart =
      !runningRoute ||
      (await confirm({
        title: `End your drive on ${runningRoute.name}?`,
        message: `You’ll start a new one on ${route.name}.`,
        confirmLabel: 'Start new drive',
      }));
    if (canStart) await drive.start(route);
    return canStart;
  }

  const { mutate, isPending } = useMutation({
    mutationFn: ensureDrive,
    gcTime: 0,
    onSuccess: isRunning => {
      if (isRunning) navigation.navigate('Drive', undefined, { pop: true });
    },
    onError: showError,
  });
  return { startDrive: (route: Route) => mutate(route), isStarting: isPending };
}
