import type { Database } from "../models/database";
import type { PickedFile } from "../models/services/services";
import { suggestPlayers } from "../transfer/import/assignPlayers";
import { openFiles } from "../transfer/import/openFiles";
import { type ImportPlan, type PlanChoices, planImport } from "../transfer/import/planImport";
import type { SourceRow } from "../transfer/import/sourceRow";
import { type SheetAnswers, readSheet } from "../transfer/tables/readSheet";
import { processInSequence } from "../utils/progress";
import { unwrapResult } from "./unwrapResult";

/** Reads `files` as the preview does, with the same `answers` for every sheet. */
export const readSources = async (
  files: PickedFile[],
  answers: SheetAnswers = {},
): Promise<SourceRow[][]> => {
  const { battleSources, defaultSheets } = unwrapResult(await openFiles(files));
  const readings = await processInSequence(defaultSheets, (sheet) =>
    readSheet(sheet, answers, Date.now()),
  );
  return battleSources.concat(
    readings.map(({ rows, missingField, questions }) => {
      if (!rows)
        throw new Error(`Sheet needs an answer: ${missingField ?? JSON.stringify(questions)}`);
      return rows;
    }),
  );
};

export const planFiles = async (
  database: Database,
  files: PickedFile[],
  createId: () => string,
  choices: SheetAnswers & Partial<PlanChoices> = {},
): Promise<ImportPlan> => {
  const sources = await readSources(files, choices);
  return planImport(
    database,
    sources,
    { playerIds: suggestPlayers(database, sources), ...choices },
    createId,
  );
};
