// Runs the app's own readers on a CSV file or a backup, and prints one JSON line per match.
import { openAsBlob } from "node:fs";
import { parseArgs } from "node:util";
import { createBlobFile } from "../dev/blobFile";
import { getAllPages } from "../models/database";
import { findFieldItem } from "../models/entities/catalogue";
import { FIELD_SPECS, MATCH_FIELDS } from "../models/entities/matchFields";
import { mapReferences } from "../models/entities/references";
import { readMatches } from "../models/history/matchPage";
import type { FileError } from "../models/services/fileErrors";
import { readBackup } from "../transfer/backup/readBackup";
import { DATE_ORDERS } from "../transfer/csv/dateCells";
import { openCsv } from "../transfer/csv/openCsv";
import type { CsvMatch } from "../transfer/csv/parseRecord";
import { readCsv } from "../transfer/csv/readCsv";
import { readFileText } from "../transfer/fileText";
import { formatDayNumber } from "../utils/calendar";
import type { Result } from "../utils/result";
import {
  describeCsvQuestion,
  describeFileError,
  describeRejectedRow,
} from "../views/transfer/fileMessages";
import { unwrapResult } from "./unwrapResult";

type PrintedMatch = Omit<CsvMatch, "player" | "isRepeat">;

const USAGE = `Usage: npm run -s read-file -- FILE [--date-order ${DATE_ORDERS.join("|")}]`;

const unwrapFileResult = <Value>(result: Result<Value, FileError>): Value =>
  unwrapResult(result, describeFileError);

const readBackupMatches = async (text: string): Promise<PrintedMatch[]> => {
  const database = unwrapFileResult(await readBackup(text));
  return getAllPages(database)
    .flatMap((page) => readMatches(page))
    .map((match) => ({
      ...match,
      fields: mapReferences(match, (id, field) => findFieldItem(database, field, id)?.name ?? null),
    }));
};

const readCsvMatches = async (text: string, dateOrderName?: string): Promise<PrintedMatch[]> => {
  const source = unwrapFileResult(openCsv(text));
  const dateOrder = DATE_ORDERS.find((order) => order === dateOrderName);
  const options = { columns: source.detectedColumns, dateOrder };
  const { question, matches, rejectedRows } = unwrapFileResult(
    await readCsv(source, options, Date.now()),
  );
  if (question?.code === "ambiguousDates")
    throw new Error(`${describeCsvQuestion(question)}\n${USAGE}`);
  if (question) throw new Error(describeCsvQuestion(question));
  for (const row of rejectedRows) console.error(describeRejectedRow(row));
  if (matches.length === 0) throw new Error("Every row was left out.");
  return matches;
};

const serializeMatch = ({ playedAt, playedOn, outcome, fields }: PrintedMatch) =>
  JSON.stringify({
    playedAt: playedOn === null ? new Date(playedAt).toISOString() : formatDayNumber(playedOn),
    outcome,
    ...Object.fromEntries(
      MATCH_FIELDS.map((field) => [FIELD_SPECS[field].csvHeading.toLowerCase(), fields[field]]),
    ),
  });

const printFile = async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { "date-order": { type: "string" } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const [path] = positionals;
  const text = unwrapFileResult(await readFileText(createBlobFile(path, await openAsBlob(path))));
  const isBackup = /\.json$/i.test(path) || /^\s*\{/.test(text);
  const matches = await (isBackup
    ? readBackupMatches(text)
    : readCsvMatches(text, values["date-order"]));
  for (const match of matches) console.log(serializeMatch(match));
};

// A reader such as `head` may close the pipe early.
process.stdout.on("error", () => process.exit());

printFile().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
