export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; error: Failure };

export const createSuccess = <Value>(value: Value): Result<Value, never> => ({ ok: true, value });

export const createFailure = <const Failure>(error: Failure): Result<never, Failure> => ({
  ok: false,
  error,
});
