import { memo, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import type { RowsProps } from './props';

const ROW_HEIGHT = 64;
const BARS_HEIGHT = 120;
const BATCH = 16;

type RowProps<Item> = Pick<RowsProps<Item>, 'renderItem'> & {
  item: Item;
  index: number;
  urgent: boolean;
};

function DrawnRow<Item>({ item, index, renderItem, urgent }: RowProps<Item>) {
  const row = useMemo(() => renderItem({ item, index }), [renderItem, item, index]);
  const inSpareTime = useDeferredValue(row);
  return urgent ? row : inSpareTime;
}

const Row = memo(DrawnRow) as typeof DrawnRow;

/**
 * FlashList reuses its rows out of order, and a browser reads and tabs in the page's order.
 * FlatList draws more only when the browser is idle. So here rows are added as the list is
 * scrolled, and the screen waits only for those in sight.
 */
export function Rows<Item>({
  data = [],
  keyExtractor = (_, index) => String(index),
  renderItem,
  getItemType: _,
  ListHeaderComponent,
  ListFooterComponent,
  ListEmptyComponent,
  ...scrolling
}: RowsProps<Item>) {
  const { height } = useWindowDimensions();
  const [headerHeight, setHeaderHeight] = useState<number>();
  const [{ at, furthest }, setPlace] = useState({ at: 0, furthest: 0 });
  const inSight = Math.max(
    0,
    Math.ceil((height - BARS_HEIGHT - (headerHeight ?? height)) / ROW_HEIGHT)
  );
  const ahead = useDeferredValue(headerHeight === undefined ? 0 : BATCH);
  const drawn = data.slice(0, furthest ? furthest + 2 * BATCH : inSight + ahead);

  const onScroll: ScrollViewProps['onScroll'] = ({
    nativeEvent: { contentOffset, contentSize },
  }) => {
    const above = headerHeight ?? 0;
    const share = (contentOffset.y + height - above) / Math.max(height, contentSize.height - above);
    const last = BATCH * Math.max(1, Math.round((share * drawn.length) / BATCH));
    if (last !== at) setPlace({ at: last, furthest: Math.max(furthest, last) });
  };

  return (
    <ScrollView {...scrolling} scrollEventThrottle={50} onScroll={onScroll}>
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        {ListHeaderComponent}
      </View>
      {drawn.map((item, index) => (
        <Row
          key={keyExtractor(item, index)}
          urgent={at ? Math.abs(index - at) <= 2 * BATCH : index < inSight}
          {...{ item, index, renderItem }}
        />
      ))}
      {data.length === 0 && ListEmptyComponent}
      {drawn.length === data.length && ListFooterComponent}
    </ScrollView>
  );
}
