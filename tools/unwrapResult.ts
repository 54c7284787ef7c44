import type { Result } from "../utils/result";

/** Returns the value of `result`, or throws its error as described by `describeError`. */
export const unwrapResult = <Value, Failure>(
  result: Result<Value, Failure>,
  describeError: (error: Failure) => string = JSON.stringify,
): Value => {
  if (!result.ok) throw new Error(describeError(result.error));
  return result.value;
};
