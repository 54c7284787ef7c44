import { type Documents, EMPTY_DATABASE } from "../../models/database";
import type { MatchPage } from "../../models/history/MatchPage";
import { EMPTY_ROOT, type Root } from "./rootCodec";

/** What storage holds. A commit writes only the values that differ from it by reference. */
export interface Snapshot {
  root: Root;
  /** The stored root, to put back after a failed commit. Null if there is none. */
  rootText: string | null;
  documents: Partial<Documents>;
  /** Indexed by page number. */
  pages: MatchPage[];
}

export const EMPTY_SNAPSHOT: Snapshot = {
  root: EMPTY_ROOT,
  rootText: null,
  documents: EMPTY_DATABASE,
  pages: [],
};
