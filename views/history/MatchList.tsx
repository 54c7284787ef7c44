import { type ComponentProps, type ReactElement, memo, useMemo, useState } from "react";
import { CardSegment, SwipeArea, VirtualList } from "../../components";
import { formatDate } from "../../i18n";
import type { Catalogue } from "../../models/entities/catalogue";
import type { Match } from "../../models/entities/entities";
import { readMatch } from "../../models/history/matchPage";
import {
  type HistoryEntry,
  type MatchEntry,
  getEntryKey,
  listHistoryEntries,
} from "../../stats/historyEntries";
import { type MatchSelection, countSelection } from "../../stats/selection";
import { MatchRow } from "../common/MatchRow";
import { DeleteMatchSheet } from "../match/DeleteMatchSheet";
import { DayHeading } from "./DayHeading";
import { RunHeading } from "./RunHeading";
import type { CheckedMatches } from "./useCheckedMatches";

interface MatchListProps {
  catalogue: Catalogue;
  selection: MatchSelection;
  today: number;
  /** The list starts again from its newest match when this changes. */
  resetKey?: string;
  checked?: CheckedMatches;
  header?: ReactElement;
}

const INITIAL_LIMIT = 30;
const MAX_LIMIT_INCREASE = 20_000;

const formatTimeOfDay = (match: Match) =>
  match.playedOn !== null ? "" : formatDate(match.playedAt, "time");

const EntryMatchRow = memo(function EntryMatchRow({
  page,
  row,
  ...props
}: Omit<MatchEntry, "type"> &
  Pick<ComponentProps<typeof MatchRow>, "catalogue" | "checkbox" | "onDelete">) {
  return (
    <MatchRow match={readMatch(page, row)} formatTime={formatTimeOfDay} omitsRule {...props} />
  );
});

/** Lists the newest matches first, and adds older ones whenever the end comes near. */
export const MatchList = ({
  catalogue,
  selection,
  today,
  resetKey,
  checked,
  header,
}: MatchListProps) => {
  const [extension, setExtension] = useState({ resetKey, limit: INITIAL_LIMIT });
  const [matchToDelete, setMatchToDelete] = useState<Match>();
  const limit = extension.resetKey === resetKey ? extension.limit : INITIAL_LIMIT;
  const entries = useMemo(() => listHistoryEntries(selection, limit), [selection, limit]);

  const renderEntry = ({ item: entry, index }: { item: HistoryEntry; index: number }) => {
    if (entry.type === "day") return <DayHeading day={entry} today={today} checked={checked} />;
    const id = getEntryKey(entry);
    const checkbox = checked && {
      isChecked: checked.hasId(id),
      onToggle: () => checked.toggleIds([id]),
    };
    return (
      <CardSegment
        isFirst={entries[index - 1]?.type === "day"}
        isLast={(entries[index + 1]?.type ?? "day") === "day"}
        hasSeparator={entry.type === entries[index - 1]?.type}
      >
        {entry.type === "run" ? (
          <RunHeading catalogue={catalogue} run={entry} />
        ) : (
          <EntryMatchRow
            catalogue={catalogue}
            page={entry.page}
            row={entry.row}
            checkbox={checkbox}
            onDelete={setMatchToDelete}
          />
        )}
      </CardSegment>
    );
  };

  return (
    <>
      <SwipeArea>
        <VirtualList
          data={entries}
          keyExtractor={getEntryKey}
          renderItem={renderEntry}
          ListHeaderComponent={header}
          scrollResetKey={resetKey}
          onEndReached={() =>
            limit < countSelection(selection) &&
            setExtension({ resetKey, limit: limit + Math.min(limit, MAX_LIMIT_INCREASE) })
          }
        />
      </SwipeArea>
      {matchToDelete && (
        <DeleteMatchSheet match={matchToDelete} onClose={() => setMatchToDelete(undefined)} />
      )}
    </>
  );
};
