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

export const sumValues = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

/** Keeps the first of the items that have the same key. */
export const dropDuplicates = <Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
): Item[] => Array.from(groupItems(items, getKey).values(), (group) => group[0]);

/** Doubles the array until it is long enough: Hermes copies arrays much faster than it fills them. */
export const repeatValue = <Value>(value: Value, count: number): Value[] => {
  let values = [value, value, value, value, value, value, value, value];
  while (values.length < count) values = values.concat(values, values);
  values.length = count;
  return values;
};

export const getRunningTotals = (values: readonly number[]): number[] => {
  let total = 0;
  return values.map((value) => (total += value));
};
