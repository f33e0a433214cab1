// A query's items as a list of cards, with its loading, empty, error and offline
// states, pull to refresh and paging.
import type {
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '../hooks/useIsOffline';
import { spacing } from '../theme';
import { ErrorState } from './ErrorState';
import { List, type ListProps } from './List';
import { OfflineBanner } from './OfflineBanner';
import { SkeletonCards } from './Skeleton';

interface QueryListProps<Item> extends Pick<
  ListProps<Item>,
  'items' | 'getKey' | 'renderItem'
> {
  query: UseQueryResult | UseInfiniteQueryResult;
  emptyState: ReactElement;
}

export function QueryList<Item>({
  query,
  emptyState,
  ...listProps
}: QueryListProps<Item>) {
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();

  function renderPlaceholder() {
    if (query.isPending) return <SkeletonCards />;
    if (!query.isError) return emptyState;
    return (
      <ErrorState error={query.error} onRetry={() => void query.refetch()} />
    );
  }

  function loadNextPage() {
    if ('fetchNextPage' in query && query.hasNextPage)
      void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <List
      {...listProps}
      header={
        <View style={isOffline && styles.offlineBanner}>
          <OfflineBanner
            updatedAtMs={query.dataUpdatedAt}
            subject="This list"
          />
        </View>
      }
      placeholder={renderPlaceholder()}
      bottomInset={insets.bottom}
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  offlineBanner: { paddingBottom: spacing.md },
});
