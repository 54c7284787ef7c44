import { createFieldRecord } from "../../../models/entities/matchFields";
import type {
  ColumnName,
  ItemColumn,
  ItemsColumn,
  PageColumns,
} from "../../../models/history/pageColumns";
import { getRunningTotals, repeatValue } from "../../../utils/collections";
import { memoizeByValue } from "../../../utils/memoize";

/** A column with long runs of one value, such as a session's weapon, is stored as its runs. */
export type StoredValues<Value> = Value[] | { runValues: Value[]; runLengths: number[] };

const MIN_AVERAGE_RUN_LENGTH = 3;

const encodeRuns = <Value>(values: Value[]): StoredValues<Value> => {
  const runValues: Value[] = [];
  const runLengths: number[] = [];
  let runStart = 0;
  for (let row = 1; row <= values.length; row++) {
    if (row < values.length && values[row] === values[runStart]) continue;
    runValues.push(values[runStart]);
    runLengths.push(row - runStart);
    if (runValues.length * MIN_AVERAGE_RUN_LENGTH > values.length) return values;
    runStart = row;
  }
  return { runValues, runLengths };
};

export const decodeRuns = <Value>(stored: StoredValues<Value>): Value[] => {
  if (Array.isArray(stored)) return stored;
  // The bound keeps a corrupt length from exhausting memory.
  const runs = stored.runValues.map((value, index) =>
    repeatValue(value, Math.min(stored.runLengths[index], MAX_RUN_LENGTH)),
  );
  return ([] as Value[]).concat(...runs);
};

const MAX_RUN_LENGTH = 10_000;

const getDifferences = (values: number[]) =>
  values.map((value, index) => value - (index > 0 ? values[index - 1] : 0));

interface ColumnCodec<Column> {
  /** Returns undefined for a column without any value, which is not stored. */
  encode(column: Column): unknown;
  decode(json: string | undefined, rowCount: number): Column;
}

const createValuesCodec = <Value>(blankValue: Value): ColumnCodec<Value[]> => {
  const getBlankColumn = memoizeByValue((rowCount: number) => repeatValue(blankValue, rowCount));
  return {
    encode: (values) =>
      values.some((value) => value !== blankValue) ? encodeRuns(values) : undefined,
    decode: (json, rowCount) => (json ? decodeRuns(JSON.parse(json)) : getBlankColumn(rowCount)),
  };
};

const COUNTS_CODEC = createValuesCodec<number>(0);
const NUMBERS_CODEC = createValuesCodec<number | null>(null);
const TEXTS_CODEC = createValuesCodec<string | null>(null);

const ITEM_CODEC: ColumnCodec<ItemColumn> = {
  encode: ({ ids, indexes }) =>
    ids.some(Boolean) ? { ids, indexes: encodeRuns(indexes) } : undefined,
  decode: (json, rowCount) => {
    if (!json) return { ids: [null], indexes: COUNTS_CODEC.decode(undefined, rowCount) };
    const { ids, indexes }: { ids: ItemColumn["ids"]; indexes: StoredValues<number> } =
      JSON.parse(json);
    return { ids, indexes: decodeRuns(indexes) };
  },
};

const ITEMS_CODEC: ColumnCodec<ItemsColumn> = {
  encode: ({ ids, indexes, starts }) =>
    ids.length > 0
      ? { ids, indexes, counts: encodeRuns(getDifferences(starts).slice(1)) }
      : undefined,
  decode: (json, rowCount) => {
    if (!json)
      return { ids: [], indexes: [], starts: COUNTS_CODEC.decode(undefined, rowCount + 1) };
    const { ids, indexes, counts }: ItemColumn & { counts: StoredValues<number> } =
      JSON.parse(json);
    return { ids, indexes, starts: [0].concat(getRunningTotals(decodeRuns(counts))) };
  },
};

export const COLUMN_CODECS: { [Name in ColumnName]: ColumnCodec<PageColumns[Name]> } = {
  matchIds: { encode: (matchIds) => matchIds, decode: (json = "") => JSON.parse(json) },
  playedAt: {
    encode: (times) => encodeRuns(getDifferences(times)),
    decode: (json = "") => getRunningTotals(decodeRuns(JSON.parse(json))),
  },
  playedOn: NUMBERS_CODEC,
  createdOffsets: COUNTS_CODEC,
  updatedOffsets: COUNTS_CODEC,
  wins: COUNTS_CODEC,
  fingerprints: TEXTS_CODEC,
  ...createFieldRecord({
    item: () => ITEM_CODEC,
    items: () => ITEMS_CODEC,
    number: () => NUMBERS_CODEC,
    text: () => TEXTS_CODEC,
  }),
};
