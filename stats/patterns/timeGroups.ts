import { getWeekdayIndex, setTimeOfDay } from "../../utils/calendar";
import { type MatchSelection, partitionSelection } from "../selection";

/** The four six-hour parts of a local day, from midnight. */
export const DAY_PARTS = ["night", "morning", "afternoon", "evening"] as const;
export const HOURS_PER_PART = 6;

const DAYS_PER_WEEK = 7;

/** In the order of `DAY_PARTS`, without date-only matches. */
export const splitByDayPart = (selection: MatchSelection): MatchSelection[] =>
  partitionSelection(selection, DAY_PARTS.length, ({ page, rows }, rowsByGroup) => {
    const playedAt = page.getColumn("playedAt");
    const playedOn = page.getColumn("playedOn");
    let part = 0;
    let partEnd = -Infinity;
    for (const row of rows) {
      if (playedAt[row] >= partEnd) {
        const date = new Date(playedAt[row]);
        part = Math.floor(date.getHours() / HOURS_PER_PART);
        partEnd = date.setHours((part + 1) * HOURS_PER_PART, 0, 0, 0);
      }
      if (playedOn[row] === null) rowsByGroup[part].push(row);
    }
  });

/** From Monday to Sunday. */
export const splitByWeekday = (selection: MatchSelection): MatchSelection[] =>
  partitionSelection(selection, DAYS_PER_WEEK, ({ page, rows }, rowsByGroup) => {
    const playedAt = page.getColumn("playedAt");
    let weekday = 0;
    let dayEnd = -Infinity;
    for (const row of rows) {
      if (playedAt[row] >= dayEnd) {
        weekday = getWeekdayIndex(playedAt[row]);
        dayEnd = setTimeOfDay(playedAt[row], 24);
      }
      rowsByGroup[weekday].push(row);
    }
  });
