import { alignDatabase, getHistory, mapHistories } from "../models/database";
import type { Match } from "../models/entities/entities";
import { FIELD_SPECS, type FieldValues } from "../models/entities/matchFields";
import { replaceReference } from "../models/entities/references";
import { ExpectedError } from "../models/errors";
import {
  type MatchHistory,
  findMatch,
  isItemInPage,
  rewritePages,
} from "../models/history/matchHistory";
import type { ProgressListener } from "../utils/progress";
import { changes } from "./changes";
import type { ItemKey } from "./changes/catalogue";
import type { MatchKey } from "./changes/matches";
import type { ChangeBuilder } from "./commitChange";

// Changes that are worked out from the database as it is when their turn comes.

export const updateMatchFields =
  (
    { id, playerId }: MatchKey,
    getUpdate: (match: Match) => Partial<Omit<FieldValues, "stageId">>,
  ): ChangeBuilder =>
  async (database) => {
    const match = findMatch(getHistory(database, playerId), id);
    if (!match) throw new ExpectedError(`Match ${id} was deleted before its update`);
    return changes.matchEdited({
      match: { ...match, ...getUpdate(match), updatedAt: Date.now() },
      previousPlayerId: playerId,
    });
  };

export const mergeItem =
  (key: ItemKey, targetId: string): ChangeBuilder =>
  async (database, onProgress) => {
    const mergeInHistory = (history: MatchHistory, onHistoryProgress?: ProgressListener) =>
      rewritePages(
        history,
        (page) => isItemInPage(page, FIELD_SPECS[key.field].list, key.id),
        (matches) => matches.map((match) => replaceReference(match, key.id, targetId)),
        onHistoryProgress,
      );
    const histories = await mapHistories(database.histories, mergeInHistory, onProgress);
    return changes.itemMerged({ ...key, targetId, histories });
  };

export const alignToTimeZone: ChangeBuilder = async (database) =>
  changes.databaseReplaced(await alignDatabase(database));
