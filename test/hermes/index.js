// Runs before the production bundle on the command-line Hermes. See tools/release/productionRun.ts.
import "./builtIns";
import "./expoModules";
import { ROOT_TAG, findView, listTexts, tapView, typeText } from "./fabric";
import { runTimers } from "./timers";
import "./turboModules";

const MAX_WAIT_STEPS = 100;

const waitFor = async (description, findResult) => {
  for (let step = 0; step < MAX_WAIT_STEPS; step++) {
    await runTimers(20);
    const result = findResult();
    if (result) return result;
  }
  throw new Error(`Timeout waiting for ${description}. On screen: ${listTexts().join(" | ")}`);
};

const waitForText = (text) => waitFor(text, () => listTexts().includes(text));
const tap = async (name) => tapView(await waitFor(name, () => findView(name)));
const type = async (label, text) => typeText(await waitFor(label, () => findView(label)), text);

const runScenario = async (launchTime) => {
  globalThis.RN$AppRegistry.runApplication("main", {
    rootTag: ROOT_TAG,
    initialProps: {},
    fabric: true,
  });
  if (globalThis.STORED_VALUES) {
    await waitForText("Last 5 matches");
    return `passed from launch to Home in ${Date.now() - launchTime} ms`;
  }
  await type("Player 1", "Aoi");
  await tap("Save");
  await tap("Win");
  await type("Search or type a new name", "Harbor Deck");
  await tap("Add new");
  await tap("Save");
  await waitForText("Saved");
  await tap("History");
  await waitForText("1 match · 1W–0L · 100.0%");
  await tap("Stats");
  await tap("By Stage");
  await waitForText("Win rate");
  // An unhandled rejection is reported only after two seconds.
  await runTimers(3000);
  return "passed from a first launch to Stats";
};

const launchTime = Date.now();
// The bundle follows this script, and has run by the time that this promise is handled.
Promise.resolve(launchTime)
  .then(runScenario)
  .then(print, (error) => print(error.stack));
