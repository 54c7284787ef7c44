import { WinRateBar } from "../../components";
import { formatLabelled, joinList, translate } from "../../i18n";
import { MIN_SAMPLE_SIZE, type WinRecord, getWilsonInterval } from "../../stats/winRecord";
import { describeRecord, formatWilsonRange, formatWinRate } from "../common/figures";

export const formatLikelyRange = (record: WinRecord) =>
  translate("stats.likelyRange", { range: formatWilsonRange(record) });

/** `record` must have at least one match. */
export const RecordBar = ({ label, record }: { label: string; record: WinRecord }) => (
  <WinRateBar
    label={label}
    countText={translate("count.winsOfMatches", {
      wins: record.winCount,
      matches: record.matchCount,
    })}
    rateText={formatWinRate(record)}
    spokenSummary={formatLabelled(
      label,
      joinList([describeRecord(record), formatLikelyRange(record)]),
    )}
    rate={record.winCount / record.matchCount}
    {...getWilsonInterval(record)}
    isTentative={record.matchCount < MIN_SAMPLE_SIZE}
  />
);
