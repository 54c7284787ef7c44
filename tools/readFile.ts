// Runs the app's own readers on files, and prints one JSON line per match.
import { openAsBlob } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { createBlobFile } from "../dev/blobFile";
import { formatLabelled } from "../i18n";
import { getAllPages } from "../models/database";
import { findFieldItem } from "../models/entities/catalogue";
import type { PlayedTime } from "../models/entities/entities";
import { FIELD_SPECS, MATCH_FIELDS } from "../models/entities/matchFields";
import { mapReferences } from "../models/entities/references";
import { readMatches } from "../models/history/matchPage";
import { catchRefusal } from "../models/services/fileErrors";
import type { PickedFile } from "../models/services/services";
import { readBackupFile } from "../transfer/backup/readBackupFile";
import { openFiles } from "../transfer/import/openFiles";
import type { SourceRow } from "../transfer/import/sourceRow";
import { DATE_ORDERS } from "../transfer/tables/dateCells";
import { TIME_MEANINGS } from "../transfer/tables/parseTimes";
import { type SheetAnswers, readSheet } from "../transfer/tables/readSheet";
import { type TableSheet, getSheetTitle } from "../transfer/tables/table";
import { DAY_MS, formatDayNumber } from "../utils/calendar";
import { processInSequence } from "../utils/progress";
import {
  describeFileError,
  describeMissingColumn,
  describeOrigin,
  describeProblem,
  describeTimeQuestion,
} from "../views/transfer/fileMessages";
import { unwrapResult } from "./unwrapResult";

type PrintedMatch = PlayedTime & Pick<SourceRow, "outcome" | "fields">;

const USAGE = `Usage: npm run -s read-file -- FILE... [--sheet NAME]... [--date YYYY-MM-DD] [--year YYYY]
  [--date-order ${DATE_ORDERS.join("|")}] [--times timeOfDay|duration]`;

const STRING_OPTION = { type: "string" } as const;

const parseOptions = () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      sheet: { ...STRING_OPTION, multiple: true },
      date: STRING_OPTION,
      year: STRING_OPTION,
      "date-order": STRING_OPTION,
      times: STRING_OPTION,
    },
  });
  const answers: SheetAnswers = {
    dateOrder: DATE_ORDERS.find((order) => order === values["date-order"]),
    timeMeaning: TIME_MEANINGS.find((meaning) => meaning === values.times),
    year: Number(values.year) || undefined,
    day: Math.floor(Date.parse(values.date ?? "") / DAY_MS) || undefined,
  };
  if (positionals.length === 0) throw new Error(USAGE);
  return { paths: positionals, sheetNames: values.sheet, answers };
};

const readBackupMatches = async (file: PickedFile): Promise<PrintedMatch[]> => {
  const database = unwrapResult(await readBackupFile(file), describeFileError);
  return getAllPages(database)
    .flatMap((page) => readMatches(page))
    .map((match) => ({
      ...match,
      fields: mapReferences(match, (id, field) => findFieldItem(database, field, id)?.name ?? null),
    }));
};

const readSheetRows = async (sheet: TableSheet, answers: SheetAnswers) => {
  const { rows, missingField, questions } = unwrapResult(
    await catchRefusal(() => readSheet(sheet, answers, Date.now())),
    describeFileError,
  );
  if (missingField) throw new Error(describeMissingColumn(missingField));
  if (!rows) throw new Error([...questions.map(describeTimeQuestion), USAGE].join("\n"));
  if (rows.length === 0) throw new Error(describeFileError({ code: "noRows" }));
  return rows;
};

const readFileMatches = async (): Promise<PrintedMatch[]> => {
  const { paths, sheetNames, answers } = parseOptions();
  const files = await Promise.all(
    paths.map(async (filePath) =>
      createBlobFile(path.basename(filePath), await openAsBlob(filePath)),
    ),
  );
  const result = await openFiles(files);
  if (!result.ok && result.error.code === "isBackup") return readBackupMatches(files[0]);

  const opened = unwrapResult(result, describeFileError);
  for (const { name, error } of opened.refusedFiles)
    console.error(formatLabelled(name, describeFileError(error)));
  const sheets = sheetNames
    ? opened.sheets.filter((sheet) => sheetNames.includes(getSheetTitle(sheet)))
    : opened.defaultSheets;
  const rows = [
    ...opened.battleSources.flat().filter((row) => !row.isDuplicate),
    ...(await processInSequence(sheets, (sheet) => readSheetRows(sheet, answers))).flat(),
  ];
  for (const { origin, rejection, warnings } of rows) {
    const place = describeOrigin(origin, files.length > 1);
    for (const problem of rejection ? [rejection] : warnings)
      console.error(formatLabelled(place, describeProblem(problem)));
  }
  const matches = rows.flatMap((row) =>
    row.time && !row.rejection ? [{ ...row, ...row.time }] : [],
  );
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

// A reader such as `head` may close the pipe early.
process.stdout.on("error", () => process.exit());

readFileMatches().then(
  (matches) => matches.forEach((match) => console.log(serializeMatch(match))),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
