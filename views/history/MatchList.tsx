import { useMemo, useState } from "react";
import { type ListRow, RowList } from "../../components";
import { formatDate } from "../../i18n";
import type { Catalogue } from "../../models/entities/catalogue";
import type { Match } from "../../models/entities/entities";
import { listMatchDays } from "../../stats/matchDays";
import type { MatchSelection } from "../../stats/selection";
import { MatchRow } from "../common/MatchRow";
import { createCardRows } from "../common/cardRows";
import { DeleteMatchSheet } from "../match/DeleteMatchSheet";
import { DayHeading } from "./DayHeading";

interface MatchListProps {
  catalogue: Catalogue;
  selection: MatchSelection;
  matchCount: number;
  today: number;
  /** The list starts again from its newest match when this changes. */
  resetKey: string;
}

const INITIAL_LIMIT = 100;

const formatTimeOfDay = (match: Match) =>
  match.playedOn !== null ? "" : formatDate(match.playedAt, "time");

/** Lists the newest matches first, and doubles their number whenever the end comes near. */
export const MatchList = ({
  catalogue,
  selection,
  matchCount,
  today,
  resetKey,
}: MatchListProps) => {
  const [extension, setExtension] = useState({ resetKey, limit: INITIAL_LIMIT });
  const [matchToDelete, setMatchToDelete] = useState<Match>();
  const limit = extension.resetKey === resetKey ? extension.limit : INITIAL_LIMIT;

  const rows = useMemo(
    () =>
      listMatchDays(selection, limit).flatMap((day): ListRow[] => [
        {
          key: `day:${day.dayStart}`,
          type: "day",
          render: () => <DayHeading day={day} today={today} />,
        },
        ...createCardRows(
          "match",
          day.matches,
          (match) => match.id,
          (match) => (
            <MatchRow
              catalogue={catalogue}
              match={match}
              formatTime={formatTimeOfDay}
              onDelete={setMatchToDelete}
            />
          ),
        ),
      ]),
    [catalogue, selection, limit, today],
  );

  return (
    <>
      <RowList
        rows={rows}
        scrollResetKey={resetKey}
        onEndReached={() => limit < matchCount && setExtension({ resetKey, limit: 2 * limit })}
      />
      {matchToDelete && (
        <DeleteMatchSheet match={matchToDelete} onClose={() => setMatchToDelete(undefined)} />
      )}
    </>
  );
};
