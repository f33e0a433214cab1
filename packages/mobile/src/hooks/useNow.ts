// The current time, for text such as "4 min ago".
import { useEffect, useState } from 'react';

import { usePlatform } from '../context/PlatformContext';
import { SECOND_MS } from '../helpers/time';

/** Returns epoch milliseconds and renders again every `intervalMs`. */
export function useNow(intervalMs = 15 * SECOND_MS): number {
  const { clock } = usePlatform();
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(
    () => clock.setInterval(() => setNowMs(clock.now()), intervalMs),
    [clock, intervalMs]
  );
  return nowMs;
}
