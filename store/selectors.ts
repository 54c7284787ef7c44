import { createSelector } from "@reduxjs/toolkit";
import { DOCUMENT_NAMES, type DocumentName, type Documents } from "../models/database";
import { CATALOGUE_LISTS } from "../models/entities/matchFields";
import { createRecord } from "../utils/collections";
import type { RootState } from "./types";

/** The selected object stays the same until one of the named documents changes. */
const createDocumentsSelector = <Name extends DocumentName>(names: readonly Name[]) =>
  createSelector(
    names.map(
      (name) =>
        (state: RootState): unknown =>
          state.database[name],
    ),
    (...contents) =>
      createRecord(names, (name) => contents[names.indexOf(name)]) as Pick<Documents, Name>,
  );

export const selectDocuments = createDocumentsSelector(DOCUMENT_NAMES);
export const selectCatalogue = createDocumentsSelector(CATALOGUE_LISTS);
