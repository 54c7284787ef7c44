import { ErrorMessage } from "../../components";
import { formatLabelled, translate } from "../../i18n";
import { OUTCOMES } from "../../models/entities/entities";
import type { OpenedFiles } from "../../transfer/import/openFiles";
import type { SheetReading } from "../../transfer/tables/readSheet";
import { getSheetTitle } from "../../transfer/tables/table";
import { dropDuplicates } from "../../utils/collections";
import { createExcerpt, normalizeName } from "../../utils/text";
import { ChipGroup } from "../common/forms/ChipGroup";
import { describeMissingColumn, describeTimeQuestion } from "../transfer/fileMessages";
import { SheetsField } from "./SheetsField";
import { TimeQuestionField } from "./TimeQuestionField";
import { type SheetReadings, getLayoutKey } from "./useSheetReadings";

// Any others can be answered row by row, among the rows that are left out.
const MAX_WORD_QUESTIONS = 8;

/** What the user must say for the sheets to be read without guessing. */
export const SheetQuestions = ({
  opened,
  sheets,
}: {
  opened: OpenedFiles;
  sheets: SheetReadings;
}) => {
  const { readings } = sheets;
  const addSheetTitle = ({ sheet }: SheetReading, text: string) =>
    readings.length > 1 ? formatLabelled(createExcerpt(getSheetTitle(sheet)), text) : text;

  const timeQuestions = readings.flatMap((reading, index) =>
    reading.questions.map((question) => ({
      reading,
      question,
      key: `${question.code}:${question.code === "day" || question.code === "year" ? index : getLayoutKey(reading.table)}`,
    })),
  );
  const words = dropDuplicates(
    readings.flatMap((reading) => reading.unknownWords.slice(0, MAX_WORD_QUESTIONS)),
    normalizeName,
  );
  const wordOptions = [
    ...OUTCOMES.map((outcome) => ({ value: outcome, label: translate(`outcome.${outcome}`) })),
    { value: null, label: translate("import.leaveOut") },
  ];

  return (
    <>
      {opened.sheets.length > 1 && (
        <SheetsField
          sheets={opened.sheets}
          chosenSheets={sheets.chosenSheets}
          onChange={sheets.setChosenSheets}
        />
      )}
      {readings.map(
        (reading, index) =>
          reading.missingField && (
            <ErrorMessage
              key={index}
              message={addSheetTitle(reading, describeMissingColumn(reading.missingField))}
            />
          ),
      )}
      {dropDuplicates(timeQuestions, ({ key }) => key).map(({ key, reading, question }) => (
        <TimeQuestionField
          key={key}
          label={addSheetTitle(reading, describeTimeQuestion(question))}
          question={question}
          answers={reading.answers}
          onAnswer={(answer) => sheets.answerQuestion(reading, answer)}
        />
      ))}
      {words.map((word) => (
        <ChipGroup
          key={word}
          label={translate("question.word", { word: createExcerpt(word) })}
          options={wordOptions}
          selectedValue={sheets.outcomeWords.get(normalizeName(word))}
          onSelect={(outcome) => sheets.setOutcomeWord(normalizeName(word), outcome)}
        />
      ))}
    </>
  );
};
