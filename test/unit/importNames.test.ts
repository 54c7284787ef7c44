import { mergeItem } from "../../store/changeBuilders";
import { changes } from "../../store/changes";
import { findImportLimitError } from "../../transfer/import/importLimits";
import { removeLobbySuffix } from "../../transfer/import/ruleSuffix";
import { buildDatabase, listNamedMatches } from "../support/databases";
import { applyChange, importFile, planFile } from "../support/importHarness";

const createCsv = (...stages) =>
  [
    "result,stage,date",
    ...stages.map((stage, index) => `win,${stage},${1.7e9 + index * 999}`),
  ].join("\n");
const listStages = (database) => listNamedMatches(database).map((match) => match.stage);
const buildWithStages = (...names) => buildDatabase({ items: names.map((stage) => ({ stage })) });

test("spellings of one name share one catalogue item", async () => {
  expect(
    listStages(
      await importFile(await buildWithStages("Pier 9"), createCsv("PIER  9", "ｐｉｅｒ 9")),
    ),
  ).toEqual(["Pier 9", "Pier 9"]);
});

test("a merged name is filed under the item that it was merged into", async () => {
  const database = await buildWithStages("Harbor", "Harbor Deck");
  const merged = await applyChange(
    database,
    mergeItem({ field: "stageId", id: database.stages[0].id }, database.stages[1].id),
  );
  expect(listStages(await importFile(merged, createCsv("Harbor")))).toEqual(["Harbor Deck"]);
});

test("a former name is filed under its item", async () => {
  const database = await buildWithStages("Harbor");
  const renamed = await applyChange(
    database,
    changes.itemRenamed({ field: "stageId", id: database.stages[0].id, name: "Harbor Deck" }),
  );
  expect(listStages(await importFile(renamed, createCsv("Harbor")))).toEqual(["Harbor Deck"]);
});

test("a mapped name stays mapped in later imports", async () => {
  const database = await buildWithStages("Pier");
  const mapped = await importFile(database, createCsv("さんばし"), {
    nameTargetIds: new Map([["stageId:さんばし", database.stages[0].id]]),
  });
  expect(listStages(await importFile(mapped, createCsv("さんばし", "さんばし")))).toEqual([
    "Pier",
    "Pier",
  ]);
});

test("a row that is left out adds no name", async () => {
  const database = await importFile(
    await buildDatabase(),
    `${createCsv("Pier")}\ndraw,Dock,2026-03-14`,
  );
  expect(database.stages).toMatchObject([{ name: "Pier" }]);
});

test.each([
  ["Splat Zones (Open)", "Anarchy Battle (Open)", "Splat Zones"],
  ["Turf War (Splatfest Open)", "Splatfest (Open)", "Turf War"],
  ["Splat Zones (Hard)", "Anarchy Battle (Open)", "Splat Zones (Hard)"],
])("%s in %s is shortened to %s", (ruleId, lobbyId, expected) => {
  expect(removeLobbySuffix({ ruleId, lobbyId })).toBe(expected);
});

test("players' names come before their slots", async () => {
  const text =
    "Player slot,Player,Outcome,Stage,Date\n1,Aoi,win,A,2026-03-14\n2,Ren,lose,B,2026-03-14";
  const database = await importFile(await buildDatabase({ players: ["Ren", "Aoi"] }), text);
  expect(listNamedMatches(database)).toMatchObject([
    { player: "Ren", stage: "B" },
    { player: "Aoi", stage: "A" },
  ]);
});

test("more names than a list can hold are refused in the preview", async () => {
  const database = await buildDatabase();
  const plan = await planFile(
    database,
    createCsv(...Array.from({ length: 3001 }, (_, index) => `Stage ${index}`)),
  );
  expect(findImportLimitError(database, plan, plan.rows)).toEqual({ code: "tooManyItems" });
});
