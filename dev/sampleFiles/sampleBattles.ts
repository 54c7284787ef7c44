// Battles in the shapes of other tools' exports, with invented names.
import { createRandom } from "../random";

export interface SampleBattle {
  id: string;
  startedAt: number;
  isWin: boolean;
  stage: string;
  splats: number;
}

export const generateBattles = (count: number, seed = 1): SampleBattle[] => {
  const random = createRandom(seed);
  return Array.from({ length: count }, (_, index) => ({
    id: random.nextId(),
    startedAt: Date.UTC(2026, 2, 14, 12, 0, 7) + index * 301_000,
    isWin: random.nextFraction() < 0.5,
    stage: random.pickItem(["Harbor Deck", "Kelp Market", "うみねこ港"]),
    splats: random.nextInteger(15),
  }));
};

/** A SplatNet 3 `vsHistoryDetail`. */
export const createSplatNet3Detail = (
  { id, startedAt, isWin, stage, splats }: SampleBattle,
  listing = "RECENT",
) => {
  const playedTime = new Date(startedAt).toISOString().replace(".000", "");
  const createPlayer = (weapon: string, isMyself = false) => ({
    isMyself,
    weapon: { name: weapon },
    headGear: { name: "Visor" },
    clothingGear: { name: "Reef Parka" },
    shoesGear: { name: "Sandals" },
    paint: 900,
    result: { kill: splats + 2, assist: 2, death: 4, special: 1 },
  });
  return {
    id: btoa(`VsHistoryDetail-u-sample:${listing}:${playedTime.replace(/[-:Z]/g, "")}_${id}`),
    judgement: isWin ? "WIN" : "LOSE",
    playedTime,
    duration: 180,
    vsStage: { name: stage },
    vsRule: { name: "Zone Control" },
    vsMode: { mode: "X_MATCH" },
    xMatch: { lastXPower: 2143.59 },
    myTeam: { players: [createPlayer("Brush"), createPlayer("Roller X", true)] },
    otherTeams: [{ players: [createPlayer("Brush"), createPlayer("Longshot")] }],
  };
};

export const createStatInkBattle = ({ id, startedAt, isWin, stage, splats }: SampleBattle) => {
  const createEntry = (name: string) => ({
    key: "key",
    name: { en_US: name, ja_JP: `${name}（和名）` },
  });
  return {
    uuid: id,
    result: isWin ? "win" : "lose",
    start_at: { time: startedAt / 1000 },
    end_at: { time: startedAt / 1000 + 180 },
    stage: createEntry(stage),
    rule: createEntry("Zone Control"),
    lobby: createEntry("X Battle"),
    weapon: createEntry("Roller X"),
    ...{ kill: splats, assist: 2, death: 4, special: 1, inked: 900 },
    x_power_after: 2143.5,
    their_team_members: ["Brush", "Longshot"].map((name) => ({ weapon: createEntry(name) })),
  };
};

export const createSplatNet2Result = ({ id, startedAt, isWin, stage, splats }: SampleBattle) => ({
  battle_number: id,
  start_time: startedAt / 1000,
  my_team_result: { key: isWin ? "victory" : "defeat" },
  stage: { name: stage },
  rule: { name: "Zone Control" },
  game_mode: { name: "X Battle" },
  x_power: 2143.5,
  player_result: {
    player: { principal_id: "sample", weapon: { name: "Roller X" }, head: { name: "Visor" } },
    ...{
      kill_count: splats,
      assist_count: 2,
      death_count: 4,
      special_count: 1,
      game_paint_point: 900,
    },
  },
  other_team_members: ["Brush", "Longshot"].map((name) => ({ player: { weapon: { name } } })),
});

/** Signed image references, which bring a battle to its real 170 KB, or about 60 KB zipped. */
export const generateBattlePadding = (seed = 1) => {
  const random = createRandom(seed);
  const createSignature = () =>
    btoa(String.fromCharCode(...Array.from({ length: 256 }, () => random.nextInteger(256))));
  return Array.from({ length: 220 }, (_, index) => ({
    name: `画像${index}`,
    image: `${"resources/sample/image/".repeat(17)}${createSignature()}`,
  }));
};
