import { type ListRow, createSingleRow } from "../../components";
import { translate } from "../../i18n";
import type { Dimension } from "../../models/entities/matchFields";
import { rankItems } from "../../stats/ranking";
import type { FilteredMatches } from "../filters/useFilteredMatches";
import { Verdicts } from "./Verdicts";
import { type SortState, createTableRows } from "./table/tableRows";

/** The verdicts and the table of one dimension. */
export const createItemTabRows = (
  matches: FilteredMatches,
  dimension: Dimension,
  sortState: SortState,
): ListRow[] => {
  const { items, notSet } = rankItems(matches.selection, matches.database, dimension);
  const verdictsRow = createSingleRow("verdicts", () => (
    <Verdicts matches={matches} dimension={dimension} items={items} />
  ));
  if (items.length === 0) return [verdictsRow];
  return [
    verdictsRow,
    ...createTableRows(
      matches,
      translate(`dimension.${dimension}`),
      sortState,
      items.map((row) => ({ ...row, subject: { dimension, id: row.item.id } })),
      notSet && [{ subject: { dimension, id: null }, totals: notSet, verdict: "unclear" }],
    ),
  ];
};
