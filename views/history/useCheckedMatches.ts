import { useState } from "react";

/** The matches that are ticked for a bulk change. A change of `resetKey` ends the selecting. */
export const useCheckedMatches = (resetKey: unknown) => {
  const [state, setState] = useState<{ resetKey: unknown; ids: ReadonlySet<string> }>();
  if (state && state.resetKey !== resetKey) setState(undefined);
  const setIds = (ids: Iterable<string>) => setState({ resetKey, ids: new Set(ids) });

  const createChecked = (ids: ReadonlySet<string>) => ({
    ids,
    setIds,
    /** Ticks all of `toggledIds`, or unticks them if they all are ticked. */
    toggleIds: (toggledIds: string[]) => {
      const nextIds = new Set(ids);
      const method = toggledIds.every((id) => ids.has(id)) ? "delete" : "add";
      for (const id of toggledIds) nextIds[method](id);
      setState({ resetKey, ids: nextIds });
    },
  });
  return {
    checked: state && createChecked(state.ids),
    startChecking: () => setIds([]),
    stopChecking: () => setState(undefined),
  };
};

export type CheckedMatches = NonNullable<ReturnType<typeof useCheckedMatches>["checked"]>;
