import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';

type Scrolling =
  'contentContainerStyle' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps' | 'refreshControl';

export interface RowsProps<Item> extends Pick<ScrollViewProps, Scrolling> {
  data: readonly Item[] | undefined;
  keyExtractor?: (item: Item, index: number) => string;
  renderItem: (row: { item: Item; index: number }) => ReactElement | null;
  getItemType?: (item: Item) => string;
  ListHeaderComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
}
