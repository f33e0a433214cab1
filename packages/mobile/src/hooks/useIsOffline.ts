// Whether the phone has no network or the server does not answer.
import { useCallback, useSyncExternalStore } from 'react';

import { useApi } from '../context/AuthContext';
import { usePlatform } from '../context/PlatformContext';

export function useIsOffline(): boolean {
  const { connectivity } = usePlatform();
  const api = useApi();
  const subscribeToConnectivity = useCallback(
    (onChange: () => void) => connectivity.onOnlineChange(onChange),
    [connectivity]
  );
  const isOnline = useSyncExternalStore(subscribeToConnectivity, () =>
    connectivity.isOnline()
  );
  const isReachable = useSyncExternalStore(
    api.reachabilityChanges.subscribe,
    () => api.isReachable
  );
  return !isOnline || !isReachable;
}
