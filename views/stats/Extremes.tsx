import { ActionRow, RowGroup, TrendingDownIcon, TrendingUpIcon } from "../../components";
import { formatLabelled, formatMatchCount, joinDetails, translate } from "../../i18n";
import { formatWinRate } from "../common/figures";
import type { FilteredMatches } from "../filters/useFilteredMatches";
import { formatLikelyRange } from "./RecordBar";
import { type TableEntry, describeSubject, openBreakdown } from "./subjects";

interface ExtremesProps {
  matches: FilteredMatches;
  extremes: Record<"strongest" | "weakest", TableEntry>;
}

export const Extremes = ({ matches, extremes }: ExtremesProps) => (
  <RowGroup>
    {(["strongest", "weakest"] as const).map((kind) => {
      const { subject, totals } = extremes[kind];
      const { name, details } = describeSubject(matches.database, subject);
      return (
        <ActionRow
          key={kind}
          icon={kind === "strongest" ? TrendingUpIcon : TrendingDownIcon}
          tone={kind === "strongest" ? "accent" : "lose"}
          title={formatLabelled(translate(`stats.${kind}`), name)}
          subtitle={joinDetails([
            ...details,
            formatWinRate(totals),
            formatMatchCount(totals.matchCount),
            formatLikelyRange(totals),
          ])}
          onPress={() => openBreakdown(matches, subject)}
        />
      );
    })}
  </RowGroup>
);
