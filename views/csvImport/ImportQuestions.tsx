import { useMemo, useState } from "react";
import { ErrorMessage, RowGroup, SelectRow } from "../../components";
import { formatDate, translate } from "../../i18n";
import { getDayNumberStart } from "../../utils/calendar";
import { createExcerpt } from "../../utils/text";
import { ChipGroup } from "../common/forms/ChipGroup";
import { DaySheet } from "../common/sheets/DaySheet";
import { describeCsvQuestion, describeFileError } from "../transfer/fileMessages";
import type { CsvPreview } from "./useCsvPreview";

/** What the user must or may decide about the file, apart from its columns. */
export const ImportQuestions = ({ preview }: { preview: CsvPreview }) => {
  const { database, options, reading, assignments, error, updateOptions } = preview;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const repeatCount = useMemo(
    () => reading.matches.filter((match) => match.isRepeat).length,
    [reading],
  );

  const playerOptions = [
    ...database.players.map((player) => ({ value: player.id, label: player.name })),
    ...(assignments.length > 1 ? [{ value: null, label: translate("csv.leaveOut") }] : []),
  ];
  const getRowsLabel = (filePlayer: string) => {
    if (filePlayer !== "")
      return translate("csv.playerRows", { player: createExcerpt(filePlayer) });
    return translate(assignments.length > 1 ? "csv.otherRows" : "field.player");
  };

  return (
    <>
      {error && <ErrorMessage message={describeFileError(error)} />}
      {reading.question && <ErrorMessage message={describeCsvQuestion(reading.question)} />}
      {preview.hasTooManyPlayers && <ErrorMessage message={translate("csv.tooManyPlayers")} />}
      {preview.hasUnassignedPlayer && <ErrorMessage message={translate("csv.choosePlayers")} />}
      {options.columns.playedAt === undefined && (
        <RowGroup>
          <SelectRow
            role="button"
            label={translate("match.played")}
            value={
              options.fallbackDay === undefined
                ? undefined
                : formatDate(getDayNumberStart(options.fallbackDay), "date")
            }
            placeholder={translate("picker.choose")}
            isRequired
            isOpen={isCalendarOpen}
            onPress={() => setIsCalendarOpen(true)}
          />
        </RowGroup>
      )}
      {reading.possibleDateOrders.length > 1 && (
        <ChipGroup
          label={translate("csv.dateOrder")}
          options={reading.possibleDateOrders.map((order) => ({
            value: order,
            label: translate(`csv.${order}`),
          }))}
          selectedValue={options.dateOrder}
          onSelect={(dateOrder) => updateOptions({ dateOrder })}
        />
      )}
      {assignments.map(({ filePlayer, playerId }) => (
        <ChipGroup<string | null>
          key={filePlayer}
          label={getRowsLabel(filePlayer)}
          options={playerOptions}
          selectedValue={playerId}
          onSelect={(id) => preview.assignPlayer(filePlayer, id)}
        />
      ))}
      {repeatCount > 0 && (
        <ChipGroup
          label={translate("csv.repeats", { count: repeatCount })}
          options={[
            { value: false, label: translate("csv.skipRepeats") },
            { value: true, label: translate("csv.keepRepeats") },
          ]}
          selectedValue={preview.keepsRepeats}
          onSelect={preview.setKeepsRepeats}
        />
      )}
      {isCalendarOpen && (
        <DaySheet
          day={options.fallbackDay}
          onSelect={(fallbackDay) => updateOptions({ fallbackDay })}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
};
