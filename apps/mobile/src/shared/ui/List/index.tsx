import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { usePullToRefresh } from '../Screen/usePullToRefresh';
import { Cell } from './Cell';

const GUTTERS = { paddingHorizontal: 24, paddingBottom: 24 };
// Left on, a row added at the top would land above the visible part.
const NO_ANCHORING = { disabled: true };

type ListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh'> & {
  onRefresh?: () => Promise<unknown>;
};

/** A long list with the screen's gutters, for a Screen with `scroll={false}`. */
export function List<Item>({ onRefresh, ...props }: ListProps<Item>) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      contentContainerStyle={GUTTERS}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      {...props}
    />
  );
}
