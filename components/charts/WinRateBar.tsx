import { Rect, Svg } from "react-native-svg";
import { usePalette } from "../theme/display";

interface WinRateBarProps {
  /** `rate` and `interval` are fractions from 0 to 1. */
  rate: number;
  interval?: { lower: number; upper: number };
  /** Fades the bar, for a rate from few matches. */
  isTentative: boolean;
}

const HEIGHT = 12;
const BAR_SHAPE = { y: 2, height: 8, rx: 4 };

const formatPercent = (fraction: number) => `${fraction * 100}%`;

export const WinRateBar = ({ rate, interval, isTentative }: WinRateBarProps) => {
  const palette = usePalette();
  return (
    <Svg aria-hidden width="100%" height={HEIGHT}>
      <Rect {...BAR_SHAPE} width="100%" fill={palette.separator} />
      <Rect
        {...BAR_SHAPE}
        width={formatPercent(rate)}
        fill={rate >= 0.5 ? palette.accent : palette.loseMark}
        opacity={isTentative || interval ? 0.45 : 1}
      />
      <Rect x="50%" width={1} height={HEIGHT} fill={palette.secondary} />
      {interval && (
        <Rect
          x={formatPercent(interval.lower)}
          width={formatPercent(interval.upper - interval.lower)}
          y={4.5}
          height={3}
          rx={1.5}
          fill={palette.text}
        />
      )}
    </Svg>
  );
};
