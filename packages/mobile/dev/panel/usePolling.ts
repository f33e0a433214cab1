// Keeps a value from the dev server current.

import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 3000;

/** Keeps the last value when `load` fails, as it does during a restart. */
export function usePolling<T>(load: () => Promise<T>): T | undefined {
  const [value, setValue] = useState<T>();
  useEffect(() => {
    const poll = () => void load().then(setValue, () => {});
    const timer = setInterval(poll, POLL_INTERVAL_MS);
    poll();
    return () => clearInterval(timer);
  }, [load]);
  return value;
}
