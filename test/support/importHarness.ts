import { changes, stagedSlice } from "../../store/changes";
import { planFiles, readSources } from "../../tools/planFiles";
import { applyImportPlan } from "../../transfer/import/applyPlan";
import { DEFAULT_DECISIONS } from "../../transfer/import/decisions";
import { openFiles } from "../../transfer/import/openFiles";
import { readSheet } from "../../transfer/tables/readSheet";
import { createTestFile } from "./TestFiles";
import { createTestId } from "./backupBuilder";
import { unwrapResult } from "./databases";

/** `content` is text, bytes, or an object of those by file name. */
const createFiles = (content) =>
  typeof content === "string" || ArrayBuffer.isView(content)
    ? [createTestFile(content)]
    : Object.entries(content).map(([name, fileContent]) => createTestFile(fileContent, name));

export const openContent = (content, onProgress = undefined) =>
  openFiles(createFiles(content), onProgress);

const splitRows = (rows) => ({
  matches: rows
    .filter((row) => !row.rejection)
    .map(({ time, outcome, fields, warnings, isDuplicate }) => ({
      ...time,
      outcome,
      fields,
      warnings,
      isDuplicate,
    })),
  rejectedRows: rows
    .filter((row) => row.rejection)
    .map((row) => ({ line: row.origin.line, ...row.rejection })),
});

export const readContent = async (content) =>
  splitRows((await readSources(createFiles(content))).flat());

export const readTable = async (content, answers = {}) => {
  const [sheet] = unwrapResult(await openContent(content)).defaultSheets;
  const { rows = [], questions, unknownWords } = await readSheet(sheet, answers, Date.now());
  return { ...splitRows(rows), questions, unknownWords };
};

export const planFile = (database, content, choices = {}) =>
  planFiles(database, createFiles(content), createTestId, choices);

export const listStatuses = async (...parameters) =>
  (await planFile(...parameters)).rows.map((row) => row.status);

/** `decisions` answers the preview's questions, by row status. */
export const importFile = async (database, content, { decisions = {}, ...choices } = {}) =>
  applyImportPlan(
    database,
    await planFile(database, content, choices),
    { ...DEFAULT_DECISIONS, byStatus: { ...DEFAULT_DECISIONS.byStatus, ...decisions } },
    { createId: createTestId, now: Date.now() },
  );

export const applyChange = async (database, source) =>
  stagedSlice.reducer(database, typeof source === "function" ? await source(database) : source);

export const updateStoredMatch = (database, match, update) =>
  applyChange(
    database,
    changes.matchEdited({ match: { ...match, ...update }, previousPlayerId: match.playerId }),
  );
