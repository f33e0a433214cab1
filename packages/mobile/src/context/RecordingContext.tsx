// The signed-in user's route recorder.
import {
  type PropsWithChildren,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { type Recording, RouteRecorder } from '../recording/RouteRecorder';
import { useSession } from './AuthContext';
import { createRequiredContext } from './createRequiredContext';
import { usePlatform } from './PlatformContext';

const [RecorderContext, useRecorder] =
  createRequiredContext<RouteRecorder>('RecordingProvider');
export { useRecorder };

export function RecordingProvider({ children }: PropsWithChildren) {
  const platform = usePlatform();
  const { store } = useSession();
  const [recorder] = useState(() => new RouteRecorder(platform, store));
  useEffect(() => recorder.open(), [recorder]);
  return <RecorderContext value={recorder}>{children}</RecorderContext>;
}

/** Renders again with every recorded fix. */
export function useRecording(): Recording | null {
  const recorder = useRecorder();
  return useSyncExternalStore(recorder.subscribe, recorder.getRecording);
}
