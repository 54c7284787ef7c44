import { createHash } from "node:crypto";
import { ExpectedError } from "../../models/errors";

const unexpectedErrors = [];

/** Returns the bugs that were reported since the last call. Any that is left fails its test. */
export const takeUnexpectedErrors = () => unexpectedErrors.splice(0);

export const hashText = async (text) => createHash("sha256").update(text).digest("hex");

export const reportError = (error) => {
  if (!(error instanceof ExpectedError)) unexpectedErrors.push(error);
};

export const createStorageServices = (storage) => ({
  storage,
  replicaStorage: storage.replica,
  hashText,
  reportError,
});
