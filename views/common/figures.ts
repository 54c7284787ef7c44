import { formatDecimal, formatMatchCount, joinDetails, joinList, translate } from "../../i18n";
import type { Average } from "../../stats/totals";
import { type WinRecord, getLossCount, getWilsonInterval, getWinRate } from "../../stats/winRecord";

export const NO_VALUE = "—";

export const formatOptionalDecimal = (value: number | null, decimalPlaces?: number): string =>
  value === null ? NO_VALUE : formatDecimal(value, decimalPlaces);

export const formatPercentage = (percentage: number | null): string =>
  percentage === null ? NO_VALUE : `${formatDecimal(percentage)}%`;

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
    : translate("stats.average", { value: formatDecimal(value), count: sampleSize });

/** "43.9–100%" */
export const formatWilsonRange = (record: WinRecord): string => {
  const { lower, upper } = getWilsonInterval(record);
  const formatBound = (bound: number) => formatDecimal(bound * 100).replace(/^(0|100)\D0$/, "$1");
  return `${formatBound(lower)}–${formatBound(upper)}%`;
};

/** "2143.5 ▲25.0" */
export const formatPower = (power: number, change?: number): string =>
  [formatDecimal(power), change && (change > 0 ? "▲" : "▼") + formatDecimal(Math.abs(change))]
    .filter(Boolean)
    .join(" ");

/** "4 matches · 3W–1L · 75.0%" */
export const formatFullRecord = (record: WinRecord): string =>
  joinDetails([formatMatchCount(record.matchCount), formatRecordAndRate(record)]);

/** "3W–1L · 75.0%" */
export const formatRecordAndRate = (record: WinRecord): string =>
  joinDetails([formatShortRecord(record), record.matchCount > 0 && formatWinRate(record)]);
