import type { MatchSelection } from "../selection";
import { type WinRecord, getWinRecord } from "../winRecord";

/** A selection divided into groups. */
export interface Split {
  /** One per group. */
  records: WinRecord[];
  selectGroup: (index: number) => MatchSelection;
}

export const createSplit = (groups: MatchSelection[]): Split => ({
  records: groups.map(getWinRecord),
  selectGroup: (index) => groups[index],
});
