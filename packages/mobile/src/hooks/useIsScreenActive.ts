// Whether the user can see this screen: it is on top and the app is in front.
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { usePlatform } from '../context/PlatformContext';

export function useIsScreenActive(): boolean {
  const { appLifecycle } = usePlatform();
  const subscribe = useCallback(
    (onChange: () => void) => appLifecycle.onForegroundChange(onChange),
    [appLifecycle]
  );
  const isForeground = useSyncExternalStore(subscribe, () =>
    appLifecycle.isForeground()
  );
  return useIsFocused() && isForeground;
}
