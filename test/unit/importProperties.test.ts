import * as fc from "fast-check";
import { alignDatabase, countAllMatches } from "../../models/database";
import { mergeItem } from "../../store/changeBuilders";
import { changes } from "../../store/changes";
import { readBackup } from "../../transfer/backup/readBackup";
import { writeBackup } from "../../transfer/backup/writeBackup";
import { createTestId } from "../support/backupBuilder";
import { buildDatabase, listMatches, listNamedMatches, unwrapResult } from "../support/databases";
import { applyChange, importFile, updateStoredMatch } from "../support/importHarness";

const rowArbitrary = fc.record({
  date: fc.constantFrom("2026-03-14", "2026-03-15"),
  isTimed: fc.boolean(),
  outcome: fc.constantFrom("win", "lose"),
  stage: fc.constantFrom("Pier", "Dock"),
  splats: fc.nat(2),
});

const formatSheet = (rows) =>
  [
    "date,result,stage,splats",
    ...rows.map(({ date, time, outcome, stage, splats }) =>
      [`${date} ${time}`, outcome, stage, splats].join(),
    ),
  ].join("\n");

const pickMatch = ({ database }, index) => listMatches(database)[index % countAllMatches(database)];

const addRow = (state, index, row) => {
  const time = row.isTimed ? `20:${10 + 2 * state.rows.length}` : "";
  state.rows.splice(index % (state.rows.length + 1), 0, { ...row, time });
};

const SHEET_EDITS = {
  addRow,
  reorderRows: ({ rows }, index) => rows.push(...rows.splice(0, index % rows.length).reverse()),
  correctNumber: ({ rows }, index) => (rows[index % rows.length].splats += 1),
  correctResult: ({ rows }, index, { outcome }) => (rows[index % rows.length].outcome = outcome),
};

const createMatchEdit = (getUpdate) => async (state, index) => {
  state.database = await updateStoredMatch(
    state.database,
    pickMatch(state, index),
    getUpdate(state.database),
  );
};

const APP_EDITS = {
  setTime: createMatchEdit(() => ({ playedAt: Date.UTC(2025, 0, 1), playedOn: null })),
  setValues: createMatchEdit(({ stages }) => ({
    splats: 50,
    outcome: "lose",
    stageId: stages[0].id,
  })),
  moveToSibling: createMatchEdit(({ players }) => ({ playerId: players[1].id })),
  renameStage: async (state) => {
    state.database = await applyChange(
      state.database,
      changes.itemRenamed({
        field: "stageId",
        id: state.database.stages[0].id,
        name: createTestId(),
      }),
    );
  },
  mergeStages: async (state) => {
    const [source, target] = state.database.stages;
    if (target)
      state.database = await applyChange(
        state.database,
        mergeItem({ field: "stageId", id: source.id }, target.id),
      );
  },
  restoreBackup: async (state) => {
    state.database = unwrapResult(await readBackup((await writeBackup(state.database, 0)).text));
  },
  changeTimeZone: async (state, index) => {
    setTimeZone(["Asia/Tokyo", "Pacific/Honolulu"][index % 2]);
    state.database = await alignDatabase(state.database);
  },
};

/** Applies random `edits`, and after each imports the sheet, accepting updates, and calls `checkState`. */
const assertAfterEachImport = (edits, checkState) =>
  fc.assert(
    fc.asyncProperty(
      rowArbitrary,
      fc.array(
        fc.tuple(
          fc.constantFrom("addRow", "addRow", ...Object.keys(edits)),
          fc.nat(99),
          rowArbitrary,
        ),
        { minLength: 8, maxLength: 20 },
      ),
      async (firstRow, steps) => {
        const state = { rows: [], database: await buildDatabase({ players: ["Aoi", "Ren"] }) };
        for (const [name, index, row] of [["addRow", 0, firstRow], ...steps]) {
          await edits[name](state, index, row);
          state.database = await importFile(state.database, formatSheet(state.rows), {
            decisions: { changed: "update", similar: "skip" },
          });
          checkState(state);
        }
      },
    ),
    { numRuns: 150 },
  );

afterEach(() => setTimeZone());

test("the history equals the sheet through any edits to the sheet", () => {
  const listValues = (matches) =>
    matches.map(({ outcome, stage, splats }) => [outcome, stage, splats].join()).sort();
  return assertAfterEachImport(SHEET_EDITS, ({ rows, database }) =>
    expect(listValues(listNamedMatches(database))).toEqual(listValues(rows)),
  );
});

test("each row has exactly one match through any edits to the sheet and in the app", () =>
  assertAfterEachImport({ ...SHEET_EDITS, ...APP_EDITS }, ({ rows, database }) =>
    expect(countAllMatches(database)).toBe(rows.length),
  ));
