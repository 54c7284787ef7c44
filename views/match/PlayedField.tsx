import { useState } from "react";
import { View } from "react-native";
import {
  AppText,
  ErrorMessage,
  RowGroup,
  Segments,
  SelectRow,
  TextField,
  layout,
} from "../../components";
import { formatDate, formatLabelled, translate } from "../../i18n";
import { MERIDIEMS, type PlayedError, parsePlayedDraft } from "../../models/drafts/playedDraft";
import { type DayNumber, getDayNumber, getDayNumberStart } from "../../utils/calendar";
import { useCurrentMinute, useToday } from "../common/clock";
import { DateSegments } from "../common/forms/DateSegments";
import { describeInputError, formatPlayedTime } from "../common/labels";
import { DaySheet } from "../common/sheets/DaySheet";
import { type DraftStore, useDraftField } from "./draftStore";

interface PlayedFieldProps {
  matchDraft: DraftStore;
  isInitiallyOpen: boolean;
}

const TIME_PARTS = ["hour", "minute"] as const;

const describePlayedError = ({ part, error }: PlayedError) =>
  part === "whole"
    ? describeInputError(error)
    : formatLabelled(translate(`match.${part}`), describeInputError(error));

export const PlayedField = ({ matchDraft, isInitiallyOpen }: PlayedFieldProps) => {
  const [draft, setDraft] = useDraftField(matchDraft, "played");
  const minute = useCurrentMinute();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const today = getDayNumber(useToday());
  const dayLabels = new Map([
    [null, translate("match.now")],
    [today, translate("common.today")],
    [today - 1, translate("common.yesterday")],
  ]);
  const { day, meridiem } = draft;
  const hourLabelKey = meridiem === undefined ? "match.hourOf24" : "match.hourOf12";
  const played = parsePlayedDraft(draft, minute);
  const selectDay = (selectedDay: DayNumber | null) => setDraft({ ...draft, day: selectedDay });

  const formatValue = () => {
    if (day === null) return translate("match.now");
    return played.ok ? formatPlayedTime(played.value) : formatDate(getDayNumberStart(day), "date");
  };

  return (
    <View style={layout.stack}>
      <RowGroup>
        <SelectRow
          role="button"
          label={translate("match.played")}
          value={formatValue()}
          isOpen={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
      </RowGroup>
      {isOpen && (
        <DateSegments
          values={Array.from(dayLabels.keys())}
          selectedValue={day}
          getLabel={(option) => dayLabels.get(option) ?? ""}
          onSelect={selectDay}
          calendarLabel={translate("match.otherDay")}
          onOpenCalendar={() => setIsCalendarOpen(true)}
        />
      )}
      {isOpen && day !== null && (
        <>
          <View style={layout.fieldRow}>
            {TIME_PARTS.map((part) => (
              <TextField
                key={part}
                label={translate(part === "hour" ? hourLabelKey : "match.minute")}
                inputMode="numeric"
                value={draft[part]}
                isInvalid={
                  !played.ok && (played.error.part === part || played.error.part === "whole")
                }
                onChangeText={(text) => setDraft({ ...draft, [part]: text })}
                style={layout.fill}
              />
            ))}
            {meridiem !== undefined && (
              <View style={layout.fill}>
                <Segments
                  values={MERIDIEMS}
                  selectedValue={meridiem}
                  getLabel={(option) => translate(`match.${option}`)}
                  onSelect={(option) => setDraft({ ...draft, meridiem: option })}
                />
              </View>
            )}
          </View>
          <AppText variant="caption" tone="secondary">
            {translate("match.timeHint")}
          </AppText>
        </>
      )}
      {!played.ok && <ErrorMessage message={describePlayedError(played.error)} />}
      {isCalendarOpen && (
        <DaySheet
          day={day ?? undefined}
          onSelect={selectDay}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
};
