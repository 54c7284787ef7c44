import { countUtf8Bytes } from "../../utils/text";
import { MULTI_ITEM_FIELDS, PLAIN_VALUE_FIELDS, SINGLE_ITEM_FIELDS } from "../entities/matchFields";
import { ID_LENGTH, type PageColumns } from "./pageColumns";

// What every match has in a backup: two ids, three times, the outcome, their keys and a line end.
const BASE_BYTES = 230;
// The members `dateOnly` and `playedOn`.
const DATE_ONLY_BYTES = 40;
// An id in quotes, and a comma.
const ID_BYTES = ID_LENGTH + 3;

const getKeyBytes = (key: string) => key.length + '"":'.length;

const getPlainColumnBytes = (key: string, values: unknown[]) => {
  const presentValues = values.filter((value) => value !== null);
  return presentValues.length * getKeyBytes(key) + countUtf8Bytes(JSON.stringify(presentValues));
};

/** An upper bound on what `writeBackup` writes for these rows. It leaves blank values out. */
export const estimateColumnsBackupBytes = (columns: PageColumns): number => {
  let bytes =
    columns.wins.length * BASE_BYTES +
    columns.playedOn.filter((day) => day !== null).length * DATE_ONLY_BYTES;
  for (const field of SINGLE_ITEM_FIELDS) {
    const { ids, indexes } = columns[field];
    const presentIndexes = ids.includes(null)
      ? indexes.filter((index) => ids[index] !== null)
      : indexes;
    bytes += presentIndexes.length * (getKeyBytes(field) + ID_BYTES);
  }
  for (const field of MULTI_ITEM_FIELDS) {
    const { starts, indexes } = columns[field];
    bytes +=
      (new Set(starts).size - 1) * (getKeyBytes(field) + "[]".length) + indexes.length * ID_BYTES;
  }
  for (const field of PLAIN_VALUE_FIELDS) bytes += getPlainColumnBytes(field, columns[field]);
  return bytes + getPlainColumnBytes("fingerprints", columns.fingerprints);
};
