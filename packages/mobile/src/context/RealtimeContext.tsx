// The signed-in user's socket and the live data that it keeps current.
import { type PropsWithChildren, useEffect, useState } from 'react';

import { LiveData } from '../services/liveData';
import { useSession } from './AuthContext';
import { createRequiredContext } from './createRequiredContext';
import { usePlatform } from './PlatformContext';

const [RealtimeContext, useLiveData] =
  createRequiredContext<LiveData>('RealtimeProvider');
export { useLiveData };

export function RealtimeProvider({ children }: PropsWithChildren) {
  const platform = usePlatform();
  const { api, queryClient } = useSession();
  const [liveData] = useState(() => new LiveData(platform, api, queryClient));
  useEffect(() => liveData.realtime.start(), [liveData]);
  return <RealtimeContext value={liveData}>{children}</RealtimeContext>;
}
