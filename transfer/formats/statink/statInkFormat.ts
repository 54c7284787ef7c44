import * as v from "@badrap/valita";
import { type Language, getLanguage } from "../../../i18n";
import { createRecord } from "../../../utils/collections";
import {
  type Battle,
  type BattleFormat,
  OPTIONAL_NUMBER,
  allowMissing,
  getJsonMember,
  parseShape,
} from "../../battles/battleFormat";

const ITEM_SCHEMA = v.object({ key: v.string(), name: v.record(v.string().nullable()) });
const OPTIONAL_ITEM = allowMissing(ITEM_SCHEMA);
const OPTIONAL_TIME = allowMissing(v.object({ time: v.number() }));

const BATTLE_SCHEMA = v.object({
  uuid: v.string(),
  result: allowMissing(v.string()),
  ...createRecord(["start_at", "end_at", "created_at"] as const, () => OPTIONAL_TIME),
  ...createRecord(["stage", "rule", "weapon", "lobby"] as const, () => OPTIONAL_ITEM),
  ...createRecord(["kill", "assist", "death", "special", "inked"] as const, () => OPTIONAL_NUMBER),
  their_team_members: allowMissing(v.array(v.object({ weapon: OPTIONAL_ITEM }))),
});

const POWER_KEYS = [
  "x_power_after",
  "x_power_before",
  "bankara_power_after",
  "bankara_power_before",
  "fest_power",
  "event_power",
];

const RESULTS: Record<string, Battle["outcome"]> = {
  win: "win",
  lose: "lose",
  draw: "draw",
  exempted_lose: "exemptedLoss",
};

const NAME_LOCALES: Record<Language, string> = {
  en: "en_US",
  ja: "ja_JP",
  zhHans: "zh_CN",
  zhHant: "zh_TW",
};

const getLocalName = (item: v.Infer<typeof ITEM_SCHEMA> | null | undefined) =>
  item && (item.name[NAME_LOCALES[getLanguage()]] ?? item.name.en_US ?? item.key);

export const statInkFormat: BattleFormat = {
  code: "s",

  findBattles: (json) =>
    getJsonMember(json, "uuid") && getJsonMember(json, "result") !== undefined ? [json] : undefined,

  readBattle(value) {
    const battle = parseShape(BATTLE_SCHEMA, value);
    const start = battle?.start_at ?? battle?.end_at ?? battle?.created_at;
    if (!battle || !start) return undefined;
    return {
      id: battle.uuid,
      startedAt: start.time * 1000,
      durationSeconds: battle.end_at && battle.end_at.time - start.time,
      outcome: RESULTS[battle.result ?? ""],
      fields: {
        stageId: getLocalName(battle.stage),
        ruleId: getLocalName(battle.rule),
        lobbyId: getLocalName(battle.lobby),
        weaponId: getLocalName(battle.weapon),
        splats: battle.kill,
        assists: battle.assist,
        deaths: battle.death,
        specials: battle.special,
        points: battle.inked,
        // Database decimals can arrive as strings.
        power: POWER_KEYS.map((key) => Number(getJsonMember(value, key))).find(Boolean),
        opponentWeaponIds: battle.their_team_members?.flatMap(
          (member) => getLocalName(member.weapon) ?? [],
        ),
      },
    };
  },
};
