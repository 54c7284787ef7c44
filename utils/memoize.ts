interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** Caches `compute` for the lifetime of the returned function. */
export const memoizeByValue =
  <Key, Value>(compute: (key: Key) => Value, cache: Cache<Key, Value> = new Map()) =>
  (key: Key): Value => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };

/** Caches `compute` for the lifetime of its argument, which must be immutable. */
export const memoizeByReference = <Key extends object, Value>(compute: (key: Key) => Value) =>
  memoizeByValue(compute, new WeakMap<Key, Value>());
