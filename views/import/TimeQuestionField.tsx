import { View } from "react-native";
import { AppText, RowGroup, layout } from "../../components";
import { translate } from "../../i18n";
import type { DateOrder } from "../../transfer/tables/dateCells";
import {
  TIME_MEANINGS,
  type TimeAnswers,
  type TimeQuestion,
} from "../../transfer/tables/parseTimes";
import { useToday } from "../common/clock";
import { ChipGroup } from "../common/forms/ChipGroup";
import { DayField } from "../common/forms/DayField";

interface TimeQuestionFieldProps {
  label: string;
  question: TimeQuestion;
  answers: TimeAnswers;
  onAnswer: (answer: TimeAnswers) => void;
}

const FIRST_GAME_YEAR = 2015;

export const TimeQuestionField = ({
  label,
  question,
  answers,
  onAnswer,
}: TimeQuestionFieldProps) => {
  const thisYear = new Date(useToday()).getFullYear();
  const listOptions = <Value extends DateOrder | (typeof TIME_MEANINGS)[number]>(
    values: readonly Value[],
  ) =>
    values.map((value) => ({
      value,
      label: translate<`answer.${DateOrder | (typeof TIME_MEANINGS)[number]}`>(`answer.${value}`),
    }));

  switch (question.code) {
    case "day":
      return (
        <View style={layout.stack}>
          <AppText variant="detail" tone="secondary">
            {label}
          </AppText>
          <RowGroup>
            <DayField day={answers.day} onSelect={(day) => onAnswer({ day })} />
          </RowGroup>
        </View>
      );
    case "dateOrder":
      return (
        <ChipGroup
          label={label}
          options={listOptions(question.orders)}
          selectedValue={answers.dateOrder}
          onSelect={(dateOrder) => onAnswer({ dateOrder })}
        />
      );
    case "timeMeaning":
      return (
        <ChipGroup
          label={label}
          options={listOptions(TIME_MEANINGS)}
          selectedValue={answers.timeMeaning}
          onSelect={(timeMeaning) => onAnswer({ timeMeaning })}
        />
      );
    case "year": {
      const years = Array.from(
        { length: thisYear - FIRST_GAME_YEAR + 1 },
        (_, age) => thisYear - age,
      );
      return (
        <ChipGroup
          label={label}
          options={years.map((year) => ({ value: year, label: String(year) }))}
          selectedValue={answers.year}
          scrolls
          onSelect={(year) => onAnswer({ year })}
        />
      );
    }
  }
};
