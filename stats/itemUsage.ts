import { type Database, getAllPages, getRotation } from "../models/database";
import type { CatalogueList } from "../models/entities/catalogue";
import { LOADOUT_FIELDS } from "../models/entities/entities";
import { selectAllMatches } from "./selection";
import { getTotalsByItem } from "./totals";

/** Returns a lookup of how many matches, of any player, use an item of `list`. */
export const createUsageCounter = (database: Database, list: CatalogueList) => {
  const totalsById = getTotalsByItem(selectAllMatches(getAllPages(database)), list);
  return (itemId: string): number => totalsById.get(itemId)?.matchCount ?? 0;
};

/** The presets that hold `itemId`, and the players whose rotation holds it. */
export const findItemDefaults = (database: Database, itemId: string) => ({
  presets: database.presets.filter((preset) =>
    LOADOUT_FIELDS.some((field) => preset[field] === itemId),
  ),
  rotationPlayers: database.players.filter((player) => {
    const { ruleId, stageId, secondStageId } = getRotation(database, player.id);
    return [ruleId, stageId, secondStageId].includes(itemId);
  }),
});
