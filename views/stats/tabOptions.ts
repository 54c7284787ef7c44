import type { SortOrder } from "../../stats/ranking";
import type { CalendarUnit } from "../../utils/calendar";

/** How the current tab is arranged. */
export interface TabOptions {
  sortOrder: SortOrder;
  unit: CalendarUnit;
  showsAllBars: boolean;
  showsAllPeriods: boolean;
}

export type TabOptionsUpdater = (update: Partial<TabOptions>) => void;

export const COLLAPSED_LISTS = { showsAllBars: false, showsAllPeriods: false };

export const DEFAULT_TAB_OPTIONS: TabOptions = {
  sortOrder: "matches",
  unit: "day",
  ...COLLAPSED_LISTS,
};
