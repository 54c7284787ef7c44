import { getDayStart, setTimeOfDay } from "../../utils/calendar";

/**
 * The `playedAt` of a match of which only the date is known: local noon, or `now` on the morning
 * of that day. Noon stays on the same date in any time zone that is less than 12 hours away.
 */
export const getDateOnlyTimestamp = (day: number, now: number): number => {
  const noon = setTimeOfDay(day, 12);
  return noon > now && getDayStart(day) <= now ? now : noon;
};
