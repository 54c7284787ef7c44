import Papa from "papaparse";
import { type Database, findPlayer } from "../../../models/database";
import { findFieldItem } from "../../../models/entities/catalogue";
import type { Match } from "../../../models/entities/entities";
import {
  FIELD_SPECS,
  MATCH_FIELDS,
  type MatchField,
  type ReferenceField,
  createFieldRecord,
} from "../../../models/entities/matchFields";
import { type MatchPage, readMatches } from "../../../models/history/matchPage";
import type { ExportFile } from "../../../models/services/services";
import { formatDayNumber, formatIsoDate, formatLocalIsoTime } from "../../../utils/calendar";
import { memoizeByValue } from "../../../utils/memoize";
import { type ProgressListener, processInBatches } from "../../../utils/progress";
import { escapeTextCell, formatListCell } from "../../tables/cells";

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
  const getItemName = (field: ReferenceField, id: string | null) =>
    findFieldItem(database, field, id)?.name ?? "";
  const fieldFormatters: Record<MatchField, CellFormatter> = createFieldRecord({
    item: (field) => {
      const formatItem = memoizeByValue((id: string | null) =>
        formatTextCell(getItemName(field, id)),
      );
      return (match: Match) => formatItem(match[field]);
    },
    items: (field) => (match: Match) =>
      formatTextCell(formatListCell(match[field].map((id) => getItemName(field, id)))),
    number: (field) => (match: Match) => match[field],
    text: (field) => (match: Match) => formatTextCell(match[field]),
  });
  return {
    "Player slot": (match) => findPlayer(database, match.playerId)?.slot,
    Player: (match) => formatPlayer(match.playerId),
    "Played at": ({ playedAt, playedOn }) =>
      playedOn === null ? formatLocalIsoTime(playedAt) : formatDayNumber(playedOn),
    Outcome: (match) => match.outcome,
    ...Object.fromEntries(
      MATCH_FIELDS.map((field) => [FIELD_SPECS[field].csvHeading, fieldFormatters[field]]),
    ),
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
    ({ page, rows }) => blocks.push(readMatches(page, rows).map(formatLine).join("")),
    onProgress,
    1,
  );
  return {
    name: `blotbook-${formatIsoDate(now)}.csv`,
    mimeType: "text/csv",
    text: blocks.join(""),
  };
};
