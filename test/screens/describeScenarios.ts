import { SCENARIO_GROUPS } from "../scenarios";
import { NativeApp } from "./NativeApp";

const SHARD_COUNT = 2;

/** Jest runs the tests of one file in sequence, so the scenarios are spread over several files. */
export const describeScenarios = (shardIndex) =>
  describe.each(Object.entries(SCENARIO_GROUPS))("%s", (_groupName, scenarios) => {
    const shard = Object.entries(scenarios).filter(
      (_, index) => index % SHARD_COUNT === shardIndex,
    );
    test.each(shard)("%s", (_name, runScenario) => runScenario(new NativeApp()));
  });
