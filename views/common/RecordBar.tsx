import { WinRateBar } from "../../components";
import { type WinRecord, getWilsonInterval, hasEnoughMatches } from "../../stats/winRecord";

/** `record` must have at least one match. */
export const RecordBar = ({
  record,
  showsInterval,
}: {
  record: WinRecord;
  showsInterval?: boolean;
}) => (
  <WinRateBar
    rate={record.winCount / record.matchCount}
    interval={showsInterval ? getWilsonInterval(record) : undefined}
    isTentative={!hasEnoughMatches(record)}
  />
);
