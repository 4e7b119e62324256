const NOTHING: readonly never[] = [];

/** Indexes a list once, however many components read it. */
export function indexedBy<Item>(keyOf: (item: Item) => string) {
  const indexes = new WeakMap<readonly Item[], ReadonlyMap<string, Item>>();
  return (items: readonly Item[] = NOTHING) => {
    const index = indexes.get(items) ?? new Map(items.map((item) => [keyOf(item), item]));
    indexes.set(items, index);
    return index;
  };
}
