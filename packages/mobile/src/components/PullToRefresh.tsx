// A scroll view's `refreshControl`. It spins for a pull, not for background refetches.
import { useState } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useTheme } from '../theme';

/** On Android, ScrollView passes itself as `children`, with its `style`. */
interface PullToRefreshProps extends Pick<ViewProps, 'children' | 'style'> {
  onRefresh: () => Promise<unknown>;
}

export function PullToRefresh({ onRefresh, ...viewProps }: PullToRefreshProps) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...viewProps}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.textSecondary}
    />
  );
}
