import { dropDuplicates } from "../../utils/collections";
import type { StoredValue } from "./codecs/envelope";
import { isLegacyId } from "./keys";
import { type Manifest, type StoredState, indexCells, listStateIds } from "./manifest";

/** Gives each value that `state` adds the lowest cell that is free under the `current` manifest. */
export const planCommit = (current: Manifest, state: StoredState, values: StoredValue[]) => {
  const liveIds = new Set(listStateIds(state));
  const freedCells: number[] = [];
  const cells = current.cells.map((id, cell) => {
    if (id === "" || liveIds.has(id)) return id;
    freedCells.push(cell);
    return "";
  });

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
      : listStateIds(current).filter((id) => isLegacyId(id) && !liveIds.has(id));
  const manifest: Manifest = { ...state, cells, isErasing: false, legacyPageCount };
  return { manifest, writes, freedCells, obsoleteLegacyKeys };
};
