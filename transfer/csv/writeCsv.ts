import Papa from "papaparse";
import { type Database, findPlayer } from "../../models/database";
import { findFieldItem } from "../../models/entities/catalogue";
import type { Match, ReferenceField } from "../../models/entities/entities";
import { type MatchPage, readMatch } from "../../models/history/MatchPage";
import type { ExportFile } from "../../models/services/services";
import { formatIsoDate, formatLocalIsoTime } from "../../utils/calendar";
import { memoizeByValue } from "../../utils/memoize";
import { type ProgressListener, processInBatches } from "../../utils/progress";
import { escapeTextCell } from "./cells";

type CellFormatter = (match: Match) => string | number | null | undefined;

// Without it, Excel reads the file in the system's legacy encoding and garbles Japanese.
const BYTE_ORDER_MARK = "\uFEFF";
const LINE_END = "\r\n";

const formatTextCell = (text: string | null | undefined) =>
  text ? Papa.unparse([[escapeTextCell(text)]]) : "";

/** Formatters by heading. Only players' text needs quoting, and each name is quoted only once. */
const createColumns = (database: Database): Record<string, CellFormatter> => {
  const formatPlayer = memoizeByValue((id: string) =>
    formatTextCell(findPlayer(database, id)?.name),
  );
  const createNameColumn = (field: ReferenceField): CellFormatter => {
    const formatItem = memoizeByValue((id: string | null) =>
      formatTextCell(findFieldItem(database, field, id)?.name),
    );
    return (match) => formatItem(match[field]);
  };
  return {
    "Player slot": (match) => findPlayer(database, match.playerId)?.slot,
    Player: (match) => formatPlayer(match.playerId),
    "Played at": (match) => (match.dateOnly ? formatIsoDate : formatLocalIsoTime)(match.playedAt),
    Outcome: (match) => match.outcome,
    Stage: createNameColumn("stageId"),
    Rule: createNameColumn("ruleId"),
    Weapon: createNameColumn("weaponId"),
    Head: createNameColumn("headId"),
    Clothing: createNameColumn("clothingId"),
    Shoes: createNameColumn("shoesId"),
    Splats: (match) => match.splats,
    Assists: (match) => match.assists,
    Deaths: (match) => match.deaths,
    Specials: (match) => match.specials,
    Points: (match) => match.points,
    Note: (match) => formatTextCell(match.note),
  };
};

export const writeCsv = async (
  database: Database,
  slices: readonly { page: MatchPage; rows: readonly number[] }[],
  now: number,
  onProgress?: ProgressListener,
): Promise<ExportFile> => {
  const columns = createColumns(database);
  const formatters = Object.values(columns);
  const formatLine = (match: Match) =>
    formatters.map((formatCell) => formatCell(match)).join(",") + LINE_END;
  const blocks = [BYTE_ORDER_MARK, Object.keys(columns).join(","), LINE_END];
  await processInBatches(
    slices,
    ({ page, rows }) => blocks.push(rows.map((row) => formatLine(readMatch(page, row))).join("")),
    onProgress,
    1,
  );
  return {
    name: `blotbook-${formatIsoDate(now)}.csv`,
    mimeType: "text/csv",
    text: blocks.join(""),
  };
};
