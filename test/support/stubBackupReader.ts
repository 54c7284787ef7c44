import { createFailure, createSuccess } from "../../utils/result";

/** A backup reader that returns `databasesByText[text]`, and rejects any other text. */
export const createStubBackupReader = (databasesByText) => async (text) =>
  text in databasesByText
    ? createSuccess(databasesByText[text])
    : createFailure({ code: "notBackup" });
