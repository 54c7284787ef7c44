import { useState } from "react";
import { type MatchSelection, countSelection, listSelectionIds } from "../../stats/selection";

interface CheckState {
  selection: MatchSelection;
  /** True after "Select all", which then need not list every match. */
  isCheckedByDefault: boolean;
  toggledIds: ReadonlySet<string>;
}

/** The matches of `selection` that are ticked for a bulk change. A new `selection` ends the selecting. */
export const useCheckedMatches = (selection: MatchSelection) => {
  const [state, setState] = useState<CheckState>();
  if (state && state.selection !== selection) setState(undefined);

  const setAll = (isChecked: boolean) =>
    setState({ selection, isCheckedByDefault: isChecked, toggledIds: new Set() });

  const createChecked = ({ isCheckedByDefault, toggledIds }: CheckState) => {
    const hasId = (id: string) => toggledIds.has(id) !== isCheckedByDefault;
    return {
      count: isCheckedByDefault ? countSelection(selection) - toggledIds.size : toggledIds.size,
      hasId,
      getIds: () =>
        isCheckedByDefault ? new Set(listSelectionIds(selection).filter(hasId)) : toggledIds,
      setAll,
      /** Ticks all of `ids`, or unticks them if they all are ticked. */
      toggleIds: (ids: string[]) => {
        const nextIds = new Set(toggledIds);
        const shouldCheck = !ids.every(hasId);
        const differsFromDefault = shouldCheck !== isCheckedByDefault;
        for (const id of ids) {
          if (differsFromDefault) nextIds.add(id);
          else nextIds.delete(id);
        }
        setState({ selection, isCheckedByDefault, toggledIds: nextIds });
      },
    };
  };

  return {
    checked: state && createChecked(state),
    startChecking: () => setAll(false),
    stopChecking: () => setState(undefined),
  };
};

export type CheckedMatches = NonNullable<ReturnType<typeof useCheckedMatches>["checked"]>;
