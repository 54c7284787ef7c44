import * as fc from "fast-check";
import { getAllPages } from "../../models/database";
import { selectAllMatches } from "../../stats/selection";
import { writeCsv } from "../../transfer/formats/csv/writeCsv";
import { buildDatabase, listNamedMatches } from "../support/databases";
import { importFile } from "../support/importHarness";

const createCsv = (...rows) => ["result,stage,date", ...rows].join("\n");

const exportCsv = async (database) =>
  (await writeCsv(database, selectAllMatches(getAllPages(database)), 0)).text;

describe("export", () => {
  test("starts with a byte-order mark, so that Excel reads it as UTF-8", async () => {
    expect(await exportCsv(await buildDatabase({ matches: [{}] }))).toMatch(/^\uFEFFPlayer slot,/);
  });

  test.each(["=1+1", "+cmd", "-2 splats", "@home", "3-0", "007"])(
    "%s stays text in a spreadsheet",
    async (text) => {
      const csv = await exportCsv(
        await buildDatabase({ players: [text], matches: [{ stage: text, note: text }] }),
      );
      expect(csv.split(/[,\r]/).filter((cell) => cell === `'${text}`)).toHaveLength(3);
    },
  );

  test("a date-only match has no time", async () => {
    const database = await importFile(await buildDatabase(), createCsv("win,A,2026-03-14"));
    expect(await exportCsv(database)).toContain(",2026-03-14,");
  });

  test("importing an export gives the same matches", () => {
    const textArbitrary = fc
      .string({ unit: fc.constantFrom(..."a'=-@,;\"\n 1.あ🦑"), minLength: 1, maxLength: 8 })
      .map((text) => text.trim().replace(/\s+/g, "\n") || "a");
    const matchArbitrary = fc.record({
      player: fc.nat(1),
      playedAt: fc.integer({ min: 1.5e12, max: 1.79e12 }),
      outcome: fc.constantFrom("win", "lose"),
      stage: textArbitrary,
      shoes: fc.option(textArbitrary),
      lobby: fc.option(textArbitrary),
      tags: fc.uniqueArray(textArbitrary, { maxLength: 3 }),
      opponents: fc.array(textArbitrary, { maxLength: 4 }),
      power: fc.option(fc.integer({ min: -99_999, max: 99_999 }).map((tenths) => tenths / 10)),
      splats: fc.option(fc.nat(99)),
      points: fc.option(fc.nat(9999)),
      note: fc.option(textArbitrary),
    });
    const matchesArbitrary = fc.uniqueArray(matchArbitrary, {
      minLength: 1,
      selector: (match) => match.playedAt,
    });
    return fc.assert(
      fc.asyncProperty(matchesArbitrary, async (matches) => {
        const players = ["Aoi", "Ren"];
        const database = await buildDatabase({ players, matches });
        const imported = await importFile(
          await buildDatabase({ players }),
          await exportCsv(database),
        );
        expect(listNamedMatches(imported)).toEqual(listNamedMatches(database));
      }),
      { numRuns: 150 },
    );
  });
});
