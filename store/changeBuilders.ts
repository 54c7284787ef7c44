// Changes that may touch every page, and so must let the screen update while they are worked out.
import { alignDatabase, mapHistories } from "../models/database";
import { FIELD_SPECS } from "../models/entities/matchFields";
import { replaceReference } from "../models/entities/references";
import { type MatchHistory, isItemInPage, rewritePages } from "../models/history/matchHistory";
import type { ProgressListener } from "../utils/progress";
import { changes } from "./changes";
import type { ItemKey } from "./changes/catalogue";
import type { ChangeBuilder } from "./commitChange";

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
