import { useMemo } from "react";
import { type MatchFilter, applyFilter } from "../../stats/filter";
import { useToday } from "../common/clock";
import { useIsPreloaded } from "../common/preloading";
import { useActivePlayer } from "../common/storeHooks";

/** The active player's matches that pass `filter`. A preloaded screen gets none, so preloading costs the same with any history. */
export const useFilteredMatches = (filter: MatchFilter) => {
  const { database, player, history } = useActivePlayer();
  const today = useToday();
  const isPreloaded = useIsPreloaded();
  const selection = useMemo(
    () => (isPreloaded ? [] : applyFilter(history, filter, today)),
    [isPreloaded, history, filter, today],
  );
  return useMemo(
    () => ({ database, player, history, filter, selection, today }),
    [database, player, history, filter, selection, today],
  );
};

export type FilteredMatches = ReturnType<typeof useFilteredMatches>;
