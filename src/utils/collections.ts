interface Identified {
  id: string;
}

/** Returns the item with `id`, and throws when there is none. */
export function getById<Item extends Identified>(items: readonly Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`no item has id ${id} among ${items.length} items`);
  return item;
}

/** Replaces the item that has the ID of `newItem`, or appends `newItem`. */
export function upsertById<Item extends Identified>(items: readonly Item[], newItem: Item): Item[] {
  return items.some((item) => item.id === newItem.id)
    ? items.map((item) => (item.id === newItem.id ? newItem : item))
    : [...items, newItem];
}

export function omitKey<Value>(record: Record<string, Value>, omittedKey: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}

export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const itemsByKey = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group) group.push(item);
    else itemsByKey.set(key, [item]);
  }
  return itemsByKey;
}

/** Returns [1, 2, ..., count]. */
export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

/** Splits `items` into the fewest chunks of at most `maxSize`, as equal in size as possible. */
export function splitEvenly<Item>(items: readonly Item[], maxSize: number): Item[][] {
  const chunkCount = Math.max(1, Math.ceil(items.length / maxSize));
  const getBoundary = (chunkIndex: number): number => Math.ceil((chunkIndex * items.length) / chunkCount);
  return Array.from({ length: chunkCount }, (_, index) => items.slice(getBoundary(index), getBoundary(index + 1)));
}
