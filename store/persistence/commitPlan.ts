import { dropDuplicates, repeatValue } from "../../utils/collections";
import type { StoredValue } from "./codecs/envelope";
import { type ValueId, isLegacyId } from "./keys";
import { type Manifest, type StoredState, indexCells, listStateIds } from "./manifest";

/** The cells that `state` no longer needs, and its ids that no cell holds. */
const compareCells = (cells: ValueId[], state: StoredState) => {
  const storedCells = indexCells(cells);
  // A set of all ids would take several times as long, on every save.
  const isLive = repeatValue(false, cells.length);
  const unstoredIds = new Set<ValueId>();
  for (const id of listStateIds(state)) {
    const cell = storedCells.get(id);
    if (cell === undefined) unstoredIds.add(id);
    else isLive[cell] = true;
  }
  const freedCells: number[] = [];
  for (let cell = isLive.indexOf(false); cell >= 0; cell = isLive.indexOf(false, cell + 1)) {
    // After a recovery, a live id can be in a second cell, which is kept too.
    if (cells[cell] !== "" && !isLive[storedCells.get(cells[cell]) ?? cell]) freedCells.push(cell);
  }
  return { freedCells, unstoredIds };
};

/** Gives each value that `state` adds the lowest cell that is free under the `current` manifest. */
export const planCommit = (current: Manifest, state: StoredState, values: StoredValue[]) => {
  const { freedCells, unstoredIds } = compareCells(current.cells, state);
  const cells = current.cells.slice();
  for (const cell of freedCells) cells[cell] = "";

  const storedCells = indexCells(current.cells);
  const newValues = values.filter(({ id }) => !storedCells.has(id) && !isLegacyId(id));
  let nextCell = 0;
  const writes = dropDuplicates(newValues, (value) => value.id).map(({ id, text }) => {
    while (current.cells[nextCell]) nextCell++;
    cells[nextCell] = id;
    return { cell: nextCell++, text };
  });
  while (cells[cells.length - 1] === "") cells.pop();

  const { legacyPageCount } = current;
  const obsoleteLegacyKeys =
    legacyPageCount === null
      ? []
      : listStateIds(current).filter((id) => isLegacyId(id) && !unstoredIds.has(id));
  const manifest: Manifest = { ...state, cells, isErasing: false, legacyPageCount };
  return { manifest, writes, freedCells, obsoleteLegacyKeys };
};
