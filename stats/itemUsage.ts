import { type Database, getAllPages, getRotation } from "../models/database";
import { type CatalogueList, listFieldsOfList } from "../models/entities/matchFields";
import { refersToItem } from "../models/entities/references";
import { getRowSequence } from "../models/history/matchPage";
import { isItemsColumn } from "../models/history/pageColumns";
import { memoizeByValue } from "../utils/memoize";

/** Returns a lookup of how many matches, of any player, use an item of `list` in any field. */
export const createUsageCounter = (database: Database, list: CatalogueList) => {
  const usageById = new Map<string | null, { matchCount: number; lastMatchIndex: number }>();
  const getUsage = memoizeByValue(
    (_id: string | null) => ({ matchCount: 0, lastMatchIndex: -1 }),
    usageById,
  );
  let matchIndex = 0;
  for (const page of getAllPages(database)) {
    const { rowCount } = page.header;
    const columns = listFieldsOfList(list).map((field) => {
      const column = page.getColumn(field);
      return {
        usages: column.ids.map(getUsage),
        indexes: column.indexes,
        starts: isItemsColumn(column) ? column.starts : getRowSequence(rowCount + 1),
      };
    });
    for (let row = 0; row < rowCount; row++, matchIndex++) {
      for (const { usages, indexes, starts } of columns) {
        for (let position = starts[row]; position < starts[row + 1]; position++) {
          const usage = usages[indexes[position]];
          if (usage.lastMatchIndex !== matchIndex) usage.matchCount++;
          usage.lastMatchIndex = matchIndex;
        }
      }
    }
  }
  return (itemId: string): number => usageById.get(itemId)?.matchCount ?? 0;
};

/** The presets that hold `itemId`, and the players whose rotation holds it. */
export const findItemDefaults = (database: Database, itemId: string) => ({
  presets: database.presets.filter((preset) => refersToItem(preset, itemId)),
  rotationPlayers: database.players.filter((player) =>
    refersToItem(getRotation(database, player.id), itemId),
  ),
});
