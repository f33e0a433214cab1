// Builds the signed-in user's audio queue and drive session, and shows the
// Drive screen or the Trip summary when a drive resumes or ends.
import { type PropsWithChildren, useEffect, useState } from 'react';

import { AudioQueue } from '../audio/AudioQueue';
import { useStackNavigation } from '../navigation/stack';
import { DriveSession } from '../services/drive/DriveSession';
import { useSession } from './AuthContext';
import { createRequiredContext } from './createRequiredContext';
import { usePlatform } from './PlatformContext';
import { useLiveData } from './RealtimeContext';

const [AudioQueueContext, useAudioQueue] =
  createRequiredContext<AudioQueue>('DriveProvider');
const [DriveSessionContext, useDriveSession] =
  createRequiredContext<DriveSession>('DriveProvider');
export { useAudioQueue, useDriveSession };

export function DriveProvider({ children }: PropsWithChildren) {
  const platform = usePlatform();
  const session = useSession();
  const liveData = useLiveData();
  const navigation = useStackNavigation();
  const [audioQueue] = useState(() => new AudioQueue(platform));
  const [drive] = useState(
    () => new DriveSession({ platform, session, liveData }, audioQueue)
  );

  useEffect(() => drive.open(), [drive]);
  useEffect(
    () => drive.resumptions.subscribe(() => navigation.navigate('Drive')),
    [drive, navigation]
  );
  useEffect(
    () =>
      drive.endings.subscribe(({ tripId }) =>
        navigation.reset({
          index: 1,
          routes: [
            { name: 'Tabs' },
            { name: 'TripSummary', params: { tripId } },
          ],
        })
      ),
    [drive, navigation]
  );

  return (
    <AudioQueueContext value={audioQueue}>
      <DriveSessionContext value={drive}>{children}</DriveSessionContext>
    </AudioQueueContext>
  );
}
