import { FlashList } from '@shopify/flash-list';
import type { RowsProps } from './props';

// Left on, a row added at the top would land above the visible part.
const NO_ANCHORING = { disabled: true };

export function Rows<Item>(props: RowsProps<Item>) {
  return <FlashList maintainVisibleContentPosition={NO_ANCHORING} {...props} />;
}
