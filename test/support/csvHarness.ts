import { applyImportPlan, planImport } from "../../transfer/csv/importPlan";
import { openCsv } from "../../transfer/csv/openCsv";
import { readCsv } from "../../transfer/csv/readCsv";
import { createTestId } from "./backupBuilder";
import { unwrapResult } from "./databases";

/** Resolves to a `Result`. */
export const tryReadCsvText = async (text, options = {}) => {
  const source = openCsv(text);
  return source.ok
    ? readCsv(source.value, { columns: source.value.detectedColumns, ...options }, Date.now())
    : source;
};

export const readCsvText = async (text, options = {}) =>
  unwrapResult(await tryReadCsvText(text, options));

/** Resolves to a `Result`. Rows go to the player in their slot, or to the first player. */
export const planCsvText = async (database, text, keepsRepeats = false) => {
  const playerIds = new Map(database.players.map((player) => [String(player.slot), player.id]));
  playerIds.set("", database.players[0].id);
  const { matches } = await readCsvText(text);
  return planImport(database, matches, { playerIds, keepsRepeats }, createTestId);
};

export const importCsvText = async (database, text, keepsRepeats = false) =>
  applyImportPlan(
    database,
    unwrapResult(await planCsvText(database, text, keepsRepeats)),
    createTestId,
    Date.now(),
  );
