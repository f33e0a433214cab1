// Follows a system permission, which the user can change outside the app.
import { useCallback, useEffect, useMemo, useState } from 'react';

import { usePlatform } from '../context/PlatformContext';
import type { LocationProvider, PermissionStatus } from '../platform';

type PermissionSource = Pick<
  LocationProvider,
  'getPermission' | 'requestPermission' | 'openSettings'
>;

export interface Permission {
  status: PermissionStatus;
  isDenied: boolean;
  /** Prompts if the user has not decided yet; resolves with whether it is granted. */
  request: () => Promise<boolean>;
  openSettings: () => void;
}

export function usePermission(source: PermissionSource): Permission {
  const { appLifecycle } = usePlatform();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    const readStatus = () => void source.getPermission().then(setStatus);
    readStatus();
    return appLifecycle.onForegroundChange(readStatus);
  }, [source, appLifecycle]);

  const request = useCallback(async () => {
    const nextStatus = await source.requestPermission();
    setStatus(nextStatus);
    return nextStatus === 'granted';
  }, [source]);

  return useMemo(
    () => ({
      status,
      isDenied: status === 'denied',
      request,
      openSettings: () => void source.openSettings(),
    }),
    [status, request, source]
  );
}
