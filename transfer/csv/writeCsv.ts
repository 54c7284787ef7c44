import Papa from "papaparse";
import { findFieldItem } from "../../models/catalogue";
import { type Database, findPlayer } from "../../models/database";
import type { Match, ReferenceField } from "../../models/entities";
import { type MatchPage, readMatch } from "../../models/matchPage";
import type { ExportFile } from "../../models/services";
import { formatIsoDate, formatLocalIsoTime } from "../../utils/calendar";
import { type ProgressListener, processInBatches } from "../../utils/progress";
import { escapeTextCell } from "./cells";

type CellReader = (match: Match, database: Database) => string | number | null | undefined;

const createNameReader =
  (field: ReferenceField): CellReader =>
  (match, database) =>
    escapeTextCell(findFieldItem(database, field, match[field])?.name ?? "");

const COLUMNS: Record<string, CellReader> = {
  "Player slot": (match, database) => findPlayer(database, match.playerId)?.slot,
  Player: (match, database) => escapeTextCell(findPlayer(database, match.playerId)?.name ?? ""),
  "Played at": (match) => (match.dateOnly ? formatIsoDate : formatLocalIsoTime)(match.playedAt),
  Outcome: (match) => match.outcome,
  Stage: createNameReader("stageId"),
  Rule: createNameReader("ruleId"),
  Weapon: createNameReader("weaponId"),
  Head: createNameReader("headId"),
  Clothing: createNameReader("clothingId"),
  Shoes: createNameReader("shoesId"),
  Splats: (match) => match.splats,
  Assists: (match) => match.assists,
  Deaths: (match) => match.deaths,
  Specials: (match) => match.specials,
  Points: (match) => match.points,
  Note: (match) => escapeTextCell(match.note ?? ""),
};

// Without it, Excel reads the file in the system's legacy encoding and garbles Japanese.
const BYTE_ORDER_MARK = "\uFEFF";

export const writeCsv = async (
  database: Database,
  slices: readonly { page: MatchPage; rows: readonly number[] }[],
  now: number,
  onProgress?: ProgressListener,
): Promise<ExportFile> => {
  const cellReaders = Object.values(COLUMNS);
  const readCells = (match: Match) => cellReaders.map((readCell) => readCell(match, database));
  const blocks = [BYTE_ORDER_MARK + Papa.unparse([Object.keys(COLUMNS)])];
  await processInBatches(
    slices,
    ({ page, rows }) =>
      blocks.push(Papa.unparse(rows.map((row) => readCells(readMatch(page, row))))),
    onProgress,
    1,
  );
  return {
    name: `blotbook-${formatIsoDate(now)}.csv`,
    mimeType: "text/csv",
    text: `${blocks.join("\r\n")}\r\n`,
  };
};
