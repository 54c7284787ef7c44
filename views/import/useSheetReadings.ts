import { useCallback, useState } from "react";
import type { Outcome } from "../../models/entities/entities";
import type { OpenedFiles } from "../../transfer/import/openFiles";
import { type SheetAnswers, type SheetReading, readSheet } from "../../transfer/tables/readSheet";
import type { TableLayout, TableSheet } from "../../transfer/tables/table";
import { type ProgressListener, processInSequence, scaleProgress } from "../../utils/progress";
import { useMapState } from "./useMapState";
import { useTaskResult } from "./useTaskResult";

const NO_READINGS: SheetReading[] = [];

/** Sheets with the same headings share their columns and most answers. */
export const getLayoutKey = (table: TableLayout): string => table.headings.join("\0");

/** The chosen sheets, as read with the user's answers. */
export const useSheetReadings = (opened: OpenedFiles) => {
  const [chosenSheets, setChosenSheets] = useState(opened.defaultSheets);
  const [answers, setAnswers] = useMapState<string | TableSheet, SheetAnswers>();
  const [outcomeWords, setOutcomeWord] = useMapState<string, Outcome | null>();

  const task = useTaskResult(
    useCallback(
      (onProgress: ProgressListener) => {
        const readWithAnswers = async (sheet: TableSheet, onSheetProgress?: ProgressListener) => {
          const table = await sheet.loadTable(scaleProgress(onSheetProgress, 0, 0.2));
          const sheetAnswers = {
            ...answers.get(getLayoutKey(table)),
            ...answers.get(sheet),
            outcomeWords,
          };
          return readSheet(sheet, sheetAnswers, Date.now(), scaleProgress(onSheetProgress, 0.2, 1));
        };
        return processInSequence(
          opened.sheets.filter((sheet) => chosenSheets.includes(sheet)),
          readWithAnswers,
          onProgress,
        );
      },
      [opened, chosenSheets, answers, outcomeWords],
    ),
  );

  const answerQuestion = ({ sheet, table }: SheetReading, answer: SheetAnswers) => {
    const scope = "day" in answer || "year" in answer ? sheet : getLayoutKey(table);
    setAnswers(scope, { ...answers.get(scope), ...answer });
  };
  return {
    task,
    readings: task.value ?? NO_READINGS,
    chosenSheets,
    setChosenSheets,
    outcomeWords,
    setOutcomeWord,
    answerQuestion,
  };
};

export type SheetReadings = ReturnType<typeof useSheetReadings>;
