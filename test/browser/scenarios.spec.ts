import { SCENARIO_GROUPS } from "../scenarios";
import { test } from "./fixtures";

for (const [groupName, scenarios] of Object.entries(SCENARIO_GROUPS)) {
  test.describe(groupName, () => {
    for (const [name, runScenario] of Object.entries(scenarios)) {
      test(name, ({ app }) => runScenario(app));
    }
  });
}
