import { generateBattles } from "../../dev/sampleFiles/sampleBattles";
import { EXPORT_WRITERS } from "../../dev/sampleFiles/sampleExports";
import { MINUTE_MS } from "../../utils/calendar";
import { buildDatabase, listMatches, listNamedMatches } from "../support/databases";
import { importFile, listStatuses, planFile, updateStoredMatch } from "../support/importHarness";

const createCsv = (...rows) =>
  ["date,result,stage,rule,weapon,splats,deaths,points", ...rows].join("\n");
const importRows = async (...rows) =>
  importFile(await buildDatabase({ players: ["Aoi", "Ren"] }), createCsv(...rows));

const PIER_WIN = "2026-03-14,win,Pier";
const DOCK_LOSS = "2026-03-14,loss,Dock";

describe("a sheet that is imported again", () => {
  test("keeps the order of date-only rows, of which identical ones are separate matches", async () => {
    expect(
      listNamedMatches(await importRows(PIER_WIN, DOCK_LOSS, DOCK_LOSS)).map(
        (match) => match.stage,
      ),
    ).toEqual(["Pier", "Dock", "Dock"]);
  });

  test("adds a win that was typed above one on the same day and stage", async () => {
    const database = await importRows(`${PIER_WIN},Zones,Roller`);
    expect(
      await listStatuses(
        database,
        createCsv(`${PIER_WIN},Tower,Brush`, `${PIER_WIN},Zones,Roller`),
      ),
    ).toEqual(["new", "known"]);
  });

  test("is known after its times are read differently", async () => {
    const createTimes = (...times) =>
      ["date,result,stage,time", ...times.map((time) => `${PIER_WIN},${time}`)].join("\n");
    const database = await importFile(await buildDatabase(), createTimes("4:10", "4:20", "5:30"), {
      timeMeaning: "duration",
    });
    expect(
      await listStatuses(database, createTimes("4:10", "4:20", "5:30", "7:05"), {
        timeMeaning: "timeOfDay",
      }),
    ).toEqual(["known", "known", "known", "new"]);
  });

  test.each([
    ["monthFirst", "rejected"],
    ["dayFirst", "new"],
  ])("is known when a slip is read %s", async (dateOrder, status) => {
    const rows = ["11/2/2026,win,Pier", "11/3/2026,win,Pier"];
    const database = await importFile(await buildDatabase(), createCsv(...rows), {
      dateOrder: "monthFirst",
    });
    expect(
      await listStatuses(database, createCsv(...rows, "13/11/2026,win,Pier"), { dateOrder }),
    ).toEqual(["known", "known", status]);
  });

  test("is known without dates, on another day", async () => {
    const database = await importFile(await buildDatabase(), "result,stage\nwin,Pier", {
      day: 20_000,
    });
    expect(await listStatuses(database, "result,stage\nwin,Pier", { day: 20_100 })).toEqual([
      "known",
    ]);
  });

  test("fills in a column that was added", async () => {
    const database = await importFile(await importRows(PIER_WIN), createCsv(`${PIER_WIN},Zones`));
    expect(listNamedMatches(database)).toMatchObject([{ rule: "Zones" }]);
  });

  test("is new for a sibling", async () => {
    const database = await importRows(PIER_WIN);
    expect(
      await listStatuses(database, createCsv(PIER_WIN), {
        playerIds: new Map([["", database.players[1].id]]),
      }),
    ).toEqual(["new"]);
  });
});

describe("a correction in the sheet", () => {
  test.each([
    ["outcome", `${PIER_WIN},,,5`, "2026-03-14,loss,Pier,,,5"],
    ["splats", `${PIER_WIN},,,5`, `${PIER_WIN},,,6`],
    ["stageId", "2026-03-14,win,Peir", PIER_WIN],
    ["stageId", "2026-03-14 20:00,win,Pier", "2026-03-14 20:00,win,Mill"],
    ["playedAt", "2026-03-04,win,Pier", PIER_WIN],
  ])("of %s is offered as an update", async (field, before, after) => {
    const { rows } = await planFile(
      await importRows(DOCK_LOSS, before),
      createCsv(DOCK_LOSS, after),
    );
    expect(rows).toMatchObject([
      { status: "known" },
      { status: "changed", pairing: { conflicts: [field] } },
    ]);
  });

  test("leaves alone what was edited in the app", async () => {
    const database = await importRows(`${PIER_WIN},,,5,1`);
    const edited = await updateStoredMatch(database, listMatches(database)[0], { deaths: 9 });
    const updated = await importFile(edited, createCsv(`${PIER_WIN},,,6,1`), {
      decisions: { changed: "update" },
    });
    expect(listMatches(updated)).toMatchObject([{ splats: 6, deaths: 9 }]);
  });

  test("is not offered again once it is declined", async () => {
    const text = createCsv(`${PIER_WIN},,,6`);
    const database = await importFile(await importRows(`${PIER_WIN},,,5`), text, {
      decisions: { changed: "skip" },
    });
    expect([listMatches(database)[0].splats, await listStatuses(database, text)]).toEqual([
      5,
      ["known"],
    ]);
  });
});

describe("two sheets for one day", () => {
  test("with different stages add all their matches", async () => {
    expect(
      await listStatuses(await importRows(PIER_WIN), createCsv("2026-03-14,win,Mill")),
    ).toEqual(["new"]);
  });

  test("ask about a row that may be equal by chance", async () => {
    expect(
      await listStatuses(
        await importRows(PIER_WIN, DOCK_LOSS),
        createCsv(PIER_WIN, "2026-03-14,win,Mill"),
      ),
    ).toEqual(["similar", "new"]);
  });

  test.each([
    [PIER_WIN, "similar"],
    ["2026-03-14 20:00,win,Pier", "known"],
  ])("picked together, with %s in both, call the second %s", async (row, status) => {
    expect(
      await listStatuses(await buildDatabase(), { a: createCsv(row), b: createCsv(row) }),
    ).toEqual(["new", status]);
  });
});

describe("a match without a fingerprint", () => {
  const [first, second] = generateBattles(2).map((battle) => ({
    ...battle,
    isWin: true,
    stage: "Harbor Deck",
  }));
  const writeBattles = EXPORT_WRITERS["s3s results.json"];
  const logAfter = (battle, match = {}) =>
    buildDatabase({
      matches: [{ playedAt: battle.startedAt + 4 * MINUTE_MS, note: "Close", ...match }],
    });

  test("that was logged by hand has its blanks filled in by its battle", async () => {
    const database = await importFile(await logAfter(first), writeBattles([first]));
    expect(listNamedMatches(database)).toMatchObject([
      { note: "Close", splats: first.splats, weapon: "Roller X" },
    ]);
  });

  test.each([
    [first, ["known", "new"]],
    [second, ["new", "known"]],
  ])("pairs with the battle that ended before it (%#)", async (battle, expected) => {
    expect(await listStatuses(await logAfter(battle), writeBattles([first, second]))).toEqual(
      expected,
    );
  });

  test("on another stage is asked about", async () => {
    expect(
      await listStatuses(await logAfter(first, { stage: "Pier" }), writeBattles([first])),
    ).toEqual(["changed"]);
  });

  test("is known by its numbers after a change of time zone", async () => {
    const database = await buildDatabase({
      matches: [
        {
          playedAt: Date.UTC(2026, 2, 14, 21, 5, 9),
          stage: "Pier",
          splats: 5,
          deaths: 2,
          points: 900,
        },
      ],
    });
    expect(
      await listStatuses(database, createCsv("2026-03-14 21:05:09,win,Pier,,,5,2,900")),
    ).toEqual(["known"]);
  });

  test("with a time is asked about when a row has only its date", async () => {
    const database = await buildDatabase({
      matches: [{ playedAt: new Date(2026, 2, 14, 20).getTime(), stage: "Pier" }],
    });
    expect(await listStatuses(database, createCsv(PIER_WIN))).toEqual(["similar"]);
  });
});
