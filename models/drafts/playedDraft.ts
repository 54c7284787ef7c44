import {
  type DayNumber,
  getDayNumber,
  getDayNumberStart,
  setTimeOfDay,
} from "../../utils/calendar";
import { type Result, createFailure, createSuccess } from "../../utils/result";
import type { PlayedTime } from "../entities/entities";
import { type InputError, parseOptionalNumber } from "../rules/validation";

export const MERIDIEMS = ["am", "pm"] as const;

/** The "Played" field of the match form. Blank `hour` and `minute` mean a date-only match. */
export interface PlayedDraft {
  /** Null means the moment of saving. `hour` and `minute` are then kept, but unused. */
  day: DayNumber | null;
  hour: string;
  minute: string;
  /** On a 12-hour clock, the half of the day, or null until it is chosen. Absent on a 24-hour clock. */
  meridiem?: (typeof MERIDIEMS)[number] | null;
  /** The stored time of an edited match. It is kept exactly unless the fields above differ. */
  original?: PlayedTime;
}

export interface PlayedError {
  part: "hour" | "minute" | "whole";
  error: InputError;
}

const HOUR_SPEC = { min: 0, max: 23, decimalPlaces: 0 };
const MINUTE_SPEC = { ...HOUR_SPEC, max: 59 };

export const createBlankPlayedDraft = (
  day: DayNumber | null,
  is24HourClock: boolean,
): PlayedDraft => ({ day, hour: "", minute: "", meridiem: is24HourClock ? undefined : null });

export const createPlayedDraft = (
  { playedAt, playedOn }: PlayedTime,
  is24HourClock: boolean,
): PlayedDraft => {
  const draft = {
    ...createBlankPlayedDraft(getDayNumber(playedAt), is24HourClock),
    original: { playedAt, playedOn },
  };
  if (playedOn !== null) return draft;
  const date = new Date(playedAt);
  const hour = date.getHours();
  const minute = String(date.getMinutes()).padStart(2, "0");
  if (is24HourClock) return { ...draft, hour: String(hour), minute };
  return { ...draft, hour: String(hour % 12 || 12), minute, meridiem: hour < 12 ? "am" : "pm" };
};

const getMinuteOfDay = ({ playedAt, playedOn }: PlayedTime): number | null => {
  const date = new Date(playedAt);
  return playedOn !== null ? null : date.getHours() * 60 + date.getMinutes();
};

const parseMinuteOfDay = (draft: PlayedDraft): Result<number | null, PlayedError> => {
  const hour = parseOptionalNumber(draft.hour, HOUR_SPEC);
  if (!hour.ok) return createFailure({ part: "hour", error: hour.error });
  const minute = parseOptionalNumber(draft.minute, MINUTE_SPEC);
  if (!minute.ok) return createFailure({ part: "minute", error: minute.error });
  if (hour.value === null && minute.value === null) return createSuccess(null);
  if (hour.value === null || minute.value === null) {
    return createFailure({
      part: hour.value === null ? "hour" : "minute",
      error: { code: "required" },
    });
  }
  // On a 12-hour clock too, 0 and 13 to 23 can mean only one thing.
  const isFullHour = draft.meridiem === undefined || hour.value === 0 || hour.value > 12;
  if (isFullHour) return createSuccess(hour.value * 60 + minute.value);
  if (!draft.meridiem) return createFailure({ part: "whole", error: { code: "missingMeridiem" } });
  return createSuccess(
    ((hour.value % 12) + (draft.meridiem === "pm" ? 12 : 0)) * 60 + minute.value,
  );
};

export const parsePlayedDraft = (
  draft: PlayedDraft,
  now = Date.now(),
): Result<PlayedTime, PlayedError> => {
  const { day, original } = draft;
  if (day === null) return createSuccess({ playedAt: now, playedOn: null });
  const minuteOfDay = parseMinuteOfDay(draft);
  if (!minuteOfDay.ok) return minuteOfDay;
  if (
    original &&
    getDayNumber(original.playedAt) === day &&
    getMinuteOfDay(original) === minuteOfDay.value
  ) {
    return createSuccess(original);
  }
  const playedAt = setTimeOfDay(getDayNumberStart(day), 0, minuteOfDay.value ?? 0);
  if (playedAt > now) return createFailure({ part: "whole", error: { code: "futureTime" } });
  return createSuccess({ playedAt, playedOn: minuteOfDay.value === null ? day : null });
};
