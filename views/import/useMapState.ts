import { useState } from "react";

/** An immutable map in state, and a function that sets one of its entries. */
export const useMapState = <Key, Value>() => {
  const [map, setMap] = useState<ReadonlyMap<Key, Value>>(() => new Map());
  return [
    map,
    (key: Key, value: Value) => setMap((current) => new Map(current).set(key, value)),
  ] as const;
};
