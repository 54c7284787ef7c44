import { type ListRow, Segments, createSingleRow } from "../../components";
import { translate } from "../../i18n";
import { isFieldTracked } from "../../models/entities/tracking";
import { getPeriodRange, intersectRanges } from "../../stats/period";
import { countSelection } from "../../stats/selection";
import { getTotalsByPeriod } from "../../stats/totals";
import { MIN_SAMPLE_SIZE } from "../../stats/winRecord";
import { CALENDAR_UNITS, type CalendarUnit } from "../../utils/calendar";
import type { FilteredMatches } from "../filters/useFilteredMatches";
import { PowerCard } from "./charts/PowerCard";
import { RollingCard } from "./charts/RollingCard";
import { TrendCard } from "./charts/TrendCard";
import { type SortState, createTableRows } from "./table/tableRows";
import type { TableEntry } from "./table/tableSort";

/** The charts and the table of By Period. */
export const createPeriodTabRows = (
  matches: FilteredMatches,
  unit: CalendarUnit,
  onSelectUnit: (unit: CalendarUnit) => void,
  sortState: SortState,
): ListRow[] => {
  const periods = getTotalsByPeriod(matches.selection, unit);
  const filterRange = getPeriodRange(matches.filter.period, matches.today);
  const entries = periods
    .map(({ range, totals }): TableEntry => ({
      subject: { unit, range: intersectRanges(range, filterRange) },
      totals,
      verdict: "unclear",
    }))
    .reverse();
  return [
    createSingleRow("unit", () => (
      <Segments
        values={CALENDAR_UNITS}
        selectedValue={unit}
        getLabel={(option) => translate(`stats.${option}`)}
        onSelect={onSelectUnit}
      />
    )),
    createSingleRow("trend", () => (
      <TrendCard filterRange={filterRange} periods={periods} unit={unit} />
    )),
    countSelection(matches.selection) >= MIN_SAMPLE_SIZE &&
      createSingleRow("rolling", () => <RollingCard selection={matches.selection} />),
    isFieldTracked(matches.player, "power") &&
      createSingleRow("power", () => <PowerCard matches={matches} />),
    ...createTableRows(matches, translate(`stats.${unit}`), sortState, entries),
  ].filter((row) => row !== false);
};
