import { createRandom } from "../../dev/random";
import { createItem } from "../../models/entities/catalogue";
import { CATALOGUE_LISTS, FIELD_SPECS, REFERENCE_FIELDS } from "../../models/entities/matchFields";
import { createRecord } from "../../utils/collections";

export const createTestId = createRandom(2027).nextId;

/** The key under which a description has `field`, such as "stage" or "tags". */
export const getDescriptionKey = (field) => FIELD_SPECS[field].csvHeading.toLowerCase();

/**
 * Builds the JSON of a backup from a short description that uses names in place of ids. The key
 * `player` is an index into `players`, and defaults to 0. Matches default to the last few seconds.
 */
export const buildBackup = ({
  players = ["Aoi"],
  matches = [],
  presets = [],
  rotation = undefined,
  lobbyRotations = [],
  items = [],
  archived = [],
} = {}) => {
  const now = Date.now();
  const formatTime = (time = now) => new Date(time).toISOString();
  const catalogue = createRecord(CATALOGUE_LISTS, () => []);
  const itemsByKey = new Map();

  const resolveName = (field, name) => {
    if (!name) return null;
    if (Array.isArray(name)) return name.map((entry) => resolveName(field, entry));
    const key = `${FIELD_SPECS[field].list}:${FIELD_SPECS[field].slot}:${name}`;
    if (!itemsByKey.has(key)) {
      itemsByKey.set(key, {
        ...createItem(field, createTestId(), name),
        archived: archived.includes(name),
      });
      catalogue[FIELD_SPECS[field].list].push(itemsByKey.get(key));
    }
    return itemsByKey.get(key).id;
  };

  const playerEntities = players.map((name, index) => ({
    id: createTestId(),
    slot: index + 1,
    name,
    activePresetId: null,
    createdAt: formatTime(),
  }));

  const resolveEntity = ({ player = 0, ...description }) => {
    const entity = {
      id: createTestId(),
      playerId: playerEntities[player].id,
      updatedAt: formatTime(),
    };
    for (const [key, value] of Object.entries(description)) {
      const field = REFERENCE_FIELDS.find((candidate) => getDescriptionKey(candidate) === key);
      if (field) entity[field] = resolveName(field, value);
      else if (key === "secondStage") entity.secondStageId = resolveName("stageId", value);
      else entity[key] = value;
    }
    return entity;
  };

  items.forEach(resolveEntity);
  const presetEntities = presets.map(resolveEntity);
  for (const player of playerEntities) {
    player.activePresetId =
      presetEntities.find((preset) => preset.playerId === player.id)?.id ?? null;
  }

  return {
    schemaVersion: 2,
    appState: { activePlayerId: playerEntities[0].id },
    players: playerEntities,
    ...catalogue,
    currentSetups: [rotation ?? []].flat().map(resolveEntity),
    lobbySetups: lobbyRotations.map(resolveEntity),
    presets: presetEntities,
    matches: matches.map((match, index) => {
      const playedAt = formatTime(match.playedAt ?? now - matches.length + index);
      return resolveEntity({
        outcome: "win",
        stage: "Harbor Deck",
        ...match,
        playedAt,
        createdAt: playedAt,
      });
    }),
  };
};

/** One match description per letter of `outcomes`, such as "WWL". */
export const describeMatches = (outcomes, shared = {}) =>
  Array.from(outcomes, (letter) => ({ outcome: letter === "W" ? "win" : "lose", ...shared }));
