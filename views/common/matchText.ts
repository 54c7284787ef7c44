import type { MatchSummaryProps } from "../../components";
import { formatLabelled, joinDetails, joinList, translate } from "../../i18n";
import { type Catalogue, findFieldItem, findItem } from "../../models/entities/catalogue";
import type { MatchValues } from "../../models/entities/entities";
import { NUMBER_FIELDS, type SingleItemField } from "../../models/entities/matchFields";
import type { PowerSeriesKey } from "../../stats/power";
import { NO_VALUE } from "./figures";
import { formatPlayedTime, getRuleInk } from "./labels";

export const getReferenceName = (
  catalogue: Catalogue,
  match: MatchValues,
  field: SingleItemField,
) => findFieldItem(catalogue, field, match[field])?.name ?? "";

const listCounts = ({ splats, assists, deaths, specials }: MatchValues) => {
  const counts: MatchSummaryProps["counts"] = [];
  if (assists !== null)
    counts.push({ metric: "splats", text: `${splats ?? NO_VALUE} (${assists})` });
  else if (splats !== null) counts.push({ metric: "splats", text: String(splats) });
  if (deaths !== null) counts.push({ metric: "deaths", text: String(deaths) });
  if (specials !== null) counts.push({ metric: "specials", text: String(specials) });
  return counts;
};

export const getMatchSummary = (
  catalogue: Catalogue,
  match: MatchValues,
): Omit<MatchSummaryProps, "time"> => ({
  isWin: match.outcome === "win",
  stage: getReferenceName(catalogue, match, "stageId"),
  rule: getReferenceName(catalogue, match, "ruleId"),
  ruleInk: getRuleInk(catalogue, match.ruleId),
  weapon: getReferenceName(catalogue, match, "weaponId"),
  counts: listCounts(match),
});

/** The match as one sentence, for a screen reader. */
export const describeMatch = (catalogue: Catalogue, match: MatchValues): string =>
  formatLabelled(
    translate(`outcome.${match.outcome}`),
    joinList([
      getReferenceName(catalogue, match, "stageId"),
      getReferenceName(catalogue, match, "ruleId"),
      getReferenceName(catalogue, match, "weaponId"),
      formatPlayedTime(match),
      ...NUMBER_FIELDS.map(
        (field) => match[field] !== null && `${translate(`field.${field}`)} ${match[field]}`,
      ),
    ]),
  );

export const formatPowerSeries = (
  catalogue: Catalogue,
  { lobbyId, ruleId }: PowerSeriesKey,
): string =>
  joinDetails([
    findItem(catalogue.lobbies, lobbyId)?.name,
    findItem(catalogue.rules, ruleId)?.name ?? translate("home.noRule"),
  ]);
