// These go by a match's place in the whole history, so that a filter cannot join matches that were
// not consecutive.
import type { Outcome } from "../../models/entities/entities";
import type { MatchHistory } from "../../models/history/matchHistory";
import { getRunningTotals } from "../../utils/collections";
import { type MatchSelection, partitionSelection } from "../selection";
import { MAX_SESSION_GAP_MS } from "../sessions";

/** The selected matches that follow two losses in their play session, and the others that are in one. */
export const splitByPrecedingLosses = (
  history: MatchHistory,
  selection: MatchSelection,
): MatchSelection[] => {
  const selectedRowsByPage = new Map(selection.map((slice) => [slice.page, slice.rows]));
  const slices = history.map((page) => ({ page, rows: selectedRowsByPage.get(page) ?? [] }));
  let lossStreak = 0;
  let sessionEnd = -Infinity;
  return partitionSelection(slices, 2, ({ page, rows }, [afterTwoLosses, otherRows]) => {
    const playedAt = page.getColumn("playedAt");
    const playedOn = page.getColumn("playedOn");
    const wins = page.getColumn("wins");
    for (let row = 0, selectedIndex = 0; row < wins.length; row++) {
      const isSelected = rows[selectedIndex] === row;
      if (isSelected) selectedIndex++;
      if (playedOn[row] !== null) continue;
      if (playedAt[row] > sessionEnd) lossStreak = 0;
      if (isSelected) (lossStreak >= 2 ? afterTwoLosses : otherRows).push(row);
      lossStreak = wins[row] === 1 ? 0 : lossStreak + 1;
      sessionEnd = playedAt[row] + MAX_SESSION_GAP_MS;
    }
  });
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
      length =
        pageStart + row === previousPosition + 1 && wins[row] === previousFlag ? length + 1 : 1;
      previousPosition = pageStart + row;
      previousFlag = wins[row];
      if (length > longestByFlag[previousFlag]) longestByFlag[previousFlag] = length;
    }
  }
  return { win: longestByFlag[1], lose: longestByFlag[0] };
};
