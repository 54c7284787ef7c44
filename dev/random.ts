/** A deterministic source of random values. */
export const createRandom = (seed: number) => {
  let state = Math.imul(seed + 1, 0x9e3779b1) || 1;

  // A 32-bit xorshift generator.
  const nextFraction = () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
  /** From 0 to `count - 1`. */
  const nextInteger = (count: number) => Math.floor(nextFraction() * count);
  const nextHex = (length: number) =>
    nextInteger(16 ** length)
      .toString(16)
      .padStart(length, "0");

  return {
    nextFraction,
    nextInteger,
    nextId: () =>
      `${nextHex(8)}-${nextHex(4)}-4${nextHex(3)}-8${nextHex(3)}-${nextHex(8)}${nextHex(4)}`,
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(items.length)],
  };
};

export type Random = ReturnType<typeof createRandom>;
