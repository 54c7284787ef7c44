// A plain reference for every kind of change. Each generator takes flattened content and returns a
// random change with the content that it must produce, or undefined if none is possible.
import { EMPTY_DATABASE } from "../../models/database";
import { createItem, findItem, getFieldItems } from "../../models/entities/catalogue";
import { getLoadout } from "../../models/entities/loadout";
import {
  FIELD_SPECS,
  LOADOUT_FIELDS,
  OPT_IN_FIELDS,
  REFERENCE_FIELDS,
  createFieldRecord,
} from "../../models/entities/matchFields";
import { trackUsedFields } from "../../models/entities/tracking";
import { MAX_ALIASES_PER_ITEM } from "../../models/rules/limits";
import { mergeItem } from "../../store/changeBuilders";
import { changes } from "../../store/changes";
import { applyImportPlan } from "../../transfer/import/applyPlan";
import { DEFAULT_DECISIONS } from "../../transfer/import/decisions";
import { createRecord, toggleItem } from "../../utils/collections";
import { describeMatches } from "./backupBuilder";
import { buildDatabase, flattenDatabase } from "./databases";
import { getDayNumber } from "./statsCases";

const replaceEntity = (entities, id, update) =>
  entities.map((entity) => (entity.id === id ? { ...entity, ...update } : entity));
const removeEntity = (entities, id, key = "id") => entities.filter((entity) => entity[key] !== id);

const pickId = (content, random, field) =>
  random.pickItem(getFieldItems(content, field))?.id ?? null;

const pickItemKey = (content, random) => {
  const field = random.pickItem(REFERENCE_FIELDS);
  const id = pickId(content, random, field);
  return id && { field, id };
};

const generateMatch = (content, random) => {
  const playedAt = (random.pickItem(content.matches)?.playedAt ?? 1.7e12) + random.nextInteger(3);
  const match = {
    id: random.nextId(),
    playerId: random.pickItem(content.players).id,
    playedAt,
    playedOn: random.nextFraction() < 0.2 ? getDayNumber(playedAt) : null,
    outcome: random.pickItem(["win", "lose"]),
    ...createFieldRecord({
      item: (field) => pickId(content, random, field),
      items: (field) => {
        const ids = Array.from({ length: random.nextInteger(4) }, () =>
          pickId(content, random, field),
        ).filter(Boolean);
        return FIELD_SPECS[field].allowsDuplicates ? ids : Array.from(new Set(ids));
      },
      number: (field) => random.pickItem([null, 0, FIELD_SPECS[field].min, FIELD_SPECS[field].max]),
      text: () => random.pickItem([null, '惜しい "\\" 🦑']),
    }),
    fingerprints: random.pickItem([null, "abc123"]),
    createdAt: playedAt + random.nextInteger(2),
    updatedAt: 1.8e12,
  };
  return match.stageId && match;
};

const keepFirstPerLobby = (setups) =>
  setups.filter(
    (setup) =>
      setup.lobbyId &&
      setup ===
        setups.find(
          (other) => other.playerId === setup.playerId && other.lobbyId === setup.lobbyId,
        ),
  );

const redirectReferences = (content, sourceId, targetId) => {
  const redirectValue = (key, value) => {
    if (!Array.isArray(value)) return value === sourceId ? targetId : value;
    const ids = value.map((id) => redirectValue(key, id));
    return key === "tagIds" ? Array.from(new Set(ids)) : ids;
  };
  const redirect = (entity) =>
    Object.fromEntries(
      Object.entries(entity).map(([key, value]) => [key, redirectValue(key, value)]),
    );
  const normalizeStages = (setup) => {
    const [stageId = null, secondStageId = null] = new Set(
      [setup.stageId, setup.secondStageId].filter(Boolean),
    );
    return { ...setup, stageId, secondStageId };
  };
  return {
    matches: content.matches.map(redirect),
    presets: content.presets.map(redirect),
    currentSetups: content.currentSetups.map(redirect).map(normalizeStages),
    lobbySetups: keepFirstPerLobby(content.lobbySetups.map(redirect).map(normalizeStages)),
  };
};

const joinAliases = (...names) =>
  [...new Set(names.flat().filter(Boolean))].slice(-MAX_ALIASES_PER_ITEM);

const createItemUpdater = (createChange, getUpdate) => (content, random) => {
  const key = pickItemKey(content, random);
  if (!key) return undefined;
  const list = FIELD_SPECS[key.field].list;
  const update = getUpdate(random, findItem(content[list], key.id));
  return [
    createChange({ ...key, ...update }),
    { [list]: replaceEntity(content[list], key.id, update) },
  ];
};

const GENERATORS = {
  matchAdded: (content, random) => {
    const match = generateMatch(content, random);
    return match && [changes.matchAdded({ match }), { matches: [...content.matches, match] }];
  },
  matchAddedWithPreset: (content, random) => {
    const match = generateMatch(content, random);
    if (!match) return undefined;
    const { playerId } = match;
    const preset = {
      id: random.nextId(),
      playerId,
      name: "Kept",
      ...createRecord(LOADOUT_FIELDS, (field) => match[field]),
      updatedAt: 1,
    };
    const players = replaceEntity(content.players, playerId, { activePresetId: preset.id });
    return [
      changes.matchAdded({ match, preset }),
      { matches: [...content.matches, match], presets: [...content.presets, preset], players },
    ];
  },
  matchEdited: (content, random) => {
    const previous = random.pickItem(content.matches);
    if (!previous) return undefined;
    const match = { ...generateMatch(content, random), id: previous.id };
    return [
      changes.matchEdited({ match, previousPlayerId: previous.playerId }),
      { matches: replaceEntity(content.matches, match.id, match) },
    ];
  },
  matchDeleted: (content, random) => {
    const match = random.pickItem(content.matches);
    return (
      match && [changes.matchDeleted(match), { matches: removeEntity(content.matches, match.id) }]
    );
  },

  itemsAdded: (content, random) => {
    const field = random.pickItem(REFERENCE_FIELDS);
    const items = [random.nextId(), random.nextId()].map((id) =>
      createItem(field, id, id.slice(0, 13)),
    );
    const list = FIELD_SPECS[field].list;
    return [changes.itemsAdded({ field, items }), { [list]: [...content[list], ...items] }];
  },
  itemRenamed: createItemUpdater(changes.itemRenamed, (random, item) => ({
    name: random.nextId().slice(0, 13),
    aliases: joinAliases(item.aliases, item.name),
  })),
  itemArchived: createItemUpdater(changes.itemArchived, () => ({ archived: true })),
  itemRestored: createItemUpdater(changes.itemRestored, () => ({ archived: false })),
  itemDeleted: (content, random) => {
    const key = pickItemKey(content, random);
    if (!key || content.matches.some((match) => Object.values(match).flat().includes(key.id)))
      return undefined;
    const list = FIELD_SPECS[key.field].list;
    return [
      changes.itemDeleted(key),
      { ...redirectReferences(content, key.id, null), [list]: removeEntity(content[list], key.id) },
    ];
  },
  itemMerged: (content, random) => {
    const field = random.pickItem(REFERENCE_FIELDS);
    const [source, target] = [0, 1].map(() => random.pickItem(getFieldItems(content, field)));
    if (source === target) return undefined;
    const list = FIELD_SPECS[field].list;
    const withSource = replaceEntity(content[list], source.id, { archived: true, aliases: [] });
    const items = replaceEntity(withSource, target.id, {
      archived: source.archived && target.archived,
      aliases: joinAliases(
        [target.aliases, source.aliases, source.name].flat().filter((name) => name !== target.name),
      ),
    });
    return [
      mergeItem({ field, id: source.id }, target.id),
      { ...redirectReferences(content, source.id, target.id), [list]: items },
    ];
  },

  stageNoteSaved: (content, random) => {
    const key = {
      playerId: random.pickItem(content.players).id,
      ruleId: pickId(content, random, "ruleId"),
      stageId: content.stages[0]?.id,
    };
    const note = { ...key, text: random.pickItem(["", "Hold mid"]), updatedAt: 3 };
    const otherNotes = content.stageNotes.filter((other) =>
      Object.keys(key).some((name) => other[name] !== key[name]),
    );
    return (
      key.stageId && [
        changes.stageNoteSaved(note),
        { stageNotes: note.text ? [...otherNotes, note] : otherNotes },
      ]
    );
  },

  activePresetSaved: (content, random) => {
    const playerId = random.pickItem(content.players).id;
    const preset = {
      id: random.nextId(),
      playerId,
      name: "Active",
      ...getLoadout(undefined),
      updatedAt: 2,
    };
    return [
      changes.activePresetSaved(preset),
      {
        presets: [...content.presets, preset],
        players: replaceEntity(content.players, playerId, { activePresetId: preset.id }),
      },
    ];
  },
  presetSaved: (content, random) => {
    const previous = random.pickItem([undefined, ...content.presets]);
    const playerId = previous?.playerId ?? random.pickItem(content.players).id;
    const loadout = createRecord(LOADOUT_FIELDS, (field) => pickId(content, random, field));
    const preset = {
      id: previous?.id ?? random.nextId(),
      playerId,
      name: "Saved",
      ...loadout,
      updatedAt: 2,
    };
    const isFirst = content.presets.every((other) => other.playerId !== playerId);
    return [
      changes.presetSaved(preset),
      {
        presets: previous
          ? replaceEntity(content.presets, preset.id, preset)
          : [...content.presets, preset],
        players: replaceEntity(
          content.players,
          playerId,
          isFirst ? { activePresetId: preset.id } : {},
        ),
      },
    ];
  },
  presetActivated: (content, random) => {
    const preset = random.pickItem(content.presets);
    return (
      preset && [
        changes.presetActivated(preset),
        { players: replaceEntity(content.players, preset.playerId, { activePresetId: preset.id }) },
      ]
    );
  },
  presetDeleted: (content, random) => {
    const preset = random.pickItem(content.presets);
    if (!preset) return undefined;
    const players = content.players.map((player) =>
      player.activePresetId === preset.id ? { ...player, activePresetId: null } : player,
    );
    return [
      changes.presetDeleted(preset.id),
      { presets: removeEntity(content.presets, preset.id), players },
    ];
  },

  playersAdded: (content, random) => {
    const slot = random.pickItem([2, 3]);
    if (content.players.some((player) => player.slot === slot)) return undefined;
    const player = {
      id: random.nextId(),
      slot,
      name: "Ren",
      activePresetId: null,
      trackedFields: [],
      createdAt: 3,
    };
    return [
      changes.playersAdded([player]),
      { players: [...content.players, player].sort((left, right) => left.slot - right.slot) },
    ];
  },
  playerRenamed: (content, random) => {
    const update = { id: random.pickItem(content.players).id, name: random.nextId().slice(0, 8) };
    return [
      changes.playerRenamed(update),
      { players: replaceEntity(content.players, update.id, update) },
    ];
  },
  playerActivated: (content, random) => {
    const { id } = random.pickItem(content.players);
    return [changes.playerActivated(id), { appState: { activePlayerId: id } }];
  },
  playerRemoved: (content, random) => {
    const { id, slot } = random.pickItem(content.players);
    if (slot === 1) return undefined;
    const { activePlayerId } = content.appState;
    return [
      changes.playerRemoved(id),
      {
        ...createRecord(
          ["matches", "presets", "currentSetups", "lobbySetups", "stageNotes"],
          (list) => removeEntity(content[list], id, "playerId"),
        ),
        players: removeEntity(content.players, id),
        appState: {
          activePlayerId: activePlayerId === id ? content.players[0].id : activePlayerId,
        },
        preferences: {
          ...content.preferences,
          expandedFormPlayerIds: content.preferences.expandedFormPlayerIds.filter(
            (other) => other !== id,
          ),
        },
      },
    ];
  },
  setupSaved: (content, random) => {
    const playerId = random.pickItem(content.players).id;
    const setup = {
      playerId,
      ruleId: pickId(content, random, "ruleId"),
      stageId: pickId(content, random, "stageId"),
      secondStageId: null,
      lobbyId: pickId(content, random, "lobbyId"),
      updatedAt: 4,
    };
    return [
      changes.setupSaved(setup),
      {
        currentSetups: [...removeEntity(content.currentSetups, playerId, "playerId"), setup],
        lobbySetups: keepFirstPerLobby(
          [
            setup,
            ...content.currentSetups.filter((other) => other.playerId === playerId),
            ...content.lobbySetups,
          ].map((other) => ({ ...other })),
        ),
      },
    ];
  },
  formExpansionChanged: (content, random) => {
    const playerId = random.pickItem(content.players).id;
    const ids = content.preferences.expandedFormPlayerIds;
    const isExpanded = !ids.includes(playerId);
    const expandedFormPlayerIds = isExpanded
      ? [...ids, playerId]
      : ids.filter((id) => id !== playerId);
    return [
      changes.formExpansionChanged({ playerId, isExpanded }),
      { preferences: { ...content.preferences, expandedFormPlayerIds } },
    ];
  },

  trackingToggled: (content, random) => {
    const { id, trackedFields } = random.pickItem(content.players);
    const field = random.pickItem(OPT_IN_FIELDS);
    return [
      changes.trackingToggled({ playerId: id, field }),
      {
        players: replaceEntity(content.players, id, {
          trackedFields: toggleItem(trackedFields, field),
        }),
      },
    ];
  },
  preferencesChanged: (content, random) => {
    const update = { lastBackupAt: random.nextInteger(1e9) };
    return [
      changes.preferencesChanged(update),
      { preferences: { ...content.preferences, ...update } },
    ];
  },

  matchImported: (content, random) => {
    const match = generateMatch(content, random);
    if (!match) return undefined;
    const stage = createItem("stageId", random.nextId(), match.id.slice(0, 13));
    const imported = {
      ...match,
      stageId: stage.id,
      fingerprints: "t0",
      createdAt: 5,
      updatedAt: 5,
    };
    const plan = {
      rows: [{ status: "new", values: imported, fingerprint: "t0" }],
      unknownNames: [{ field: "stageId", item: stage }],
    };
    return [
      async (database) =>
        changes.databaseReplaced(
          await applyImportPlan(database, plan, DEFAULT_DECISIONS, {
            createId: () => match.id,
            now: 5,
          }),
        ),
      {
        matches: [...content.matches, imported],
        stages: [...content.stages, stage],
        players: content.players.map((player) => trackUsedFields(player, [imported])),
      },
    ];
  },
  databaseReplaced: async (_content, random) => {
    const matches = describeMatches("WL".repeat(random.pickItem([1, 125, 400])));
    const database = await buildDatabase({ players: ["Mio", "Ren"], matches });
    return [changes.databaseReplaced(database), flattenDatabase(database)];
  },
  allDataDeleted: () => [changes.databaseReplaced(EMPTY_DATABASE), flattenDatabase(EMPTY_DATABASE)],
};

export const CHANGE_KINDS = Object.keys(GENERATORS);

const generateFirstPlayer = (_content, random) => {
  const player = {
    id: random.nextId(),
    slot: 1,
    name: "Aoi",
    activePresetId: null,
    trackedFields: [],
    createdAt: 0,
  };
  return [
    changes.playersAdded([player]),
    { players: [player], appState: { activePlayerId: player.id } },
  ];
};

/** Without a player, the only possible change is Player setup, whatever `kind` is. */
export const generateChange = async (kind, content, random) => {
  const generate = content.players.length === 0 ? generateFirstPlayer : GENERATORS[kind];
  const [change, update] = (await generate(content, random)) ?? [];
  if (!change) return undefined;

  const expected = { ...content, ...update };
  const getSlot = (match) => expected.players.find((player) => player.id === match.playerId).slot;
  expected.matches = expected.matches.toSorted(
    (left, right) =>
      getSlot(left) - getSlot(right) ||
      left.playedAt - right.playedAt ||
      left.createdAt - right.createdAt ||
      (left.id < right.id ? -1 : 1),
  );
  return { change, expected };
};
