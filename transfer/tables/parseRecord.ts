import { type Outcome, PLAYER_SLOTS } from "../../models/entities/entities";
import { FIELD_SPECS } from "../../models/entities/matchFields";
import { memoizeByValue } from "../../utils/memoize";
import { createExcerpt, normalizeName } from "../../utils/text";
import { createRowFingerprinter } from "../import/fingerprint";
import { type RowProblem, type SourceRow, isOutcome } from "../import/sourceRow";
import { parseNumberCell, parseOutcomeCell, unescapeTextCell } from "./cells";
import { createFieldsParser } from "./parseFields";
import type { ParsedTime } from "./parseTimes";
import type { TableRecord } from "./readRecords";
import { type TableSheet, getSheetTitle } from "./table";

/** What the user says that unknown result words mean, by `normalizeName`. Null leaves their rows out. */
export type OutcomeWords = ReadonlyMap<string, Outcome | null>;

// As on the game's scoreboard, "9<3>" is nine with the three assists included.
const SCOREBOARD_PATTERN = /^x?(\d+) ?[<(〈](\d+)[>)〉]$/;

/** Separates splats and assists where a cell holds their sum. */
const separateAssists = (cells: TableRecord["cells"]): TableRecord["cells"] => {
  const scoreboard =
    cells.splats.length > 2 && SCOREBOARD_PATTERN.exec(normalizeName(cells.splats));
  if (scoreboard)
    return {
      ...cells,
      splats: String(Number(scoreboard[1]) - Number(scoreboard[2])),
      assists: scoreboard[2],
    };
  if (cells.splatsWithAssists === "") return cells;

  const [total, splats, assists] = [cells.splatsWithAssists, cells.splats, cells.assists].map(
    (text) => parseNumberCell(text, FIELD_SPECS.splats),
  );
  if (typeof total !== "number") return cells;
  if (typeof splats === "number" && assists === null)
    return { ...cells, assists: String(total - splats) };
  if (typeof assists === "number" && splats === null)
    return { ...cells, splats: String(total - assists) };
  return cells;
};

/** Returns a parser for the records of one sheet. */
export const createRecordParser = (sheet: TableSheet, outcomeWords: OutcomeWords | undefined) => {
  const name = getSheetTitle(sheet);
  const parseFields = createFieldsParser();
  const createFingerprint = createRowFingerprinter(`${sheet.fileName}/${sheet.sheetName ?? ""}`);
  const parseOutcome = memoizeByValue(
    (text: string) =>
      parseOutcomeCell(text) ?? outcomeWords?.get(normalizeName(text)) ?? "unknownOutcome",
  );
  const parseSlot = memoizeByValue(
    (text: string) =>
      parseNumberCell(text, { min: 1, max: PLAYER_SLOTS.length, decimalPlaces: 0 }) ?? null,
  );
  const rowKeys = new Set<string>();

  return (
    { cells, line, defect, rowHash }: TableRecord,
    { time, problem: timeProblem }: ParsedTime,
  ): SourceRow => {
    const outcome = parseOutcome(cells.outcome);
    const { fields, warnings, rejection: stageProblem } = parseFields(separateAssists(cells));
    const outcomeProblem: RowProblem | undefined = isOutcome(outcome)
      ? undefined
      : { reason: outcome, cell: { field: "outcome", value: createExcerpt(cells.outcome) } };
    const fingerprint = createFingerprint(`${cells.playedAt} ${cells.timeOfDay}`, cells);
    const playerSlot = parseSlot(cells.playerSlot || cells.player);

    // Identical rows without a time of day can be separate matches.
    const rowKey = fingerprint + rowHash;
    const isDuplicate = time?.playedOn === null && rowKeys.has(rowKey);
    rowKeys.add(rowKey);

    return {
      origin: { name, line },
      fingerprint,
      player: unescapeTextCell(cells.player) || String(playerSlot ?? cells.playerSlot),
      playerSlot,
      time,
      durationMs: null,
      outcome: isOutcome(outcome) ? outcome : null,
      fields,
      rejection:
        (defect && { reason: defect }) ??
        outcomeProblem ??
        stageProblem ??
        (time ? undefined : timeProblem),
      warnings: time && timeProblem ? [timeProblem, ...warnings] : warnings,
      isDuplicate,
    };
  };
};
