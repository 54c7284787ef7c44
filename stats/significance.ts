import {
  type WinRecord,
  compareWinRates,
  getLossCount,
  hasEnoughMatches,
  sumWinRecords,
} from "./winRecord";

export type Verdict = "stronger" | "weaker" | "unclear";

const SIGNIFICANCE_LEVEL = 0.05;
// Beyond these, a weight no longer changes the result.
const MIN_RELATIVE_WEIGHT = 1e-12;
const MAX_WEIGHT = 1e30;

/** Fisher's exact test, two-sided with the mid-p correction, of `record` against the rest of `total`. */
export const getPValue = (record: WinRecord, total: WinRecord): number => {
  /** The hypergeometric weights above `count`, relative to the weight of `count` itself. */
  const sumUpperTail = (count: number, totalCount: number) => {
    const otherCount = total.matchCount - totalCount;
    let sum = 0;
    for (let weight = 1, k = count; weight > sum * MIN_RELATIVE_WEIGHT && sum < MAX_WEIGHT; k++) {
      weight *=
        ((totalCount - k) * (record.matchCount - k)) /
        ((k + 1) * (otherCount - record.matchCount + k + 1));
      sum += weight;
    }
    return sum;
  };
  const moreWins = sumUpperTail(record.winCount, total.winCount);
  const moreLosses = sumUpperTail(getLossCount(record), getLossCount(total));
  return (2 * Math.min(moreWins, moreLosses) + 1) / (moreWins + moreLosses + 1);
};

/** Tests each record against the rest of its `total`, with the Bonferroni correction. */
export const getVerdicts = (groups: { record: WinRecord; total: WinRecord }[]): Verdict[] => {
  const isTestable = ({ record, total }: (typeof groups)[number]) =>
    hasEnoughMatches(record) && record.matchCount < total.matchCount;
  const tested = groups.filter(isTestable);
  const areComplements =
    tested.length === 2 &&
    tested[0].total === tested[1].total &&
    tested[0].record.matchCount + tested[1].record.matchCount === tested[0].total.matchCount;
  const threshold = SIGNIFICANCE_LEVEL / (areComplements ? 1 : tested.length);
  return groups.map((group) => {
    if (!isTestable(group) || getPValue(group.record, group.total) >= threshold) return "unclear";
    return compareWinRates(group.record, group.total) > 0 ? "stronger" : "weaker";
  });
};

/** For records that have no match in common. */
export const getPartitionVerdicts = (records: WinRecord[]): Verdict[] => {
  const total = sumWinRecords(records);
  return getVerdicts(records.map((record) => ({ record, total })));
};
