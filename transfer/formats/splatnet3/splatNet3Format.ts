import * as v from "@badrap/valita";
import { type Translations, translate } from "../../../i18n";
import { parseIsoTimestamp } from "../../../utils/timestamp";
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
  isMyself: allowMissing(v.boolean()),
  weapon: OPTIONAL_NAMED,
  headGear: OPTIONAL_NAMED,
  clothingGear: OPTIONAL_NAMED,
  shoesGear: OPTIONAL_NAMED,
  paint: OPTIONAL_NUMBER,
  result: allowMissing(
    v.object({ kill: v.number(), assist: v.number(), death: v.number(), special: v.number() }),
  ),
});
const TEAM_SCHEMA = v.object({ players: v.array(PLAYER_SCHEMA) });

const DETAIL_SCHEMA = v.object({
  id: v.string().assert((id) => /^([a-z\d+/]{4})*([a-z\d+/]{2}==|[a-z\d+/]{3}=)?$/i.test(id)),
  judgement: v.string(),
  playedTime: v.string(),
  duration: OPTIONAL_NUMBER,
  vsStage: OPTIONAL_NAMED,
  vsRule: OPTIONAL_NAMED,
  vsMode: allowMissing(v.object({ mode: v.string() })),
  myTeam: TEAM_SCHEMA,
  otherTeams: allowMissing(v.array(TEAM_SCHEMA)),
  xMatch: allowMissing(v.object({ lastXPower: OPTIONAL_NUMBER })),
  bankaraMatch: allowMissing(
    v.object({
      mode: allowMissing(v.string()),
      bankaraPower: allowMissing(v.object({ power: OPTIONAL_NUMBER })),
    }),
  ),
  festMatch: allowMissing(v.object({ myFestPower: OPTIONAL_NUMBER })),
  leagueMatch: allowMissing(v.object({ myLeaguePower: OPTIONAL_NUMBER })),
});

const JUDGEMENTS: Record<string, Battle["outcome"]> = {
  WIN: "win",
  LOSE: "lose",
  DEEMED_LOSE: "lose",
  DRAW: "draw",
  EXEMPTED_LOSE: "exemptedLoss",
};

const LOBBIES: Partial<Record<string, keyof Translations["lobby"]>> = {
  REGULAR: "regular",
  BANKARA_OPEN: "anarchyOpen",
  BANKARA_CHALLENGE: "anarchySeries",
  X_MATCH: "x",
  LEAGUE: "challenge",
  FEST: "splatfest",
  PRIVATE: "private",
};

// What precedes this part of a decoded id names the listing that the battle was fetched from.
const STABLE_ID_LENGTH = 52;

const getLobbyName = ({ vsMode, bankaraMatch }: v.Infer<typeof DETAIL_SCHEMA>) => {
  const lobby =
    vsMode && LOBBIES[vsMode.mode === "BANKARA" ? `BANKARA_${bankaraMatch?.mode}` : vsMode.mode];
  return lobby && translate(`lobby.${lobby}`);
};

/** The wrappers of Conch Bay, s3s and s3si.ts, in that order, and a battle without one. */
const unwrapDetail = (json: unknown): unknown =>
  getJsonMember(json, "vsHistoryDetail") ??
  getJsonMember(json, "data", "vsHistoryDetail") ??
  (getJsonMember(json, "type") === "VS" ? getJsonMember(json, "data", "detail") : undefined) ??
  (getJsonMember(json, "vsStage") && json);

export const splatNet3Format: BattleFormat = {
  code: "3",

  findBattles(json) {
    const battles = getJsonMember(json, "battles");
    const details = (Array.isArray(battles) ? battles : [json]).map(unwrapDetail).filter(Boolean);
    return details.length > 0 ? details : undefined;
  },

  readBattle(value) {
    const detail = parseShape(DETAIL_SCHEMA, value);
    const player = detail?.myTeam.players.find(({ isMyself }) => isMyself);
    const startedAt = detail && parseIsoTimestamp(detail.playedTime);
    if (!detail || !player || startedAt === undefined) return undefined;
    const { result } = player;
    return {
      id: atob(detail.id).slice(-STABLE_ID_LENGTH),
      startedAt,
      durationSeconds: detail.duration,
      outcome: JUDGEMENTS[detail.judgement],
      fields: {
        stageId: detail.vsStage?.name,
        ruleId: detail.vsRule?.name,
        lobbyId: getLobbyName(detail),
        weaponId: player.weapon?.name,
        headId: player.headGear?.name,
        clothingId: player.clothingGear?.name,
        shoesId: player.shoesGear?.name,
        // `kill` includes the assists.
        splats: result && result.kill - result.assist,
        assists: result?.assist,
        deaths: result?.death,
        specials: result?.special,
        points: player.paint,
        power:
          detail.xMatch?.lastXPower ??
          detail.bankaraMatch?.bankaraPower?.power ??
          detail.festMatch?.myFestPower ??
          detail.leagueMatch?.myLeaguePower,
        opponentWeaponIds: detail.otherTeams?.flatMap((team) =>
          team.players.flatMap(({ weapon }) => weapon?.name ?? []),
        ),
      },
    };
  },
};
