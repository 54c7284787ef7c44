/**
 * Binary search for the first index at which `predicate` holds, or `items.length` if none.
 * `predicate` must be false for a prefix of `items` and true for the rest.
 */
export const findPartitionIndex = <Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number => {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(items[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
};

export const createRecord = <Key extends string | number, Value>(
  keys: readonly Key[],
  getValue: (key: Key) => Value,
): Record<Key, Value> => {
  const record = {} as Record<Key, Value>;
  for (const key of keys) record[key] = getValue(key);
  return record;
};

export const groupItems = <Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

export const toggleItem = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
