import assert from "node:assert/strict";
import path from "node:path";
import { generateBattlePadding, generateBattles } from "../../dev/sampleFiles/sampleBattles";
import { EXPORT_WRITERS } from "../../dev/sampleFiles/sampleExports";
import { sumValues } from "../../utils/collections";
import { compileForHermes } from "../compileForHermes";
import { runOnHermes } from "../hermes";

const MIN_FILE_BYTES = 2e6;

const BATTLE_COUNTS = {
  "Conch Bay zip": 40,
  "s3s results.json": 20,
  "stat.ink": 210,
  "SplatNet 2": 20,
  CSV: 30_000,
  XLSX: 50_000,
  IkaLog: 40_000,
};

/** Node and Chromium have built-ins, such as `Worker`, that libraries use only for large input. */
export const checkReadersOnHermes = (): void => {
  const code = compileForHermes(path.join(__dirname, "readersEntry.ts"));
  for (const format of Object.keys(BATTLE_COUNTS) as (keyof typeof BATTLE_COUNTS)[]) {
    const battles = generateBattles(BATTLE_COUNTS[format]);
    const bytes = EXPORT_WRITERS[format](
      battles,
      generateBattlePadding().slice(0, format === "stat.ink" ? 48 : undefined),
    );
    assert(
      bytes.length >= MIN_FILE_BYTES,
      `The sample of ${format} has only ${bytes.length} bytes`,
    );
    const output = runOnHermes(
      `var FILE_BASE64 = "${Buffer.from(bytes).toString("base64")}"; ${code}`,
    );
    const splats = format === "IkaLog" ? 0 : sumValues(battles.map((battle) => battle.splats));
    assert.deepEqual(JSON.parse(output), { matchCount: battles.length, splats });
    console.log(
      `Hermes: read ${battles.length} matches from ${(bytes.length / 1e6).toFixed(1)} MB of ${format}`,
    );
  }
};
