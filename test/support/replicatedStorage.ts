import { changes } from "../../store/changes";
import { createTestId, describeMatches } from "./backupBuilder";
import { buildDatabase, createSeededStorage } from "./databases";
import { openTestStore } from "./storeHarness";

/** An open store with two players, three pages and a current replica. */
export const openReplicatedStore = async () => {
  const storage = await createSeededStorage(
    await buildDatabase({
      players: ["Aoi", "Ren"],
      matches: [...describeMatches("WL".repeat(130)), { player: 1, note: "惜しい" }],
    }),
  );
  const app = await openTestStore(storage);
  const addMatch = () =>
    app.commit(
      changes.matchAdded({
        match: { ...app.getContent().matches[0], id: createTestId(), playedAt: 2e12 },
      }),
    );
  return { ...app, storage, addMatch };
};
