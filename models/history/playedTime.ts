import {
  DAY_MS,
  type DayNumber,
  HOUR_MS,
  MINUTE_MS,
  getDayNumber,
  getDayNumberStart,
  setTimeOfDay,
} from "../../utils/calendar";
import { memoizeByValue } from "../../utils/memoize";
import type { PlayedTime } from "../entities/entities";
import { MIN_TIMESTAMP } from "../rules/limits";
import { type MatchHistory, insertMatches } from "./matchHistory";
import { readMatches } from "./matchPage";

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** The time of a match that a file gives only a date: noon, or `now` on the morning of that day. */
export const createDateOnlyTime = (playedOn: DayNumber, now: number): PlayedTime => {
  const dayStart = getDayNumberStart(playedOn);
  const noon = setTimeOfDay(dayStart, 12);
  return { playedAt: noon > now && dayStart <= now ? now : noon, playedOn };
};

/** The date of a format 1 date-only match, which is stored at noon in a zone that is not recorded. */
export const inferPlayedOn = (playedAt: number): DayNumber => {
  const isNoonElsewhere =
    playedAt % QUARTER_HOUR_MS === 0 && setTimeOfDay(playedAt, 12) !== playedAt;
  // From UTC+13 to UTC-10, noon falls between 23:00 UTC on the day before and 22:00 UTC.
  return isNoonElsewhere ? Math.floor((playedAt + HOUR_MS) / DAY_MS) : getDayNumber(playedAt);
};

/** Returns a function that moves the `playedAt` of a date-only match into its day, if need be. */
export const createDayClamp = () => {
  const getStart = memoizeByValue(getDayNumberStart);
  return (playedAt: number, playedOn: DayNumber | null): number =>
    playedOn === null
      ? playedAt
      : Math.max(Math.min(playedAt, getStart(playedOn + 1) - 1), getStart(playedOn), MIN_TIMESTAMP);
};

/** After a change of time zone, moves date-only matches back to their dates. */
export const alignDateOnlyMatches = async (history: MatchHistory): Promise<MatchHistory> => {
  const clampToDay = createDayClamp();
  const pageIndex = history.findIndex((page) => {
    if (!page.header.hasDateOnlyRows) return false;
    const playedOn = page.getColumn("playedOn");
    return page.getColumn("playedAt").some((time, row) => clampToDay(time, playedOn[row]) !== time);
  });
  if (pageIndex < 0) return history;
  const laterMatches = history
    .slice(pageIndex)
    .flatMap((page) => readMatches(page))
    .map((match) => ({ ...match, playedAt: clampToDay(match.playedAt, match.playedOn) }));
  return insertMatches(history.slice(0, pageIndex), laterMatches);
};
