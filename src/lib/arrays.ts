export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

/** Keeps the first item of each key. */
export function removeDuplicates<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const seenKeys = new Set<string>();
  return items.filter((item) => {
    const key = getKey(item);
    const isFirst = !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  });
}

/** Groups, and the items in each group, keep the order of `items`. */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function toggleItem<Item>(items: Item[], toggledItem: Item): Item[] {
  return items.includes(toggledItem)
    ? items.filter((item) => item !== toggledItem)
    : [...items, toggledItem];
}

export function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
