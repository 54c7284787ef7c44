const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

const createProcess = () => {
  const process = { hasCrashed: false };
  process.crashed = new Promise((resolve) => {
    process.crash = () => {
      process.hasCrashed = true;
      resolve("crashed");
    };
  });
  return process;
};

/**
 * An in-memory store with the faults of real devices. `getFault` decides what happens to each call:
 * - "reject": the call fails and has no effect.
 * - "rejectAfterEffect": the call takes effect, but reports a failure.
 * - "throw": the call throws synchronously.
 * - "crash": the process stops. This call and all later ones never settle.
 * - a promise: the call answers slowly, once the promise resolves.
 */
export class TestStorage {
  values;
  calls = [];
  capacityBytes = Infinity;
  /** Like iOS, reports a key as absent after a read of it has failed. */
  hidesFailedReads = false;
  getFault = (_call) => undefined;
  private hiddenKeys = new Set();
  private process;
  private replicaStorage;

  constructor(entries = [], process = createProcess()) {
    this.values = new Map(entries);
    this.process = process;
  }

  /** Resolves to "crashed" once this storage or its replica has crashed. */
  get crashed() {
    return this.process.crashed;
  }

  /** The same device's second storage. */
  get replica() {
    return (this.replicaStorage ??= new TestStorage([], this.process));
  }

  /** The same values and replica without faults, as the app finds them after a restart. */
  clone() {
    const storage = new TestStorage(this.values);
    storage.replica.values = new Map(this.replica.values);
    return storage;
  }

  getUsedBytes() {
    return Array.from(this.values.values()).reduce(
      (sum, value) => sum + Buffer.byteLength(value),
      0,
    );
  }

  listWrites() {
    return this.calls.filter((call) => call.method !== "getItem");
  }

  setWritesFailing(isFailing) {
    this.getFault = ({ method }) => (isFailing && method !== "getItem" ? "reject" : undefined);
  }

  /** Applies `fault` to the call that is `offset` calls from now. */
  scheduleFault(offset, fault) {
    const faultIndex = this.calls.length + offset;
    this.getFault = ({ index }) => (index === faultIndex ? fault : undefined);
  }

  getItem(key) {
    return this.runCall("getItem", key, () => {
      const value = this.hiddenKeys.has(key) ? null : (this.values.get(key) ?? null);
      if (value && Buffer.byteLength(value) > ANDROID_READ_LIMIT_BYTES) {
        throw new Error(`Value of ${key} exceeds the read limit`);
      }
      return value;
    });
  }

  setItem(key, value) {
    return this.runCall("setItem", key, () => {
      // Like a journalled write, an overwrite needs room for both the old and the new value.
      if (
        this.capacityBytes < Infinity &&
        this.getUsedBytes() + Buffer.byteLength(value) > this.capacityBytes
      ) {
        throw new Error(`No space for ${key}`);
      }
      this.values.set(key, value);
      this.hiddenKeys.delete(key);
    });
  }

  removeItem(key) {
    return this.runCall("removeItem", key, () => {
      this.values.delete(key);
    });
  }

  private runCall(method, key, applyEffect) {
    const call = { method, key, index: this.calls.length };
    this.calls.push(call);
    const fault = this.getFault(call);
    if (fault === "crash" || this.process.hasCrashed) {
      this.process.crash();
      return new Promise(() => undefined);
    }
    if (fault === "throw") throw new Error(`${method} of ${key} threw`);
    return Promise.resolve(fault).then(() => {
      const isRejected = fault === "reject" || fault === "rejectAfterEffect";
      const result = fault === "reject" ? undefined : applyEffect();
      if (!isRejected) return result;
      if (method === "getItem" && this.hidesFailedReads) this.hiddenKeys.add(key);
      throw new Error(`${method} of ${key} failed`);
    });
  }
}
