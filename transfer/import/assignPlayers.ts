import { type Database, getActivePlayer } from "../../models/database";
import { normalizeName } from "../../utils/text";
import type { SourceRow } from "./sourceRow";

/** The player that each `SourceRow.player` most likely is, or undefined. Names come before slots. */
export const suggestPlayers = (
  database: Database,
  sources: SourceRow[][],
): Map<string, string | undefined> => {
  const slotsByName = new Map<string, number | null>();
  for (const rows of sources)
    for (const row of rows) if (!row.rejection) slotsByName.set(row.player, row.playerSlot);
  if (slotsByName.size === 0) slotsByName.set("", null);
  const nameKeys = new Set(Array.from(slotsByName.keys(), normalizeName));

  const suggestPlayer = (name: string, slot: number | null) => {
    const player =
      database.players.find((candidate) => candidate.name === name && candidate.slot === slot) ??
      database.players.find((candidate) => normalizeName(candidate.name) === normalizeName(name)) ??
      database.players.find(
        (candidate) => candidate.slot === slot && !nameKeys.has(normalizeName(candidate.name)),
      );
    return player?.id ?? (slotsByName.size === 1 ? getActivePlayer(database).id : undefined);
  };
  return new Map(Array.from(slotsByName, ([name, slot]) => [name, suggestPlayer(name, slot)]));
};
