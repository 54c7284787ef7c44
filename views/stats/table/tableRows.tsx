import { type ListRow, TableHeader, type TableHeading, createSingleRow } from "../../../components";
import { translate } from "../../../i18n";
import { createCardRows } from "../../common/cardRows";
import type { FilteredMatches } from "../../filters/useFilteredMatches";
import { getSubjectKey } from "../subjects";
import { StatsRow } from "./StatsRow";
import {
  FIGURE_COLUMNS,
  type TableEntry,
  type TableSort,
  getNextSort,
  sortEntries,
} from "./tableSort";

export interface SortState {
  sort: TableSort | undefined;
  onSort: (sort: TableSort) => void;
}

/** `lastEntries` stay at the end in every order. */
export const createTableRows = (
  { database, filter }: FilteredMatches,
  nameHeading: string,
  { sort, onSort }: SortState,
  entries: TableEntry[],
  lastEntries: TableEntry[] = [],
): ListRow[] => {
  const headings = (["name", ...FIGURE_COLUMNS] as const).map((column): TableHeading => {
    const text = column === "name" ? nameHeading : translate(`stats.${column}`);
    return {
      text,
      spokenLabel: translate("stats.sortBy", { column: text }),
      direction: sort?.column === column ? sort.direction : undefined,
      onPress: () => onSort(getNextSort(sort, column)),
    };
  });
  return [
    {
      ...createSingleRow("tableHeader", () => <TableHeader headings={headings} />),
      isSticky: true,
    },
    ...createCardRows(
      "entry",
      sortEntries(entries, sort).concat(lastEntries),
      (entry) => getSubjectKey(entry.subject),
      (entry) => <StatsRow catalogue={database} filter={filter} entry={entry} />,
    ),
  ];
};
