import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from './theme';

export interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  pullToRefresh?: PullToRefresh;
}

/** A virtualised list that fills its screen. */
export function List<Item>(props: Props<Item>): ReactNode {
  const { items, keyOf, renderItem, header, footer, empty, pullToRefresh } = props;
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      refreshing={pullToRefresh?.refreshing}
      onRefresh={pullToRefresh?.onRefresh}
      windowSize={5}
      // Android would close a row's open picker when the keyboard pushes that row out of sight.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: space.tiny },
});
