import type * as v from "@badrap/valita";
import { useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Button,
  EmptyState,
  ListIcon,
  RADIUS,
  ScrollBody,
  Segments,
  ShareIcon,
  layout,
} from "../../components";
import { formatDate, joinDetails, translate } from "../../i18n";
import { ExpectedError, callDevice } from "../../models/errors";
import { getRecap } from "../../stats/recap";
import { listSessionRanges } from "../../stats/sessions";
import { type TimeRange, formatIsoDate, getCalendarRange } from "../../utils/calendar";
import { NotFoundScreen } from "../common/NotFoundScreen";
import { Screen } from "../common/Screen";
import { useClockSettings } from "../common/clock";
import { useServices } from "../common/services";
import { useActivePlayer } from "../common/storeHooks";
import { useJsonParameter } from "../common/useJsonParameter";
import { useFileExport } from "../transfer/useFileExport";
import { RecapPoster } from "./RecapPoster";
import { recapLinkSchema } from "./recapLink";

const formatTimeRange = ({ start, end }: TimeRange) =>
  Array.from(new Set([start, end - 1].map((time) => formatDate(time, "time")))).join("–");

export const RecapScreen = () => {
  const link = useJsonParameter(recapLinkSchema);
  return link ? <RecapContent key={link.time} {...link} /> : <NotFoundScreen />;
};

const RecapContent = ({ time, showsSession }: v.Infer<typeof recapLinkSchema>) => {
  // The formatted times depend on the clock's settings, which the compiler cannot see.
  "use no memo";
  useClockSettings();
  const { captureImage } = useServices();
  const { database, player, history } = useActivePlayer();
  const { exportFile, exportSheet } = useFileExport();
  const posterRef = useRef<View>(null);
  const day = useMemo(() => getCalendarRange(time, "day"), [time]);
  const sessions = useMemo(() => listSessionRanges(history, day), [history, day]);
  // -1 stands for the whole day.
  const [sessionIndex, setSessionIndex] = useState(
    showsSession ? sessions.findIndex(({ end }) => time < end) : -1,
  );
  const range = sessions[sessionIndex] ?? day;
  const recap = useMemo(
    () => getRecap(database, history, range, range === day ? "day" : "session"),
    [database, history, range, day],
  );
  const hasMatches = recap.record.matchCount > 0;
  const hasDistinctSessions =
    sessions.length > 1 || sessions.some(({ start, end }) => start < day.start || end > day.end);

  const shareImage = () =>
    exportFile(async () => {
      const poster = posterRef.current;
      if (!poster) throw new ExpectedError("Recap poster was unmounted before its capture");
      const text = await callDevice("Capturing the recap", () => captureImage(poster));
      return {
        name: `blotbook-${formatIsoDate(range.start)}.png`,
        mimeType: "image/png",
        text,
        encoding: "base64",
      };
    });

  return (
    <Screen
      kind="pushed"
      title={translate("recap.title")}
      footer={
        hasMatches && (
          <Button
            variant="primary"
            icon={ShareIcon}
            label={translate("recap.share")}
            onPress={shareImage}
          />
        )
      }
    >
      <ScrollBody focusable contentContainerStyle={layout.stack}>
        {hasDistinctSessions && (
          <Segments
            values={[-1, ...sessions.keys()]}
            selectedValue={sessionIndex}
            getLabel={(index) =>
              index < 0 ? translate("recap.wholeDay") : formatTimeRange(sessions[index])
            }
            onSelect={setSessionIndex}
          />
        )}
        {hasMatches ? (
          <View style={styles.frame}>
            <RecapPoster
              ref={posterRef}
              catalogue={database}
              player={player}
              period={joinDetails([
                formatDate(range.start, "dateAndWeekday"),
                range !== day && formatTimeRange(range),
              ])}
              recap={recap}
            />
          </View>
        ) : (
          <EmptyState icon={ListIcon} message={translate("recap.empty")} />
        )}
      </ScrollBody>
      {exportSheet}
    </Screen>
  );
};

const styles = StyleSheet.create({ frame: { borderRadius: 2 * RADIUS, overflow: "hidden" } });
