import { type Database, getAllPages } from "../models/database";
import type { Match } from "../models/entities/entities";
import { readMatches } from "../models/history/matchPage";
import { sumValues } from "../utils/collections";
import { type ProgressListener, processInBatches, scaleProgress } from "../utils/progress";

/** What replacing one database by another does to the first one's matches. */
export interface MatchDifference {
  removedLoggedCount: number;
  removedImportedCount: number;
  changedCount: number;
  addedCount: number;
}

export const compareDatabases = async (
  current: Database,
  replacement: Database,
  onProgress?: ProgressListener,
): Promise<MatchDifference> => {
  const processPages = (database: Database, processMatch: (match: Match) => void, start: number) =>
    processInBatches(
      getAllPages(database),
      (page) => readMatches(page).forEach(processMatch),
      scaleProgress(onProgress, start, start + 0.5),
      1,
    );

  const updateTimes = new Map<string, number>();
  await processPages(replacement, (match) => updateTimes.set(match.id, match.updatedAt), 0);
  const counts = { removedLoggedCount: 0, removedImportedCount: 0, changedCount: 0 };
  const countMatch = ({ id, updatedAt, fingerprints }: Match) => {
    if (!updateTimes.has(id))
      counts[fingerprints === null ? "removedLoggedCount" : "removedImportedCount"]++;
    else if (updateTimes.get(id) !== updatedAt) counts.changedCount++;
    updateTimes.delete(id);
  };
  await processPages(current, countMatch, 0.5);
  return { ...counts, addedCount: updateTimes.size };
};

export const countMatchesCreatedSince = (database: Database, time: number): number =>
  sumValues(
    getAllPages(database).map((page) => {
      const createdOffsets = page.getColumn("createdOffsets");
      return page
        .getColumn("playedAt")
        .filter((playedAt, row) => playedAt + createdOffsets[row] > time).length;
    }),
  );
