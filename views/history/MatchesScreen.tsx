import { useMemo } from "react";
import { EmptyState, SearchIcon } from "../../components";
import { translate } from "../../i18n";
import { EMPTY_FILTER } from "../../stats/filter";
import { getPattern } from "../../stats/patterns/patterns";
import { getWinRecord } from "../../stats/winRecord";
import { NotFoundScreen } from "../common/NotFoundScreen";
import { Screen } from "../common/Screen";
import { formatFullRecord } from "../common/figures";
import { useJsonParameter } from "../common/useJsonParameter";
import { useFilteredMatches } from "../filters/useFilteredMatches";
import { MatchList } from "./MatchList";
import { matchesLinkSchema } from "./matchesLink";

/** The matches behind one figure. Unlike History, it leaves no filter behind. */
export const MatchesScreen = () => {
  const link = useJsonParameter(matchesLinkSchema);
  const {
    database,
    history,
    selection: filtered,
    today,
  } = useFilteredMatches(link?.filter ?? EMPTY_FILTER);
  const group = link?.group;
  const selection = useMemo(() => {
    if (!group) return filtered;
    const { records, selectGroup } = getPattern(group.pattern, history, filtered);
    return group.index in records ? selectGroup(group.index) : [];
  }, [group, history, filtered]);
  const record = useMemo(() => getWinRecord(selection), [selection]);
  if (!link) return <NotFoundScreen />;
  return (
    <Screen kind="pushed" title={link.title} subtitle={formatFullRecord(record)}>
      {record.matchCount > 0 ? (
        <MatchList
          catalogue={database}
          selection={selection}

          today={today}
        />
      ) : (
        <EmptyState icon={SearchIcon} message={translate("filter.noResults")} />
      )}
    </Screen>
  );
};
