import { useMemo, useState } from "react";
import { type MatchSelection, narrowToRange } from "../../stats/selection";

/** After a jump, only the matches before its time are listed. A new `scopeKey` lists them all again. */
export const useTimeJump = (selection: MatchSelection, scopeKey: string) => {
  const [jump, setJump] = useState({ scopeKey, end: Infinity, resetKey: 0 });
  /** Without `end`, resets the list to its current start. */
  const jumpTo = (end?: number) =>
    setJump({ scopeKey, end: end ?? jump.end, resetKey: jump.resetKey + 1 });
  const listedSelection = useMemo(
    () => narrowToRange(selection, { start: -Infinity, end: jump.end }),
    [selection, jump.end],
  );
  const hasJumped = jump.end < Infinity;
  if (jump.scopeKey !== scopeKey || (hasJumped && listedSelection.length === 0)) jumpTo(Infinity);
  return { listedSelection, hasJumped, resetKey: jump.resetKey, jumpTo };
};
