import { type PayloadAction, original } from "@reduxjs/toolkit";
import { type Database, findPlayer, mapOwnedLists, sortPlayers } from "../../models/database";
import type { CurrentSetup, Player, StageNote } from "../../models/entities/entities";
import type { OptInField } from "../../models/entities/matchFields";
import { hasStageNoteKey } from "../../models/entities/stageNotes";
import { dropDuplicateEntries } from "../../models/rules/integrity";
import { toggleItem } from "../../utils/collections";

export const requirePlayer = (draft: Database, playerId: string): Player => {
  const player = findPlayer(draft, playerId);
  if (!player) throw new Error(`No player has playerId ${playerId}`);
  return player;
};

const setFormExpanded = (draft: Database, playerId: string, isExpanded: boolean) => {
  const otherIds = draft.preferences.expandedFormPlayerIds.filter((id) => id !== playerId);
  draft.preferences.expandedFormPlayerIds = isExpanded ? [...otherIds, playerId] : otherIds;
};

export const saveSetup = (draft: Database, setup: CurrentSetup) => {
  const { currentSetups, lobbySetups } = original(draft);
  const isOwn = (other: CurrentSetup) => other.playerId === setup.playerId;
  draft.currentSetups = [...currentSetups.filter((other) => !isOwn(other)), setup];
  // The setup that is left is remembered too, because a backup need not list it under its lobby.
  const newestSetups = [setup, ...currentSetups.filter(isOwn)].filter(
    ({ lobbyId }) => lobbyId !== null,
  );
  draft.lobbySetups = dropDuplicateEntries("lobbySetups", [...newestSetups, ...lobbySetups]);
};

export const playerReducers = {
  playersAdded(draft: Database, { payload: players }: PayloadAction<Player[]>) {
    draft.players = sortPlayers([...draft.players, ...players]);
    draft.appState.activePlayerId ??= draft.players[0].id;
  },

  playerRenamed(draft: Database, { payload }: PayloadAction<Pick<Player, "id" | "name">>) {
    requirePlayer(draft, payload.id).name = payload.name;
  },

  playerActivated(draft: Database, { payload: playerId }: PayloadAction<string>) {
    draft.appState.activePlayerId = requirePlayer(draft, playerId).id;
  },

  playerRemoved(draft: Database, { payload: playerId }: PayloadAction<string>) {
    if (requirePlayer(draft, playerId).slot === 1) {
      throw new Error(`Player ${playerId} is in slot 1, which cannot be removed`);
    }
    draft.players = draft.players.filter((player) => player.id !== playerId);
    Object.assign(
      draft,
      mapOwnedLists(original(draft), (entities) =>
        entities.filter((entity) => entity.playerId !== playerId),
      ),
    );
    delete draft.histories[playerId];
    setFormExpanded(draft, playerId, false);
    if (draft.appState.activePlayerId === playerId) {
      draft.appState.activePlayerId = draft.players[0].id;
    }
  },

  setupSaved(draft: Database, { payload: setup }: PayloadAction<CurrentSetup>) {
    saveSetup(draft, setup);
  },

  /** An empty `text` removes the note. */
  stageNoteSaved(draft: Database, { payload: note }: PayloadAction<StageNote>) {
    const otherNotes = original(draft).stageNotes.filter((other) => !hasStageNoteKey(other, note));
    draft.stageNotes = note.text === "" ? otherNotes : [...otherNotes, note];
  },

  trackingToggled(
    draft: Database,
    { payload }: PayloadAction<{ playerId: string; field: OptInField }>,
  ) {
    const player = requirePlayer(draft, payload.playerId);
    player.trackedFields = toggleItem(player.trackedFields, payload.field);
  },

  formExpansionChanged(
    draft: Database,
    { payload }: PayloadAction<{ playerId: string; isExpanded: boolean }>,
  ) {
    setFormExpanded(draft, payload.playerId, payload.isExpanded);
  },
};
