import { SCENARIO_GROUPS } from "../scenarios";
import { NativeApp } from "./NativeApp";

describe.each(Object.entries(SCENARIO_GROUPS))("%s", (_groupName, scenarios) => {
  test.each(Object.entries(scenarios))("%s", (_name, runScenario) => runScenario(new NativeApp()));
});
