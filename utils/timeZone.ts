import { DAY_MS } from "./calendar";

// Twice the entries of Hermes's cache, and further apart than one entry can span.
const PROBE_TIMES = Array.from(
  { length: 64 },
  (_, index) => Date.UTC(2030, 0) + index * 40 * DAY_MS,
);

/**
 * Makes `Date` follow the device's time zone, and returns a key that changes with it. Hermes caches
 * UTC offsets and sees a new zone only on a cache miss, so this causes some.
 */
export const refreshTimeZone = (): string => {
  const getOffset = (time: number) => new Date(time).getTimezoneOffset();
  PROBE_TIMES.forEach(getOffset);
  return [Date.UTC(2030, 0), Date.UTC(2030, 6)].map(getOffset).join();
};
