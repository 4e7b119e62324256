import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Freeze } from 'react-freeze';
import { useRefreshControl } from '../Screen/useRefreshControl';
import { Cell } from './Cell';

const GUTTERS = { paddingHorizontal: 24, paddingBottom: 24 };
// Left on, a row added at the top would land above the visible part.
const NO_ANCHORING = { disabled: true };

type ListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh'> & {
  onRefresh?: () => Promise<unknown>;
};

/** A long list with the screen's gutters, for a Screen with `scroll={false}`. */
export function List<Item>({ onRefresh, ...props }: ListProps<Item>) {
  // In a browser a screen left behind has no size, so its list would draw every row to fill it.
  const asleep = !useIsFocused() && process.env.EXPO_OS === 'web';
  return (
    <Freeze freeze={asleep}>
      <FlashList
        CellRendererComponent={Cell}
        contentContainerStyle={GUTTERS}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        {...props}
      />
    </Freeze>
  );
}
