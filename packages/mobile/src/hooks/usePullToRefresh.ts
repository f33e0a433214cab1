// The state of a pull-to-refresh control, which background refetches leave alone.
import { useState } from 'react';

export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  function refresh() {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }
  return { isRefreshing, refresh };
}
