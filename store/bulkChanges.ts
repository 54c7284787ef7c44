import { type Database, addMatches, getHistory, mapHistories } from "../models/database";
import type { Match } from "../models/entities/entities";
import { FIELD_SPECS, type SingleItemField } from "../models/entities/matchFields";
import { LimitError } from "../models/errors";
import { removeMatches } from "../models/history/matchHistory";
import { type MatchPage, listMatchIds, readMatches } from "../models/history/matchPage";
import { type ProgressListener, processInBatches, scaleProgress } from "../utils/progress";
import { changes } from "./changes";
import { assertValidReferences } from "./changes/matches";
import type { ChangeBuilder } from "./commitChange";

/** Some matches of one player. */
export interface MatchSet {
  playerId: string;
  ids: ReadonlySet<string>;
}

export type BulkUpdate = Partial<Pick<Match, SingleItemField | "playerId" | "tagIds">>;

const removeMatchSet = (
  database: Database,
  { playerId, ids }: MatchSet,
  onProgress?: ProgressListener,
) =>
  mapHistories(
    database.histories,
    async (history, onHistoryProgress) =>
      history === getHistory(database, playerId)
        ? removeMatches(history, ids, onHistoryProgress)
        : history,
    onProgress,
  );

export const deleteMatchSet =
  (matchSet: MatchSet): ChangeBuilder =>
  async (database, onProgress) =>
    changes.databaseReplaced({
      ...database,
      histories: await removeMatchSet(database, matchSet, onProgress),
    });

export const updateMatchSet =
  (matchSet: MatchSet, getUpdate: (match: Match) => BulkUpdate): ChangeBuilder =>
  async (database, onProgress) => {
    const updatedAt = Date.now();
    const matches: Match[] = [];
    const updatePage = (page: MatchPage) => {
      const rows = listMatchIds(page).flatMap((id, row) => (matchSet.ids.has(id) ? row : []));
      if (rows.length > 0)
        matches.push(
          ...readMatches(page, rows).map((match) => ({ ...match, ...getUpdate(match), updatedAt })),
        );
    };
    await processInBatches(
      getHistory(database, matchSet.playerId),
      updatePage,
      scaleProgress(onProgress, 0, 0.3),
      1,
    );
    await processInBatches(
      matches,
      (match) => assertValidReferences(database, match),
      scaleProgress(onProgress, 0.3, 0.4),
    );
    const keptHistories = await removeMatchSet(
      database,
      matchSet,
      scaleProgress(onProgress, 0.4, 0.6),
    );
    return changes.databaseReplaced({
      ...database,
      histories: await addMatches(keptHistories, matches, scaleProgress(onProgress, 0.6, 1)),
    });
  };

export const addTag = ({ tagIds }: Match, tagId: string): BulkUpdate => {
  if (tagIds.includes(tagId)) return {};
  if (tagIds.length >= FIELD_SPECS.tagIds.maxCount) throw new LimitError("tooManyTags");
  return { tagIds: [...tagIds, tagId] };
};
