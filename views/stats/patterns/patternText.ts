import {
  formatHour,
  formatLabelled,
  formatMatchCount,
  joinList,
  joinSentences,
  listWeekdayNames,
  translate,
} from "../../../i18n";
import type { MetricBand } from "../../../stats/patterns/metricBands";
import { COMPARISON_WINDOW_SIZE, type Pattern } from "../../../stats/patterns/patterns";
import { DAY_PARTS, HOURS_PER_PART } from "../../../stats/patterns/timeGroups";
import { compareWinRates } from "../../../stats/winRecord";

const formatBand = ({ min, max }: MetricBand) => {
  if (max === Infinity) return translate("insights.orMore", { min });
  if (min === max) return String(min);
  return min === 0 ? translate("insights.upTo", { max }) : `${min}–${max}`;
};

export const listGroupLabels = ({ name, bands = [] }: Pattern): string[] => {
  switch (name) {
    case "deaths":
    case "splats":
      return bands.map((band) => formatLabelled(translate(`field.${name}`), formatBand(band)));
    case "improving":
      return (["latest", "previous"] as const).map((window) =>
        translate(`insights.${window}`, { count: COMPARISON_WINDOW_SIZE }),
      );
    case "afterLosses":
      return [translate("insights.afterTwoLosses"), translate("insights.otherMatches")];
    case "timeOfDay":
      return DAY_PARTS.map((part, index) =>
        translate("common.annotated", {
          name: translate(`insights.${part}`),
          annotation: [index, index + 1]
            .map((bound) => formatHour(bound * HOURS_PER_PART))
            .join("–"),
        }),
      );
    case "weekday":
      return listWeekdayNames("weekday");
  }
};

export const hasClearGroup = ({ verdicts }: Pattern): boolean =>
  verdicts.some((verdict) => verdict !== "unclear");

const describeClearGroups = (pattern: Pattern) =>
  joinSentences(
    (["stronger", "weaker"] as const).map((verdict) => {
      const names = joinList(
        listGroupLabels(pattern).filter((_, index) => pattern.verdicts[index] === verdict),
      );
      return names !== "" && translate(`insightAnswer.${verdict}`, { names });
    }),
  );

const describeBands = (pattern: Pattern, metric: "Deaths" | "Splats") => {
  const { verdicts } = pattern;
  const [lowest, highest] = [verdicts[0], verdicts[verdicts.length - 1]];
  const isRising = lowest === "weaker" || highest === "stronger";
  const isFalling = lowest === "stronger" || highest === "weaker";
  return isRising === isFalling
    ? describeClearGroups(pattern)
    : translate(`insightAnswer.${isRising ? "more" : "fewer"}${metric}`);
};

/** Answers the pattern's own question, or says how many matches that takes. */
export const answerPattern = (pattern: Pattern): string => {
  const { name, records, verdicts, missingMatchCount } = pattern;
  if (missingMatchCount > 0)
    return translate(`insightNeed.${name}`, { matches: formatMatchCount(missingMatchCount) });
  if (name === "afterLosses" && compareWinRates(records[0], records[1]) >= 0)
    return translate("insightAnswer.notWorseAfterLosses");
  if (!hasClearGroup(pattern)) return translate("insightAnswer.unclear");
  switch (name) {
    case "deaths":
      return describeBands(pattern, "Deaths");
    case "splats":
      return describeBands(pattern, "Splats");
    case "improving":
      return translate(
        verdicts[0] === "stronger" ? "insightAnswer.improved" : "insightAnswer.declined",
      );
    case "afterLosses":
      return translate("insightAnswer.worseAfterLosses");
    default:
      return joinSentences([translate("insightAnswer.yes"), describeClearGroups(pattern)]);
  }
};
