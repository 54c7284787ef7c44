import { MAX_PAGE_ROWS } from "../../models/history/matchHistory";

type Cell = number | null;

/** A column with long runs of one value, such as a session's weapon, is stored as its runs. */
export type StoredColumn<Value extends Cell> =
  Value[] | { runValues: Value[]; runLengths: number[] };

const MIN_AVERAGE_RUN_LENGTH = 6;

export const encodeColumn = <Value extends Cell>(values: Value[]): StoredColumn<Value> => {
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

const assertRange = (values: unknown[], min: number, max: number, allowsNull: boolean) => {
  for (const value of values) {
    const isValid =
      typeof value === "number" ? value >= min && value <= max : value === null && allowsNull;
    if (!isValid) throw new RangeError(`Column value ${String(value)} is outside ${min}..${max}`);
  }
};

/** Doubles the array until it is long enough: Hermes copies arrays much faster than it fills them. */
const repeatValue = <Value>(value: Value, count: number): Value[] => {
  let values = [value, value, value, value, value, value, value, value];
  while (values.length < count) values = values.concat(values, values);
  values.length = count;
  return values;
};

/** Throws unless `stored` holds `rowCount` values from `min` to `max`. */
export const decodeColumn = <Value extends Cell>(
  stored: StoredColumn<Value>,
  rowCount: number,
  min: number,
  max: number,
  allowsNull = false,
): Value[] => {
  let values: Value[] = [];
  if (Array.isArray(stored)) {
    assertRange(stored, min, max, allowsNull);
    values = stored;
  } else {
    const { runValues, runLengths } = stored;
    assertRange(runValues, min, max, allowsNull);
    assertRange(runLengths, 1, MAX_PAGE_ROWS, false);
    values = values.concat(
      ...runValues.map((value, index) => repeatValue(value, runLengths[index])),
    );
  }
  if (values.length !== rowCount) {
    throw new RangeError(`Column has ${values.length} values, expected rowCount ${rowCount}`);
  }
  return values;
};
