import { type Database, EMPTY_DATABASE, addMatches } from "../models/database";
import { type Catalogue, getFieldItems } from "../models/entities/catalogue";
import {
  type Loadout,
  type Match,
  PLAYER_SLOTS,
  type Preset,
  createMatch,
} from "../models/entities/entities";
import { getLoadout } from "../models/entities/loadout";
import {
  BLANK_FIELD_VALUES,
  type FieldValues,
  LOADOUT_FIELDS,
  OPT_IN_FIELDS,
  type OptInField,
} from "../models/entities/matchFields";
import { METRICS } from "../stats/metrics";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../utils/calendar";
import { createRecord } from "../utils/collections";
import { type Random, createRandom } from "./random";
import { generateSampleCatalogue } from "./sampleCatalogue";

export interface SampleOptions {
  /** Over all three players. The first has about 90% of them. */
  matchCount: number;
  seed: number;
  now?: number;
}

const PLAYER_NAMES = ["Aoi", "Ren", "ひなた"];
const PRESET_NAMES = ["Main", "Backline", "Just for fun"];
const METRIC_RANGES = { splats: 16, assists: 6, deaths: 12, specials: 7, points: 1900 };

// The opt-in fields start this many matches back, which keeps the largest sample within the limits.
const TRACKED_MATCH_COUNT = 100_000;

/** Returns a function that gives the opt-in fields of each match of one play session. */
const createOptInGenerator = (random: Random, catalogue: Catalogue) => {
  const lobbyId = random.pickItem(catalogue.lobbies).id;
  const opponentCount = random.nextFraction() < 0.5 ? 4 : 0;
  let powerTenths = 19_000 + random.nextInteger(2500);
  return (): Pick<FieldValues, OptInField> => ({
    lobbyId,
    power:
      random.nextFraction() < 0.25 ? (powerTenths += random.nextInteger(500) - 250) / 10 : null,
    tagIds: catalogue.tags.filter(() => random.nextFraction() < 0.04).map((tag) => tag.id),
    opponentWeaponIds: Array.from(
      { length: opponentCount },
      () => random.pickItem(catalogue.weapons).id,
    ),
  });
};

const generateLoadout = (random: Random, catalogue: Catalogue): Loadout =>
  createRecord(LOADOUT_FIELDS, (field) => random.pickItem(getFieldItems(catalogue, field)).id);

/** One player's play session that ends at `endTime`, newest match first. */
const generateSession = (
  random: Random,
  catalogue: Catalogue,
  preset: Preset,
  endTime: number,
  now: number,
  hasOptInFields: boolean,
): Match[] => {
  const generateOptInFields = createOptInGenerator(random, catalogue);
  const ruleId = random.pickItem(catalogue.rules).id;
  const stageIndexes = [0, 1].map(() => random.nextInteger(catalogue.stages.length));
  const loadout =
    random.nextFraction() < 0.5 ? getLoadout(preset) : generateLoadout(random, catalogue);
  const hasMetrics = random.nextFraction() < 0.85;
  const isBackdated = random.nextFraction() < 0.1;

  let playedAt = endTime;
  return Array.from({ length: 4 + random.nextInteger(24) }, () => {
    playedAt -= 4 * MINUTE_MS + random.nextInteger(3 * MINUTE_MS);
    const stageIndex = random.pickItem(stageIndexes);
    const winChance = 0.66 - (0.28 * stageIndex) / catalogue.stages.length;
    return createMatch(
      random.nextId(),
      {
        ...BLANK_FIELD_VALUES,
        playerId: preset.playerId,
        playedAt,
        playedOn: null,
        outcome: random.nextFraction() < winChance ? "win" : "lose",
        stageId: catalogue.stages[stageIndex].id,
        ruleId,
        ...loadout,
        ...(hasOptInFields && generateOptInFields()),
        ...createRecord(METRICS, (metric) =>
          hasMetrics ? random.nextInteger(METRIC_RANGES[metric]) : null,
        ),
        note: random.nextFraction() < 0.03 ? "Went to overtime" : null,
      },
      isBackdated ? Math.min(playedAt + DAY_MS + random.nextInteger(DAY_MS), now) : playedAt,
    );
  });
};

export const generateSampleDatabase = async ({
  matchCount,
  seed,
  now = Date.now(),
}: SampleOptions): Promise<Database> => {
  const random = createRandom(seed);
  const catalogue = generateSampleCatalogue(random);
  const playerIds = PLAYER_SLOTS.map(() => random.nextId());
  const presetLists = playerIds.map((playerId) =>
    PRESET_NAMES.map((name) => ({
      id: random.nextId(),
      playerId,
      name,
      ...generateLoadout(random, catalogue),
      updatedAt: now,
    })),
  );

  const matches: Match[] = [];
  for (let sessionIndex = 0, endTime = now; matches.length < matchCount; sessionIndex++) {
    const playerIndex = Math.max((sessionIndex % 20) - 17, 0);
    const session = generateSession(
      random,
      catalogue,
      random.pickItem(presetLists[playerIndex]),
      endTime,
      now,
      playerIndex === 0 && matches.length < TRACKED_MATCH_COUNT,
    );
    matches.push(...session.slice(0, matchCount - matches.length));
    endTime = session[session.length - 1].playedAt - 2 * HOUR_MS - random.nextInteger(20 * HOUR_MS);
  }

  return {
    ...EMPTY_DATABASE,
    ...catalogue,
    appState: { activePlayerId: playerIds[0] },
    players: PLAYER_SLOTS.map((slot, index) => ({
      id: playerIds[index],
      slot,
      name: PLAYER_NAMES[index],
      activePresetId: presetLists[index][0].id,
      trackedFields: index === 0 ? OPT_IN_FIELDS : [],
      createdAt: now,
    })),
    currentSetups: playerIds.map((playerId, index) => ({
      playerId,
      lobbyId: null,
      ruleId: catalogue.rules[index].id,
      stageId: catalogue.stages[index].id,
      secondStageId: null,
      updatedAt: now,
    })),
    presets: presetLists.flat(),
    histories: await addMatches({}, matches),
  };
};
