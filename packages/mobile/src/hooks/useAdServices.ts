// The API client and the clock, as the ad calls take them.
import { useMemo } from 'react';

import { useApi } from '../context/AuthContext';
import { usePlatform } from '../context/PlatformContext';
import type { AdServices } from '../services/ads';

export function useAdServices(): AdServices {
  const api = useApi();
  const { clock } = usePlatform();
  return useMemo(() => ({ api, clock }), [api, clock]);
}
