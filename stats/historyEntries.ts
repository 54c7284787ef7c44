import { type MatchPage, listMatchIds } from "../models/history/matchPage";
import { type TimeRange, getCalendarRange, getDayStart } from "../utils/calendar";
import {
  type MatchSelection,
  countSelection,
  narrowToRange,
  sliceSelection,
  splitByTime,
} from "./selection";
import { type WinRecord, createWinRecord } from "./winRecord";

export interface DayEntry {
  type: "day";
  dayStart: number;
  selection: MatchSelection;
}

/** Heads consecutive matches of one rule. */
export interface RunEntry {
  type: "run";
  ruleId: string | null;
  record: WinRecord;
  newestMatch: MatchEntry;
}

/** Points into a page, so that a long list holds no `Match` objects. */
export interface MatchEntry {
  type: "match";
  page: MatchPage;
  row: number;
}

export type HistoryEntry = DayEntry | RunEntry | MatchEntry;

const appendDayEntries = (entries: HistoryEntry[], day: DayEntry) => {
  const firstRunIndex = entries.push(day);
  let run: RunEntry | undefined;
  for (const { page, rows } of [...day.selection].reverse()) {
    const rules = page.getColumn("ruleId");
    const wins = page.getColumn("wins");
    for (let index = rows.length - 1; index >= 0; index--) {
      const match: MatchEntry = { type: "match", page, row: rows[index] };
      const ruleId = rules.ids[rules.indexes[match.row]];
      if (run?.ruleId !== ruleId) {
        run = { type: "run", ruleId, record: createWinRecord(), newestMatch: match };
        entries.push(run);
      }
      run.record.matchCount++;
      run.record.winCount += wins[match.row];
      entries.push(match);
    }
  }
  const hasNoRules = run === entries[firstRunIndex] && run.ruleId === null;
  if (hasNoRules) entries.splice(firstRunIndex, 1);
};

/** Whole days, newest first, that hold at least the newest `minMatchCount` matches of `selection`. */
export const listHistoryEntries = (
  selection: MatchSelection,
  minMatchCount: number,
): HistoryEntry[] => {
  const [oldestSlice] = sliceSelection(selection, countSelection(selection) - minMatchCount);
  if (!oldestSlice) return [];
  const start = getDayStart(oldestSlice.page.getColumn("playedAt")[oldestSlice.rows[0]]);
  const days = splitByTime(narrowToRange(selection, { start, end: Infinity }), (time) =>
    getCalendarRange(time, "day"),
  );
  const entries: HistoryEntry[] = [];
  for (const day of days.reverse())
    appendDayEntries(entries, { type: "day", dayStart: day.range.start, selection: day.selection });
  return entries;
};

/** The local day that `entry` is listed under. */
export const getEntryDay = (entry: HistoryEntry): TimeRange => {
  if (entry.type === "run") return getEntryDay(entry.newestMatch);
  return getCalendarRange(
    entry.type === "day" ? entry.dayStart : entry.page.getColumn("playedAt")[entry.row],
    "day",
  );
};

export const getEntryKey = (entry: HistoryEntry): string => {
  if (entry.type === "day") return `day:${entry.dayStart}`;
  return entry.type === "run"
    ? `run:${getEntryKey(entry.newestMatch)}`
    : listMatchIds(entry.page, [entry.row])[0];
};
