// A query's items as a list of cards, with its loading, empty, error and offline states.
import type {
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState, OfflineBanner, SkeletonCards } from '../../../components';
import { spacing } from '../../../theme';

interface CardListProps<Item> {
  query: UseQueryResult<Item[]> | UseInfiniteQueryResult<Item[]>;
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

function Separator() {
  return <View style={styles.separator} />;
}

export function CardList<Item>({
  query,
  getKey,
  renderCard,
  emptyState,
}: CardListProps<Item>) {
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh() {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function loadNextPage() {
    if ('fetchNextPage' in query && query.hasNextPage && !query.isFetching)
      void query.fetchNextPage();
  }

  if (!query.data?.length) {
    const loadedState = query.isError ? (
      <ErrorState error={query.error} onRetry={refresh} />
    ) : (
      emptyState
    );
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        {query.isPending ? <SkeletonCards /> : loadedState}
      </ScrollView>
    );
  }
  return (
    <FlatList
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item }) => renderCard(item)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <OfflineBanner updatedAtMs={query.dataUpdatedAt} subject="This list" />
      }
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: insets.bottom + spacing.lg,
      }}
      refreshing={isRefreshing}
      onRefresh={refresh}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  header: { paddingBottom: spacing.sm },
  separator: { height: spacing.md },
});
