import * as v from "@badrap/valita";
import {
  type Battle,
  type BattleFormat,
  OPTIONAL_NAMED,
  OPTIONAL_NUMBER,
  allowMissing,
  getJsonMember,
  parseShape,
} from "../../battles/battleFormat";

const PLAYER_SCHEMA = v.object({
  principal_id: allowMissing(v.string()),
  weapon: OPTIONAL_NAMED,
  head: OPTIONAL_NAMED,
  clothes: OPTIONAL_NAMED,
  shoes: OPTIONAL_NAMED,
});

const RESULT_SCHEMA = v.object({
  battle_number: v.union(v.string(), v.number()),
  start_time: v.number(),
  elapsed_time: OPTIONAL_NUMBER,
  my_team_result: v.object({ key: v.string() }),
  stage: OPTIONAL_NAMED,
  rule: OPTIONAL_NAMED,
  game_mode: OPTIONAL_NAMED,
  player_result: v.object({
    player: PLAYER_SCHEMA,
    kill_count: OPTIONAL_NUMBER,
    assist_count: OPTIONAL_NUMBER,
    death_count: OPTIONAL_NUMBER,
    special_count: OPTIONAL_NUMBER,
    game_paint_point: OPTIONAL_NUMBER,
  }),
  x_power: OPTIONAL_NUMBER,
  league_point: OPTIONAL_NUMBER,
  fes_power: OPTIONAL_NUMBER,
  other_team_members: allowMissing(v.array(v.object({ player: PLAYER_SCHEMA }))),
});

const TEAM_RESULTS: Record<string, Battle["outcome"]> = { victory: "win", defeat: "lose" };

const isResult = (json: unknown) => getJsonMember(json, "my_team_result") !== undefined;

export const splatNet2Format: BattleFormat = {
  code: "2",

  findBattles(json) {
    if (isResult(json)) return [json];
    const results = getJsonMember(json, "results");
    return Array.isArray(results) && results.some(isResult) ? results : undefined;
  },

  readBattle(value) {
    const result = parseShape(RESULT_SCHEMA, value);
    if (!result) return undefined;
    const { player, ...counts } = result.player_result;
    return {
      id: `${player.principal_id}:${result.battle_number}`,
      startedAt: result.start_time * 1000,
      durationSeconds: result.elapsed_time,
      outcome: TEAM_RESULTS[result.my_team_result.key],
      fields: {
        stageId: result.stage?.name,
        ruleId: result.rule?.name,
        lobbyId: result.game_mode?.name,
        weaponId: player.weapon?.name,
        headId: player.head?.name,
        clothingId: player.clothes?.name,
        shoesId: player.shoes?.name,
        splats: counts.kill_count,
        assists: counts.assist_count,
        deaths: counts.death_count,
        specials: counts.special_count,
        points: counts.game_paint_point,
        // A power of 0 has not been calculated yet.
        power: result.x_power || result.league_point || result.fes_power || null,
        opponentWeaponIds: result.other_team_members?.flatMap(
          (member) => member.player.weapon?.name ?? [],
        ),
      },
    };
  },
};
