import { usePalette } from "../theme/theme";
import { CircleIcon, XIcon } from "./icons";

interface OutcomeMarkProps {
  isWin: boolean;
  size: number;
  color?: string;
}

/** A ring for a win and a cross for a loss. */
export const OutcomeMark = ({ isWin, size, color }: OutcomeMarkProps) => {
  const palette = usePalette();
  return isWin ? (
    <CircleIcon size={size * 0.85} strokeWidth={3.5} color={color ?? palette.accent} />
  ) : (
    <XIcon size={size * 1.1} strokeWidth={3} color={color ?? palette.lose} />
  );
};
