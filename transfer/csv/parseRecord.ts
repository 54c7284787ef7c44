import { parseItemName } from "../../models/entities/catalogue";
import { type Outcome, PLAYER_SLOTS } from "../../models/entities/entities";
import {
  FIELD_SPECS,
  type FieldValues,
  MATCH_FIELDS,
  type ReferenceField,
  createFieldRecord,
} from "../../models/entities/matchFields";
import { createDateOnlyTime } from "../../models/history/playedTime";
import { isValidTimestamp, parseOptionalText } from "../../models/rules/validation";
import { DAY_MS, type DayNumber } from "../../utils/calendar";
import { createRecord } from "../../utils/collections";
import { memoizeByValue } from "../../utils/memoize";
import { type Result, createFailure, createSuccess } from "../../utils/result";
import { createExcerpt } from "../../utils/text";
import { createTimestamp } from "../../utils/timestamp";
import { parseListCell, parseNumberCell, parseOutcomeCell, unescapeTextCell } from "./cells";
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
  playedOn: DayNumber | null;
  outcome: Outcome;
  fields: FieldValues;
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
    return createSuccess({ playedAt: dateCell.timestamp, playedOn: null });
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
  const time = clock
    ? { playedAt: createTimestamp(date, clock), playedOn: null }
    : createDateOnlyTime(Date.UTC(date.year, date.month - 1, date.day) / DAY_MS, now);
  return isValidTimestamp(time.playedAt)
    ? createSuccess(time)
    : rejectCell(record, "playedAt", "invalidDate");
};

/** Returns a parser for the records of one file. It parses each distinct cell value only once. */
export const createRecordParser = (dateFormat: DateFormat, now: number) => {
  const parseOutcome = memoizeByValue(parseOutcomeCell);
  const parsePlayer = memoizeByValue((text: string) =>
    String(
      parseNumberCell(text, { min: 1, max: PLAYER_SLOTS.length, decimalPlaces: 0 }) ??
        unescapeTextCell(text),
    ),
  );
  const parseNameCell = (field: ReferenceField, text: string) => {
    const name = parseItemName(field, text);
    return name.ok ? name.value : undefined;
  };
  const parsers = createFieldRecord({
    item: (field) =>
      memoizeByValue((text: string) =>
        text === "" ? null : parseNameCell(field, unescapeTextCell(text)),
      ),
    items: (field) => (text: string) => {
      const names = parseListCell(unescapeTextCell(text));
      return names.length <= FIELD_SPECS[field].maxCount &&
        names.every((name) => parseNameCell(field, name))
        ? names
        : undefined;
    },
    number: (field) => memoizeByValue((text: string) => parseNumberCell(text, FIELD_SPECS[field])),
    text: (field) => (text: string) => {
      const value = parseOptionalText(unescapeTextCell(text), FIELD_SPECS[field].maxLength);
      return value.ok ? value.value : undefined;
    },
  });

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

    const fields = createRecord(MATCH_FIELDS, (field) => parsers[field](cells[field]));
    const invalidField = MATCH_FIELDS.find((field) => fields[field] === undefined);
    if (invalidField)
      return rejectCell(
        record,
        invalidField,
        FIELD_SPECS[invalidField].kind === "number" ? "invalidNumber" : "textTooLong",
      );

    const { playedAt, playedOn } = playedTime.value;
    const isRepeat = record.equalsEarlierRow && playedOn === null;
    return createSuccess({
      player: parsePlayer(cells.player),
      playedAt,
      playedOn,
      outcome,
      fields: fields as FieldValues,
      isRepeat,
    });
  };
};
