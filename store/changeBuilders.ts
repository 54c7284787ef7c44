import { alignDatabase, getHistory, getPlayerPresets, mapHistories } from "../models/database";
import type { Match } from "../models/entities/entities";
import { getLoadout, suggestPresetName } from "../models/entities/loadout";
import { FIELD_SPECS, type FieldValues } from "../models/entities/matchFields";
import { replaceReference } from "../models/entities/references";
import { ExpectedError } from "../models/errors";
import {
  type MatchHistory,
  findMatch,
  isItemInPage,
  rewritePages,
} from "../models/history/matchHistory";
import { filterByItems } from "../stats/filter";
import { listNewestMatches, selectAllMatches } from "../stats/selection";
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

/** Activates the newest preset with the weapon, or makes one with the gear that it was last played with. */
export const activateWeapon =
  (playerId: string, weaponId: string, createId: () => string): ChangeBuilder =>
  async (database) => {
    const presets = getPlayerPresets(database, playerId);
    const [preset] = presets
      .filter((other) => other.weaponId === weaponId)
      .sort((left, right) => right.updatedAt - left.updatedAt);
    if (preset) return changes.presetActivated(preset);

    const [lastMatch] = listNewestMatches(
      filterByItems(selectAllMatches(getHistory(database, playerId)), "weapons", [weaponId]),
      1,
    );
    const loadout = { ...getLoadout(lastMatch), weaponId };
    const name = suggestPresetName(database, loadout, presets);
    if (name === undefined) throw new Error(`No weapon has id ${weaponId}`);
    return changes.activePresetSaved({
      id: createId(),
      playerId,
      name,
      ...loadout,
      updatedAt: Date.now(),
    });
  };
