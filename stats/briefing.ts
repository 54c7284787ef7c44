import type { Catalogue } from "../models/entities/catalogue";
import type { MatchHistory } from "../models/history/matchHistory";
import { filterByItems } from "./filter";
import { type ItemTotals, rankItems, sortBestFirst } from "./ranking";
import { type MatchSelection, selectAllMatches } from "./selection";
import { type WinRecord, getWinRecord, hasEnoughMatches } from "./winRecord";

export type BriefingScope = "ruleAndStage" | "stage" | "rule" | "all";

export interface StageBriefing {
  record: WinRecord;
  /** The matches that `weapons` are ranked by. */
  scope: BriefingScope;
  /** From best to worst. */
  weapons: ItemTotals[];
}

export const getStageBriefing = (
  catalogue: Catalogue,
  history: MatchHistory,
  ruleId: string | null,
  stageId: string,
): StageBriefing => {
  const allMatches = selectAllMatches(history);
  const inRule = filterByItems(allMatches, "rules", ruleId === null ? [] : [ruleId]);
  const onStage = filterByItems(inRule, "stages", [stageId]);
  const record = getWinRecord(onStage);
  const rankWeapons = (selection: MatchSelection) =>
    sortBestFirst(
      rankItems(selection, catalogue, "weapons").items.filter(({ item }) => !item.archived),
    );

  const narrowScopes: [BriefingScope, MatchSelection][] =
    ruleId === null
      ? [["stage", onStage]]
      : [
          ["ruleAndStage", onStage],
          ["rule", inRule],
        ];
  for (const [scope, selection] of narrowScopes) {
    const weapons = rankWeapons(selection);
    if (weapons.filter(({ totals }) => hasEnoughMatches(totals)).length >= 2)
      return { record, scope, weapons };
  }
  return { record, scope: "all", weapons: rankWeapons(allMatches) };
};
