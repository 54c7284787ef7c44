import { joinDetails } from "../../i18n";
import { useFocusedSelector } from "../common/storeHooks";
import { listFilterValues } from "../filters/filterLabels";
import { useFilteredMatches } from "../filters/useFilteredMatches";

/** The matches that Stats shows, for a screen that it leads to, with a subtitle that names them. */
export const useStatsMatches = () => {
  const matches = useFilteredMatches(useFocusedSelector((state) => state.browsing.statsFilter));
  return {
    matches,
    subtitle: joinDetails([
      matches.player.name,
      ...listFilterValues(matches.database, matches.filter),
    ]),
  };
};
