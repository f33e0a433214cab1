// A virtualized list that fills a screen, or a placeholder while it has no items.
import { FlashList } from '@shopify/flash-list';
import {
  type ComponentType,
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useRef,
} from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme';
import { PullToRefresh } from './PullToRefresh';

export interface ListProps<Item> {
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** The loading, error or empty state. */
  placeholder: ReactNode;
  header?: ReactElement;
  /** Defaults to the gap between cards. */
  Separator?: ComponentType;
  /** The height of whatever covers the bottom of the list. */
  bottomInset?: number;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

const ItemCountContext = createContext({ current: 0 });

export function List<Item>({
  items = [],
  getKey,
  renderItem,
  placeholder,
  header,
  Separator = CardGap,
  bottomInset = 0,
  onRefresh,
  onEndReached,
}: ListProps<Item>) {
  const itemCountRef = useRef(items.length);
  useLayoutEffect(() => {
    itemCountRef.current = items.length;
  }, [items.length]);

  const contentStyle = [
    styles.content,
    { paddingBottom: bottomInset + spacing.lg },
  ];
  const scrollProps = {
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && <PullToRefresh onRefresh={onRefresh} />,
  } as const;

  if (items.length === 0) {
    return (
      <ScrollView
        {...scrollProps}
        contentContainerStyle={[contentStyle, styles.placeholder]}
      >
        {header}
        <View style={styles.placeholderContent}>{placeholder}</View>
      </ScrollView>
    );
  }
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        {...scrollProps}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => renderItem(item, index)}
        CellRendererComponent={Cell}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={header}
        // An item that is inserted at the top must be seen.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        contentContainerStyle={contentStyle}
      />
    </ItemCountContext>
  );
}

interface CellProps extends ViewProps {
  index: number;
}

/**
 * Layout events are asynchronous, so one can arrive after the list has shrunk.
 * FlashList 2.3.3 throws "index out of bounds" for an `index` past the end.
 */
function Cell({ index, onLayout, ...viewProps }: CellProps) {
  const itemCountRef = useContext(ItemCountContext);
  return (
    <View
      {...viewProps}
      onLayout={event => {
        if (index < itemCountRef.current) onLayout?.(event);
      }}
    />
  );
}

function CardGap() {
  return <View style={styles.cardGap} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  placeholder: { flexGrow: 1 },
  placeholderContent: { flexGrow: 1, gap: spacing.md },
  cardGap: { height: spacing.md },
});
