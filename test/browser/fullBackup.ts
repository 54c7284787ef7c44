import { createRandom } from "../../dev/random";
import { DAY_MS, MINUTE_MS } from "../../utils/calendar";
import { buildBackup } from "../support/backupBuilder";

export const LONG_STAGE = "Saltmarsh Observatory and Ferry Terminal";
const JAPANESE_STAGE = "うみねこ展望台と連絡船ターミナルの北側にある倉庫街";
export const LONG_WEAPON = "Anniversary Custom Longshot Sprayer Deco";
const STAGES = [
  LONG_STAGE,
  JAPANESE_STAGE,
  "Harbor Deck",
  "Kelp Market",
  "Dry Dock",
  "Pier 9",
  "Tide Mill",
];
const RULES = ["Zone Control (Weekend Series)", "ガチエリア", "Paint Rush", "Relic Run", undefined];
const WEAPONS = [LONG_WEAPON, "Roller X", "わかばローラー"];
export const GEAR = {
  head: "Limited Edition Reflective Night Goggles",
  clothing: "Reef Parka",
  shoes: "しおかぜサンダル",
};

const LOBBIES = ["Weekend Tournament Qualifier", "Xマッチ"];
const TAGS = ["knockout", "overextended at the end", "回線落ち"];

/** A history with long and Japanese names, for looking at full screens. */
export const buildFullBackup = ({ tracksEverything = false } = {}) => {
  const random = createRandom(7);
  return buildBackup({
    players: ["Aoi", "Maximiliana-Josefine", "ひなた（おとうと）"],
    rotation: {
      lobby: tracksEverything ? LOBBIES[0] : null,
      rule: RULES[0],
      stage: LONG_STAGE,
      secondStage: JAPANESE_STAGE,
    },
    presets: [
      { name: "Weekend ranked build", weapon: LONG_WEAPON, ...GEAR },
      { name: "ローラー", weapon: "わかばローラー" },
    ],
    items: [{ rule: "Shell Toss" }],
    archived: ["Relic Run"],
    matches: Array.from({ length: 240 }, (_, index) => ({
      playedAt: Date.now() - Math.floor(index / 12) * 1.3 * DAY_MS - (index % 12) * 6 * MINUTE_MS,
      outcome: random.pickItem(["win", "lose"]),
      stage: random.pickItem(STAGES),
      rule: RULES[Math.floor(index / 4) % RULES.length],
      weapon: random.pickItem(WEAPONS),
      ...GEAR,
      ...(tracksEverything && {
        lobby: LOBBIES[index % 2],
        rule: RULES[index % 2],
        power: index % 3 === 0 ? 2000.5 + random.nextInteger(300) : null,
        tags: TAGS.filter(() => random.nextFraction() < 0.3),
        opponents: [0, 1, 2, 3].map(() => random.pickItem(WEAPONS)),
      }),
      ...(index % 5 > 0 && {
        splats: random.nextInteger(20),
        assists: 3,
        deaths: random.nextInteger(12),
        specials: 2,
        points: 1234,
      }),
    })),
  });
};
