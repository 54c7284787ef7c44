import { parseItemName } from "../../models/entities/catalogue";
import {
  METRICS,
  type Metrics,
  type Outcome,
  PLAYER_SLOTS,
  REFERENCE_FIELDS,
  type ReferenceField,
} from "../../models/entities/entities";
import { getDateOnlyTimestamp } from "../../models/history/playedTime";
import { MAX_METRIC_VALUES } from "../../models/rules/limits";
import { isValidTimestamp, parseNote } from "../../models/rules/validation";
import { createRecord } from "../../utils/collections";
import { memoizeByValue } from "../../utils/memoize";
import { type Result, createFailure, createSuccess } from "../../utils/result";
import { createExcerpt } from "../../utils/text";
import { createTimestamp } from "../../utils/timestamp";
import { parseNumberCell, parseOutcomeCell, unescapeTextCell } from "./cells";
import { type DateCell, type DateOrder, parseClockCell } from "./dateCells";
import type { CsvField } from "./headings";

/** The cells of one row that feed a field. A field without a column has an empty cell. */
export interface CsvRecord {
  line: number;
  cells: Record<CsvField, string>;
  dateCell: DateCell | undefined;
  hasExtraCells: boolean;
  equalsEarlierRow: boolean;
}

/** A match with names in place of ids. */
export interface CsvMatch {
  /** A slot number or a name. Empty if the file does not say whose match it is. */
  player: string;
  playedAt: number;
  dateOnly: boolean;
  outcome: Outcome;
  names: Record<ReferenceField, string | null>;
  metrics: Metrics;
  note: string | null;
  /** True if the row has a time of day and equals an earlier row in every cell. */
  isRepeat: boolean;
}

export type RejectionReason =
  | "draw"
  | "exemptedLoss"
  | "unknownOutcome"
  | "missingStage"
  | "invalidDate"
  | "serialDate"
  | "invalidNumber"
  | "textTooLong"
  | "extraCells";

export interface RejectedRow {
  line: number;
  reason: RejectionReason;
  /** The offending cell, if one cell is the cause. */
  cell?: { field: CsvField; value: string };
}

/** What holds for the whole date column. */
interface DateFormat {
  order: DateOrder;
  ignoresClocks: boolean;
}

const rejectCell = (record: CsvRecord, field: CsvField, reason: RejectionReason) =>
  createFailure<RejectedRow>({
    line: record.line,
    reason,
    cell: { field, value: createExcerpt(record.cells[field]) },
  });

const parsePlayedTime = (record: CsvRecord, dateFormat: DateFormat, now: number) => {
  const { dateCell, cells } = record;
  if (dateCell && "timestamp" in dateCell) {
    return createSuccess({ playedAt: dateCell.timestamp, dateOnly: false });
  }
  // Spreadsheets count days from either 1900 or 1904, and the file does not say which.
  if (/^\d{5}([.,]\d+)?$/.test(cells.playedAt)) {
    return rejectCell(record, "playedAt", "serialDate");
  }
  const date = dateCell?.readings[dateFormat.order];
  if (!dateCell || !date) return rejectCell(record, "playedAt", "invalidDate");
  const ownClock = dateFormat.ignoresClocks ? null : dateCell.clock;
  const clock = ownClock ?? (cells.timeOfDay === "" ? null : parseClockCell(cells.timeOfDay));
  if (clock === undefined) return rejectCell(record, "timeOfDay", "invalidDate");
  const playedAt = clock
    ? createTimestamp(date, clock)
    : getDateOnlyTimestamp(new Date(date.year, date.month - 1, date.day).getTime(), now);
  if (!isValidTimestamp(playedAt)) return rejectCell(record, "playedAt", "invalidDate");
  return createSuccess({ playedAt, dateOnly: clock === null });
};

/** Returns a parser for the records of one file. It parses each distinct cell value only once. */
export const createRecordParser = (dateFormat: DateFormat, now: number) => {
  const parseOutcome = memoizeByValue(parseOutcomeCell);
  const parsePlayer = memoizeByValue((text: string) =>
    String(parseNumberCell(text, PLAYER_SLOTS.length) ?? unescapeTextCell(text)),
  );
  const metricParsers = createRecord(METRICS, (metric) =>
    memoizeByValue((text: string) => parseNumberCell(text, MAX_METRIC_VALUES[metric])),
  );
  const nameParsers = createRecord(REFERENCE_FIELDS, (field) =>
    memoizeByValue((text: string) =>
      text === "" ? createSuccess(null) : parseItemName(field, unescapeTextCell(text)),
    ),
  );

  return (record: CsvRecord): Result<CsvMatch, RejectedRow> => {
    const { cells, line } = record;
    if (record.hasExtraCells) return createFailure({ line, reason: "extraCells" });

    const outcome = parseOutcome(cells.outcome);
    if (outcome !== "win" && outcome !== "lose") {
      return rejectCell(record, "outcome", outcome ?? "unknownOutcome");
    }
    if (cells.stageId === "") return rejectCell(record, "stageId", "missingStage");

    const playedTime = parsePlayedTime(record, dateFormat, now);
    if (!playedTime.ok) return playedTime;

    const names = {} as CsvMatch["names"];
    for (const field of REFERENCE_FIELDS) {
      const name = nameParsers[field](cells[field]);
      if (!name.ok) return rejectCell(record, field, "textTooLong");
      names[field] = name.value;
    }

    const metrics = {} as Metrics;
    for (const metric of METRICS) {
      const value = metricParsers[metric](cells[metric]);
      if (value === undefined) return rejectCell(record, metric, "invalidNumber");
      metrics[metric] = value;
    }

    const note = parseNote(unescapeTextCell(cells.note));
    if (!note.ok) return rejectCell(record, "note", "textTooLong");

    const { playedAt, dateOnly } = playedTime.value;
    const isRepeat = record.equalsEarlierRow && !dateOnly;
    return createSuccess({
      player: parsePlayer(cells.player),
      playedAt,
      dateOnly,
      outcome,
      names,
      metrics,
      note: note.value,
      isRepeat,
    });
  };
};
