import { useRefreshControl } from '../Screen/useRefreshControl';
import type { RowsProps } from './props';
import { Rows } from './Rows';

const GUTTERS = { paddingHorizontal: 24, paddingBottom: 24 };

interface ListProps<Item> extends RowsProps<Item> {
  onRefresh?: () => Promise<unknown>;
}

/** A long list with the screen's gutters, for a Screen with `scroll={false}`. */
export function List<Item>({ onRefresh, ...props }: ListProps<Item>) {
  return (
    <Rows
      contentContainerStyle={GUTTERS}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      {...props}
    />
  );
}
