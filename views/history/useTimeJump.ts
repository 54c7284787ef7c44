import { useMemo, useState } from "react";
import { type MatchSelection, narrowToRange } from "../../stats/selection";

/** After a jump, only the matches before its time are listed. A new `scopeKey` lists them all again. */
export const useTimeJump = (selection: MatchSelection, scopeKey: string) => {
  const [jump, setJump] = useState({ scopeKey, end: Infinity, count: 0 });
  const jumpTo = (end: number) => setJump({ scopeKey, end, count: jump.count + 1 });
  const listedSelection = useMemo(
    () => narrowToRange(selection, { start: -Infinity, end: jump.end }),
    [selection, jump.end],
  );
  const hasJumped = jump.end < Infinity;
  if (jump.scopeKey !== scopeKey || (hasJumped && listedSelection.length === 0)) jumpTo(Infinity);
  return { listedSelection, hasJumped, jumpCount: jump.count, jumpTo };
};
