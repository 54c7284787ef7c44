import type { DocumentName } from "../../models/database";
import { memoizeByReference } from "../../utils/memoize";
import type { ValueId } from "./keys";

/** One version of a database, with a `Value` for each of its documents and pages. */
export interface Snapshot<Value = ValueId> {
  /** A document without an entry is empty. */
  documents: Partial<Record<DocumentName, Value>>;
  /** Each player's pages are in order. */
  pages: Value[];
  /** Lets recovery report how many matches it could not read. */
  matchCount: number;
}

export interface RestoreCause {
  kind:
    | "import"
    | "merge"
    | "playerRemoval"
    | "bulkChange"
    | "bulkDeletion"
    | "keep"
    | "restart"
    | "restore"
    | "newerReplica";
  /** The file, item or player that the change is about. */
  name?: string;
}

export interface RestorePoint<Value = ValueId> {
  /** Unique among the restore points. */
  createdAt: number;
  cause: RestoreCause;
  snapshot: Snapshot<Value>;
}

/** What a storage is asked to hold. */
export interface StoredState {
  /** Counts the commits. It is 0 before the first one. */
  revision: number;
  snapshot: Snapshot;
  /** Oldest first. Only the replica has any. */
  restorePoints: RestorePoint[];
  /** True if the replica may still hold data that was deleted with "Delete all data". */
  isReplicaObsolete?: boolean;
}

/** The index of a storage. Writing it is the commit point of every change. */
export interface Manifest extends StoredState {
  /** The value in each numbered cell. A free cell has an empty id. */
  cells: ValueId[];
  /** True from the start of "Delete all data" until every other key is removed. */
  isErasing: boolean;
  /** Set for as long as keys of format 1 may exist. */
  legacyPageCount: number | null;
}

export const EMPTY_SNAPSHOT: Snapshot<never> = { documents: {}, pages: [], matchCount: 0 };

export const EMPTY_MANIFEST: Manifest = {
  revision: 0,
  snapshot: EMPTY_SNAPSHOT,
  restorePoints: [],
  cells: [],
  isErasing: false,
  legacyPageCount: null,
};

export const listSnapshotValues = <Value>(snapshot: Snapshot<Value>): Value[] =>
  Object.values(snapshot.documents).concat(snapshot.pages);

export const mapSnapshot = <Value, Mapped>(
  { documents, pages, matchCount }: Snapshot<Value>,
  mapValue: (value: Value) => Mapped,
): Snapshot<Mapped> => ({
  documents: Object.fromEntries(
    Object.entries(documents).map(([name, value]) => [name, mapValue(value)]),
  ),
  pages: pages.map(mapValue),
  matchCount,
});

export const listStateIds = (state: StoredState): ValueId[] =>
  listSnapshotValues(state.snapshot).concat(
    ...state.restorePoints.map((point) => listSnapshotValues(point.snapshot)),
  );

export const hasPlayers = ({ snapshot }: StoredState): boolean =>
  snapshot.documents.players !== undefined;

export const indexCells = memoizeByReference((cells: ValueId[]) => {
  const cellsById = new Map<ValueId, number>();
  cells.forEach((id, cell) => cellsById.set(id, cell));
  return cellsById;
});
