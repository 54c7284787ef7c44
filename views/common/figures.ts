import { formatMatchCount, joinDetails, joinList, translate } from "../../i18n";
import type { Average } from "../../stats/totals";
import { type WinRecord, getLossCount, getWilsonInterval, getWinRate } from "../../stats/winRecord";

export const NO_VALUE = "—";

export const formatPercentage = (percentage: number | null): string =>
  percentage === null ? NO_VALUE : `${percentage.toFixed(1)}%`;

export const formatWinRate = (record: WinRecord): string => formatPercentage(getWinRate(record));

/** "3W–1L" */
export const formatShortRecord = (record: WinRecord): string =>
  translate("count.record", { wins: record.winCount, losses: getLossCount(record) });

const listOutcomeCounts = (record: WinRecord): string[] => [
  translate("count.wins", { count: record.winCount }),
  translate("count.losses", { count: getLossCount(record) }),
];

/** "3 wins · 1 loss" */
export const formatOutcomeCounts = (record: WinRecord): string =>
  joinDetails(listOutcomeCounts(record));

/** The record as a screen reader should speak it. */
export const describeRecord = (record: WinRecord): string =>
  joinList([
    formatMatchCount(record.matchCount),
    ...listOutcomeCounts(record),
    record.matchCount > 0 && `${translate("stats.winRate")} ${formatWinRate(record)}`,
  ]);

export const formatAverage = ({ value, sampleSize }: Average): string =>
  value === null
    ? NO_VALUE
    : translate("stats.average", { value: value.toFixed(1), count: sampleSize });

/** "43.9–100%" */
export const formatWilsonRange = (record: WinRecord): string => {
  const { lower, upper } = getWilsonInterval(record);
  const formatBound = (bound: number) => (bound * 100).toFixed(1).replace(/^(0|100)\.0$/, "$1");
  return `${formatBound(lower)}–${formatBound(upper)}%`;
};

/** "2143.5 ▲25.0" */
export const formatPower = (power: number, change?: number): string =>
  [power.toFixed(1), change && (change > 0 ? "▲" : "▼") + Math.abs(change).toFixed(1)]
    .filter(Boolean)
    .join(" ");

/** "4 matches · 3W–1L · 75.0%" */
export const formatFullRecord = (record: WinRecord): string =>
  joinDetails([formatMatchCount(record.matchCount), formatRecordAndRate(record)]);

/** "3W–1L · 75.0%" */
export const formatRecordAndRate = (record: WinRecord): string =>
  joinDetails([formatShortRecord(record), record.matchCount > 0 && formatWinRate(record)]);
