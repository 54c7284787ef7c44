import { getPeriodRange, getRecentSeasons } from "../../stats/period";
import { HOUR_MS, formatDayNumber, getCalendarRange } from "../../utils/calendar";
import { getDayNumber } from "../support/statsCases";

test.each([
  [
    "just before midnight",
    "Asia/Tokyo",
    "today",
    "2026-06-10T23:59:59.999+09:00",
    "2026-06-10T00:00+09:00",
    24,
  ],
  ["at midnight", "Asia/Tokyo", "today", "2026-06-11T00:00+09:00", "2026-06-11T00:00+09:00", 24],
  [
    "far east of UTC",
    "Pacific/Kiritimati",
    "last7Days",
    "2026-06-10T01:00+14:00",
    "2026-06-04T00:00+14:00",
    168,
  ],
  [
    "far west of UTC",
    "Pacific/Honolulu",
    "last30Days",
    "2026-06-30T23:00-10:00",
    "2026-06-01T00:00-10:00",
    720,
  ],
  [
    "on the day clocks go forward",
    "America/New_York",
    "today",
    "2026-03-08T12:00-04:00",
    "2026-03-08T00:00-05:00",
    23,
  ],
  [
    "on the day clocks go back",
    "America/New_York",
    "today",
    "2026-11-01T12:00-05:00",
    "2026-11-01T00:00-04:00",
    25,
  ],
  [
    "across a change forward",
    "Europe/Berlin",
    "last7Days",
    "2026-03-31T00:30+02:00",
    "2026-03-25T00:00+01:00",
    167,
  ],
  [
    "across a change back",
    "Europe/Berlin",
    "last7Days",
    "2026-10-27T23:30+01:00",
    "2026-10-21T00:00+02:00",
    169,
  ],
  [
    "on a day without midnight",
    "America/Santiago",
    "today",
    "2026-09-06T12:00-03:00",
    "2026-09-06T01:00-03:00",
    23,
  ],
])("%s (%s), %s has the right bounds", (_name, zone, period, now, expectedStart, expectedHours) => {
  globalThis.setTimeZone(zone);
  const start = Date.parse(expectedStart);
  expect(getPeriodRange(period, Date.parse(now))).toEqual({
    start,
    end: start + expectedHours * HOUR_MS,
  });
});

test.each([
  ["America/New_York", "-04:00"],
  ["Asia/Tokyo", "+09:00"],
])("a custom range covers the same dates in %s", (zone, offset) => {
  const day = getDayNumber(new Date(2026, 5, 10).getTime());
  globalThis.setTimeZone(zone);
  expect(getPeriodRange({ firstDay: day, lastDay: day }, 0)).toEqual({
    start: Date.parse(`2026-06-10T00:00${offset}`),
    end: Date.parse(`2026-06-11T00:00${offset}`),
  });
});

test("a week runs from Monday to Sunday", () => {
  const sunday = new Date(2027, 0, 3, 23).getTime();
  expect(getCalendarRange(sunday, "week")).toEqual({
    start: new Date(2026, 11, 28).getTime(),
    end: new Date(2027, 0, 4).getTime(),
  });
});

test("in January, this season began in December and the last one in September", () => {
  const seasons = Object.values(getRecentSeasons(new Date(2027, 0, 9).getTime()));
  expect(seasons.map((season) => Object.values(season).map(formatDayNumber))).toEqual([
    ["2026-12-01", "2027-02-28"],
    ["2026-09-01", "2026-11-30"],
  ]);
});
