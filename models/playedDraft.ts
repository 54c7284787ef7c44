import { MINUTE_MS, setTimeOfDay } from "../utils/calendar";
import { type Result, createFailure, createSuccess } from "../utils/result";
import type { Match } from "./entities";
import { getDateOnlyTimestamp } from "./playedTime";
import { type InputError, parseOptionalNumber } from "./validation";

export type PlayedTime = Pick<Match, "playedAt" | "dateOnly">;

/** The "Played" field of the match form. Blank `hour` and `minute` mean a date-only match. */
export interface PlayedDraft {
  /** Gives the date. It is kept exactly, seconds included, unless the text below changes it. */
  base: PlayedTime;
  hour: string;
  minute: string;
}

export interface PlayedError {
  part: "hour" | "minute" | "whole";
  error: InputError;
}

const NEXT_MATCH_OFFSET_MS = 5 * MINUTE_MS;

export const createPlayedDraft = ({ playedAt, dateOnly }: PlayedTime): PlayedDraft => {
  const date = new Date(playedAt);
  return {
    base: { playedAt, dateOnly },
    hour: dateOnly ? "" : String(date.getHours()),
    minute: dateOnly ? "" : String(date.getMinutes()).padStart(2, "0"),
  };
};

/** Moves `draft` to `day` and keeps its time of day. A null `draft` stands for `now`. */
export const changePlayedDay = (
  draft: PlayedDraft | null,
  day: number,
  now = Date.now(),
): PlayedDraft => ({
  ...(draft ?? createPlayedDraft({ playedAt: now, dateOnly: false })),
  base: { playedAt: day, dateOnly: false },
});

const resolveTime = (
  base: PlayedTime,
  hour: number | null,
  minute: number | null,
  now: number,
): PlayedTime => {
  if (hour === null || minute === null) {
    return base.dateOnly
      ? base
      : { playedAt: getDateOnlyTimestamp(base.playedAt, now), dateOnly: true };
  }
  const date = new Date(base.playedAt);
  const isUnchanged = !base.dateOnly && date.getHours() === hour && date.getMinutes() === minute;
  return isUnchanged
    ? base
    : { playedAt: setTimeOfDay(base.playedAt, hour, minute), dateOnly: false };
};

export const parsePlayedDraft = (
  draft: PlayedDraft | null,
  now = Date.now(),
): Result<PlayedTime, PlayedError> => {
  if (draft === null) return createSuccess({ playedAt: now, dateOnly: false });
  const hour = parseOptionalNumber(draft.hour, 23);
  if (!hour.ok) return createFailure({ part: "hour", error: hour.error });
  const minute = parseOptionalNumber(draft.minute, 59);
  if (!minute.ok) return createFailure({ part: "minute", error: minute.error });
  if ((hour.value === null) !== (minute.value === null)) {
    return createFailure({
      part: hour.value === null ? "hour" : "minute",
      error: { code: "required" },
    });
  }
  const time = resolveTime(draft.base, hour.value, minute.value, now);
  if (time.playedAt > now) return createFailure({ part: "whole", error: { code: "futureTime" } });
  return createSuccess(time);
};

/** The draft for the match that follows one played at `previous`. */
export const advancePlayedTime = (previous: PlayedTime, now: number): PlayedDraft =>
  createPlayedDraft(
    previous.dateOnly
      ? previous
      : { playedAt: Math.min(previous.playedAt + NEXT_MATCH_OFFSET_MS, now), dateOnly: false },
  );
