import { useMemo } from "react";
import { type MatchFilter, applyFilter } from "../../stats/filter";
import { useToday } from "../common/clock";
import { useActivePlayer } from "../common/storeHooks";

/** The active player's matches that pass `filter`. */
export const useFilteredMatches = (filter: MatchFilter) => {
  const { database, player, history } = useActivePlayer();
  const today = useToday();
  const selection = useMemo(() => applyFilter(history, filter, today), [history, filter, today]);
  return useMemo(
    () => ({ database, player, history, filter, selection, today }),
    [database, player, history, filter, selection, today],
  );
};

export type FilteredMatches = ReturnType<typeof useFilteredMatches>;
