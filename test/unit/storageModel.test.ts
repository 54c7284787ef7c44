import * as fc from "fast-check";
import { deepStrictEqual } from "node:assert";
import { isDeepStrictEqual } from "node:util";
import { createRandom } from "../../dev/random";
import { estimateBackupBytes } from "../../models/rules/capacity";
import { readBackup } from "../../transfer/backup/readBackup";
import { writeBackup } from "../../transfer/backup/writeBackup";
import { TestStorage } from "../support/TestStorage";
import { CHANGE_KINDS, generateChange } from "../support/changeModel";
import { flattenDatabase, unwrapResult } from "../support/databases";
import { openTestStore } from "../support/storeHarness";

const stepArbitrary = fc.record({
  kind: fc.constantFrom(...CHANGE_KINDS, "matchAdded", "matchAdded", "itemsAdded", "itemsAdded"),
  seed: fc.noBias(fc.nat()),
  fault: fc.constantFrom(
    undefined,
    undefined,
    undefined,
    "crash",
    "reject",
    "rejectAfterEffect",
    "outage",
  ),
  faultOffset: fc.nat(6),
  hitsReplica: fc.boolean(),
  wipedStorage: fc.constantFrom(...Array(8).fill(undefined), "primary", "replica"),
  restarts: fc.constantFrom(false, false, false, true),
});

const scheduleFault = (storage, { fault, faultOffset }) => {
  const firstIndex = storage.calls.length + faultOffset;
  if (fault === "outage")
    storage.getFault = ({ index }) => (index >= firstIndex ? "reject" : undefined);
  else storage.scheduleFault(faultOffset, fault);
};

/** Runs `steps`, checks the store against the reference after each, and returns the final store. */
const runSteps = async (steps) => {
  let storage = new TestStorage();
  let app = await openTestStore(storage);
  let reference = app.getContent();
  for (const step of steps) {
    const generated = await generateChange(step.kind, reference, createRandom(step.seed));
    if (!generated) continue;
    scheduleFault(step.hitsReplica ? storage.replica : storage, step);
    const result = await app.commit(generated.change);
    if (result === "crashed" || step.restarts) {
      storage = storage.clone();
      app = await openTestStore(storage);
    }
    const survivedCrash =
      result === "crashed" && isDeepStrictEqual(app.getContent(), generated.expected);
    if (result === true || survivedCrash) reference = generated.expected;
    deepStrictEqual(app.getContent(), reference);
    const restartedStorage = storage.clone();
    deepStrictEqual((await openTestStore(restartedStorage)).getContent(), reference);
    if (step.wipedStorage) {
      storage = restartedStorage.clone();
      (step.wipedStorage === "primary" ? storage : storage.replica).values.clear();
      app = await openTestStore(storage);
      deepStrictEqual(app.getContent(), reference);
    }
  }
  return app;
};

const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 80, size: "max" });

test("random changes, faults, wipes and restarts agree with the reference", () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      await runSteps(steps);
    }),
  ));

test("every reachable state survives an export and import unchanged", () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const app = await runSteps(steps.map((step) => ({ ...step, fault: undefined })));
      fc.pre(app.getContent().players.length > 0);
      const { text } = await writeBackup(app.getDatabase(), 0);
      expect(Buffer.byteLength(text)).toBeLessThanOrEqual(estimateBackupBytes(app.getDatabase()));
      const imported = flattenDatabase(unwrapResult(await readBackup(text)));
      deepStrictEqual(imported, { ...app.getContent(), preferences: imported.preferences });
    }),
  ));
