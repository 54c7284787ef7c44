import type { CapacityLimit } from "./rules/limits";

/** A failure of the device or of the user's input. Any other error is a bug. */
export class ExpectedError extends Error {}

/** Storage, a file or the share sheet failed. */
export class DeviceError extends ExpectedError {
  constructor(operation: string, cause: unknown) {
    super(`${operation} failed: ${cause instanceof Error ? cause.message : String(cause)}`);
  }
}

export class LimitError extends ExpectedError {
  constructor(readonly limit: CapacityLimit) {
    super(`Limit ${limit} is exceeded`);
  }
}

/** Runs a call to the device, and turns whatever it throws into a `DeviceError`. */
export const callDevice = async <Value>(
  operation: string,
  call: () => Promise<Value>,
): Promise<Value> => {
  try {
    return await call();
  } catch (cause) {
    throw new DeviceError(operation, cause);
  }
};
