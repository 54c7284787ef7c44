import { useMemo } from "react";
import { joinDetails, translate } from "../../../i18n";
import type { MatchSelection } from "../../../stats/selection";
import { ROLLING_WINDOW_SIZE, listRollingWindows } from "../../../stats/trend";
import { getWinRate } from "../../../stats/winRecord";
import { formatShortRecord, formatWinRate } from "../../common/figures";
import { StatsCard } from "../StatsCard";
import { ReadableChart } from "./ReadableChart";

const AXIS_STEP = 10;

/** `selection` must not be empty. */
export const RollingCard = ({ selection }: { selection: MatchSelection }) => {
  const windows = useMemo(() => listRollingWindows(selection), [selection]);
  const points = useMemo(
    () =>
      windows.map(({ matchNumber, record }) => ({
        position: matchNumber,
        value: getWinRate(record) ?? 0,
      })),
    [windows],
  );
  const isRolling = windows[windows.length - 1].matchNumber >= ROLLING_WINDOW_SIZE;
  const title = isRolling
    ? translate("stats.rolling", { count: ROLLING_WINDOW_SIZE })
    : translate("stats.running");

  // The axis is centred on 50%, and no wider than the line needs.
  const axisReach =
    AXIS_STEP *
    Math.ceil(
      Math.max(2 * AXIS_STEP, ...points.map(({ value }) => Math.abs(value - 50))) / AXIS_STEP,
    );

  const describePoint = (index: number) => {
    const { matchNumber, record } = windows[index];
    return {
      title: translate("stats.matchRange", {
        first: matchNumber - record.matchCount + 1,
        last: matchNumber,
      }),
      detail: joinDetails([formatShortRecord(record), formatWinRate(record)]),
    };
  };
  return (
    <StatsCard title={title}>
      <ReadableChart
        measure={title}
        points={points}
        valueRange={[50 - axisReach, 50 + axisReach]}
        formatValue={(value) => `${value}%`}
        getAxisLabel={(index) =>
          translate("stats.matchNumber", { number: windows[index].matchNumber })
        }
        describePoint={describePoint}
      />
    </StatsCard>
  );
};
