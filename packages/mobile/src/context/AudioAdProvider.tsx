// Plays audio ads during a drive, whichever screen is showing.
import { type PropsWithChildren, useEffect } from 'react';

import { AudioAdScheduler } from '../ads/AudioAdScheduler';
import { getDriveConditions } from '../drive/conditions';
import { useAdServices } from '../hooks/useAdServices';
import { getCachedUser } from '../services/drive/driveInputs';
import { useSession } from './AuthContext';
import { useAudioQueue, useDriveSession } from './DriveContext';

export function AudioAdProvider({ children }: PropsWithChildren) {
  const services = useAdServices();
  const session = useSession();
  const audioQueue = useAudioQueue();
  const drive = useDriveSession();

  useEffect(() => {
    const scheduler = new AudioAdScheduler({
      ...services,
      audioQueue,
      getConditions: () => {
        const state = drive.getState();
        const { audioEnabled } = getCachedUser(session);
        return (
          state && {
            ...getDriveConditions(state),
            audioEnabled,
            sharingEnabled: state.settings.sharingEnabled,
          }
        );
      },
    });
    return drive.subscribe(() => scheduler.update());
  }, [services, session, audioQueue, drive]);
  return children;
}
