import { Path, Svg } from "react-native-svg";
import { usePalette } from "../theme/display";

interface OutcomeStripProps {
  /** Oldest first. */
  wins: boolean[];
  width: number;
  /** The oldest marks are dropped if these lines are too few. */
  maxLineCount: number;
}

const PITCH = 22;

export const OutcomeStrip = ({ wins, width, maxLineCount }: OutcomeStripProps) => {
  const palette = usePalette();
  const marksPerLine = Math.floor(width / PITCH);
  const shownWins = wins.slice(-marksPerLine * maxLineCount);
  const drawMarks = (isWin: boolean, shape: string) =>
    shownWins
      .map((win, index) =>
        win === isWin
          ? `M${(index % marksPerLine) * PITCH},${Math.floor(index / marksPerLine) * PITCH}${shape}`
          : "",
      )
      .join("");
  const stroke = { fill: "none", strokeWidth: 3.5, strokeLinecap: "round" } as const;
  return (
    <Svg aria-hidden width={width} height={Math.ceil(shownWins.length / marksPerLine) * PITCH}>
      <Path
        d={drawMarks(true, "m2,11a6.5,6.5 0 1 0 13,0a6.5,6.5 0 1 0 -13,0")}
        stroke={palette.accent}
        {...stroke}
      />
      <Path
        d={drawMarks(false, "m3,5.5l11,11m0,-11l-11,11")}
        stroke={palette.loseMark}
        {...stroke}
      />
    </Svg>
  );
};
