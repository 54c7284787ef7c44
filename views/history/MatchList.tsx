import { type ComponentProps, type ReactElement, memo, useState } from "react";
import { CardSegment, SwipeArea, VirtualList } from "../../components";
import { formatDate } from "../../i18n";
import type { Catalogue } from "../../models/entities/catalogue";
import type { Match } from "../../models/entities/entities";
import { readMatch } from "../../models/history/matchPage";
import { type HistoryEntry, type MatchEntry, getEntryKey } from "../../stats/historyEntries";
import type { MatchSelection } from "../../stats/selection";
import { MatchRow } from "../common/MatchRow";
import { DeleteMatchSheet } from "../match/DeleteMatchSheet";
import { DayHeading } from "./DayHeading";
import { RunHeading } from "./RunHeading";
import type { CheckedMatches } from "./useCheckedMatches";
import { type ListingOptions, useListedEntries } from "./useListedEntries";

interface MatchListProps extends ListingOptions {
  catalogue: Catalogue;
  selection: MatchSelection;
  today: number;

  checked?: CheckedMatches;
  header?: ReactElement;
}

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
  onRestart,
  checked,
  header,
}: MatchListProps) => {
  const { entries, listRef, extendList } = useListedEntries(selection, { resetKey, onRestart });
  const [matchToDelete, setMatchToDelete] = useState<Match>();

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
          ref={listRef}
          data={entries}
          keyExtractor={getEntryKey}
          renderItem={renderEntry}
          ListHeaderComponent={header}
          scrollResetKey={resetKey}
          onEndReached={extendList}
        />
      </SwipeArea>
      {matchToDelete && (
        <DeleteMatchSheet match={matchToDelete} onClose={() => setMatchToDelete(undefined)} />
      )}
    </>
  );
};
