import type { FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, useState } from "react";
import { useChangeEffect } from "../../components";
import { type HistoryEntry, getEntryDay, listHistoryEntries } from "../../stats/historyEntries";
import { type MatchSelection, countSelection } from "../../stats/selection";

const INITIAL_LIMIT = 30;
const MAX_LIMIT_INCREASE = 20_000;
// Updating a longer list in place would freeze the screen, because every row is laid out again.
const MAX_UPDATED_LIMIT = 10_000;

export interface ListingOptions {
  /** The list restarts from its newest match when this changes. */
  resetKey?: number;
  /** Called in place of updating a very long list. `end` ends the day in view, unless that is the first. */
  onRestart?: (end?: number) => void;
}

/** The entries of the newest matches of `selection`, which `extendList` adds older ones to. */
export const useListedEntries = (
  selection: MatchSelection,
  { resetKey, onRestart }: ListingOptions,
) => {
  const listRef = useRef<FlashListRef<HistoryEntry>>(null);
  const [extension, setExtension] = useState({ resetKey, selection, limit: INITIAL_LIMIT });
  if (extension.resetKey !== resetKey) setExtension({ resetKey, selection, limit: INITIAL_LIMIT });
  const limit = extension.resetKey === resetKey ? extension.limit : INITIAL_LIMIT;

  const listedCount = Math.min(limit, countSelection(extension.selection));
  const restartsOnChange = onRestart !== undefined && listedCount > MAX_UPDATED_LIMIT;
  const entrySource = restartsOnChange ? extension.selection : selection;
  const entries = useMemo(() => listHistoryEntries(entrySource, limit), [entrySource, limit]);

  useChangeEffect(selection, () => {
    if (!restartsOnChange) return;
    const { end } = getEntryDay(
      entries[listRef.current?.getFirstVisibleIndex() ?? 0] ?? entries[0],
    );
    onRestart(end === getEntryDay(entries[0]).end ? undefined : end);
  });

  const extendList = () => {
    if (limit < countSelection(selection))
      setExtension({ resetKey, selection, limit: limit + Math.min(limit, MAX_LIMIT_INCREASE) });
  };

  return { entries, listRef, extendList };
};
