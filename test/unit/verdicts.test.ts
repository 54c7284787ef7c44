import { createRandom } from "../../dev/random";
import { getAllPages } from "../../models/database";
import { findExtremes, rankItems } from "../../stats/ranking";
import { selectAllMatches } from "../../stats/selection";
import { getPValue, getPartitionVerdicts } from "../../stats/significance";
import { createWinRecord } from "../../stats/winRecord";
import { describeMatches } from "../support/backupBuilder";
import { buildDatabase } from "../support/databases";

const HISTORY_COUNT = 2000;

/** The fraction of simulated histories whose verdicts satisfy `isHit`. */
const simulateHistories = ({ itemCount, matchCount, getWinChance }, isHit) => {
  const random = createRandom(19);
  let hitCount = 0;
  for (let history = 0; history < HISTORY_COUNT; history++) {
    const records = Array.from({ length: itemCount }, createWinRecord);
    for (let match = 0; match < matchCount; match++) {
      const index = random.nextInteger(itemCount);
      records[index].matchCount++;
      if (random.nextFraction() < getWinChance(index)) records[index].winCount++;
    }
    if (isHit(getPartitionVerdicts(records))) hitCount++;
  }
  return hitCount / HISTORY_COUNT;
};

const rankMatches = async (dimension, ...matchLists) => {
  const database = await buildDatabase({ matches: matchLists.flat() });
  return rankItems(selectAllMatches(getAllPages(database)), database, dimension).items;
};

const listVerdicts = async (...parameters) =>
  (await rankMatches(...parameters)).map((row) => row.verdict);

test.each([
  [25, 2500, 0.5],
  [25, 476, 0.5],
  [5, 300, 0.5],
  [2, 200, 0.5],
  [25, 476, 0.85],
])(
  "at most 6%% of histories by chance get a clear verdict, with %i items, %i matches and a win rate of %d",
  (itemCount, matchCount, winChance) => {
    const hasClearVerdict = (verdicts) => verdicts.some((verdict) => verdict !== "unclear");
    expect(
      simulateHistories({ itemCount, matchCount, getWinChance: () => winChance }, hasClearVerdict),
    ).toBeLessThanOrEqual(0.06);
  },
);

test("one stage of 25 that is 20 points better over 2,500 matches is found 75% of the time", () => {
  const options = {
    itemCount: 25,
    matchCount: 2500,
    getWinChance: (index) => (index === 0 ? 0.7 : 0.5),
  };
  expect(
    simulateHistories(options, (verdicts) => verdicts[0] === "stronger"),
  ).toBeGreaterThanOrEqual(0.75);
});

test("3 of 4 against 1 of 4 has the mid-p value 18/70", () => {
  expect(getPValue({ winCount: 3, matchCount: 4 }, { winCount: 4, matchCount: 8 })).toBeCloseTo(
    18 / 70,
    12,
  );
});

test("the best so far has the highest rate among items with 10 matches", async () => {
  const items = await rankMatches(
    "stages",
    describeMatches("WWW", { stage: "Lucky" }),
    describeMatches("WWWWL".repeat(2), { stage: "Best" }),
    describeMatches("WWWL".repeat(30), { stage: "Busy" }),
  );
  expect(findExtremes(items)).toMatchObject({
    best: { item: { name: "Best" } },
    worst: { item: { name: "Busy" } },
  });
});

test.each([
  ["weapons", { weapon: "Brush" }, {}],
  ["opponents", { opponents: ["Brush"] }, {}],
  ["gear", { head: "Cap" }, { shoes: "Boots" }],
  ["tags", { tags: ["knockout"] }, { tags: ["lag"] }],
])(
  "under %s, wins with %j are not compared with losses with %j",
  async (dimension, winning, losing) => {
    const verdicts = await listVerdicts(
      dimension,
      describeMatches("W".repeat(20), winning),
      describeMatches("L".repeat(20), losing),
    );
    expect(new Set(verdicts)).toEqual(new Set(["unclear"]));
  },
);

test("clear items come before busier ones", async () => {
  const matchLists = ["WL".repeat(40), "W".repeat(20), "L".repeat(20)].map((outcomes, index) =>
    describeMatches(outcomes, { stage: `Stage ${index}` }),
  );
  expect(await listVerdicts("stages", ...matchLists)).toEqual(["stronger", "weaker", "unclear"]);
});
