// These go by a match's place in the whole history, so that a filter cannot join matches that were
// not consecutive.
import type { Outcome } from "../../models/entities/entities";
import type { MatchHistory } from "../../models/history/matchHistory";
import { getRunningTotals } from "../../utils/collections";
import type { MatchSelection, PageSlice } from "../selection";
import { MAX_SESSION_GAP_MS } from "../sessions";

/** The selected matches that follow two losses in their play session, and the others that are in one. */
export const splitByPrecedingLosses = (
  history: MatchHistory,
  selection: MatchSelection,
): MatchSelection[] => {
  const selectedRowsByPage = new Map(selection.map((slice) => [slice.page, slice.rows]));
  const groups: PageSlice[][] = [[], []];
  let lossStreak = 0;
  let previousTime = -Infinity;
  for (const page of history) {
    const rows = selectedRowsByPage.get(page) ?? [];
    const { rowCount, hasDateOnlyRows } = page.header;
    const playedAt = page.getColumn("playedAt");
    const playedOn = page.getColumn("playedOn");
    const wins = page.getColumn("wins");
    const afterTwoLosses: number[] = [];
    const otherRows: number[] = [];
    for (let row = 0, selectedIndex = 0; row < rowCount; row++) {
      const isSelected = rows[selectedIndex] === row;
      if (isSelected) selectedIndex++;
      if (hasDateOnlyRows && playedOn[row] !== null) continue;
      const time = playedAt[row];
      if (time - previousTime > MAX_SESSION_GAP_MS) lossStreak = 0;
      if (isSelected) (lossStreak >= 2 ? afterTwoLosses : otherRows).push(row);
      lossStreak = wins[row] === 1 ? 0 : lossStreak + 1;
      previousTime = time;
    }
    groups[0].push({ page, rows: afterTwoLosses });
    groups[1].push({ page, rows: otherRows });
  }
  return groups.map((slices) => slices.filter(({ rows }) => rows.length > 0));
};

/** A match that is not selected ends a streak. */
export const getLongestStreaks = (
  history: MatchHistory,
  selection: MatchSelection,
): Record<Outcome, number> => {
  const pageEnds = getRunningTotals(history.map((page) => page.header.rowCount));
  const pageStarts = new Map(
    history.map((page, index) => [page, pageEnds[index] - page.header.rowCount]),
  );
  const longestByFlag = [0, 0];
  let previousPosition = -1;
  let previousFlag = -1;
  let length = 0;
  for (const { page, rows } of selection) {
    const wins = page.getColumn("wins");
    const pageStart = pageStarts.get(page) ?? 0;
    for (const row of rows) {
      const position = pageStart + row;
      const flag = wins[row];
      length = flag === previousFlag && position === previousPosition + 1 ? length + 1 : 1;
      if (length > longestByFlag[flag]) longestByFlag[flag] = length;
      previousPosition = position;
      previousFlag = flag;
    }
  }
  return { win: longestByFlag[1], lose: longestByFlag[0] };
};
