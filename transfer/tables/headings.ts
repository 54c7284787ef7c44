import { MATCH_FIELDS, MULTI_ITEM_FIELDS } from "../../models/entities/matchFields";
import { createRecord } from "../../utils/collections";

export const TABLE_FIELDS = [
  "outcome",
  "playedAt",
  "timeOfDay",
  ...MATCH_FIELDS,
  "splatsWithAssists",
  "player",
  "playerSlot",
] as const;
export type TableField = (typeof TABLE_FIELDS)[number];

export const REQUIRED_TABLE_FIELDS: TableField[] = ["outcome", "stageId"];

/** The index of the column that feeds each field. */
export type ColumnMapping = Partial<Record<TableField, number>>;

/** The headings of each field, separated by "|", from the most exact to the least. */
const HEADINGS: Record<TableField, string> = {
  outcome: `outcome | my_team_result | my_team_result.key | my_team_result.name | 勝敗 | win/loss |
    win/lose | win or lose | win or loss | W/L | result | 勝ち負け | 結果 | win | won |
    胜负 | 勝負 | 结果`,
  playedAt: `played at | start_at | start_time | started at | date time | date and time | 日時 |
    開始日時 | プレイ日時 | timestamp | date | 日付 | played | day | 日期 | time | 時刻 | 時間 | 时间`,
  timeOfDay: "time of day | start_time | 開始時刻 | time | 時刻 | 時間 | 时间",
  ruleId: `rule.name | gameRule | rule | ルール | 规则 | 規則 | rule.key | game mode | mode |
    モード`,
  stageId:
    "stageName | ステージ名 | stage | ステージ | map name | map | マップ | 场地 | 場地 | 地图 | 地圖",
  weaponId: `playerWeaponName | player_result.player.weapon.name | main_weapon | weapon.name |
    使用ブキ | ブキ名 | weapon | ブキ | 武器`,
  headId:
    "playerHeadName | player_result.player.head.name | headgear | head | アタマ | 頭 | 头部 | 頭部",
  clothingId:
    "playerClothesName | player_result.player.clothes.name | clothing | clothes | フク | 服 | 服装 | 服裝",
  shoesId: "playerShoesName | player_result.player.shoes.name | shoes | クツ | 靴 | 鞋子",
  splats: `splats | playerKill | player_result.kill_count | kill_count | kills | kill | splat |
    たおした数 | キル数 | キル | 击杀 | 擊殺 | K`,
  assists: `assists | playerAssist | player_result.assist_count | assist_count | assist |
    アシスト数 | アシスト | 助攻 | A`,
  deaths: `deaths | playerDeath | player_result.death_count | death_count | death | やられた数 |
    デス数 | デス | 阵亡 | 陣亡 | 死亡 | D`,
  specials: `specials | specials used | playerSpecial | player_result.special_count |
    special_count | スペシャル回数 | special | スペシャル | 大招次数 | 大招次數 | 大招`,
  points: `turf points | playerPaintPoint | player_result.game_paint_point | game_paint_point |
    inked | turf inked | 塗りポイント | 塗面積 | points | paint | 塗り | ポイント |
    涂地点数 | 塗地點數`,
  note: "note | notes | メモ | comment | comments | memo | 備考 | コメント | 备注 | 備註",
  lobbyId: "lobby | battle_type | game_mode.name | lobby_type | match type | ロビー | 模式",
  power: `power | x power (after) | x power | x_power_before | xp | Xパワー(後) | Xパワー | パワー |
    league power | league_point | リーグパワー | fest_power | fes_power | 战力 | 戰力`,
  tagIds: "tags | tag | タグ | 标签 | 標籤",
  opponentWeaponIds: `opponents | opponent weapons | enemy weapons | 相手のブキ | 敵ブキ |
    opponent weapon 1 | opponent 1 weapon | enemy weapon 1 | enemy 1 weapon | 相手ブキ1 | 敵ブキ1 |
    对手武器 | 對手武器`,
  splatsWithAssists: `k+a | kill_or_assist | kills+assists | splats+assists | キル+アシスト |
    击杀+助攻 | 擊殺+助攻`,
  player: "player | player name | プレイヤー | 玩家",
  playerSlot: "player slot | slot | プレイヤー番号 | 玩家编号 | 玩家編號",
};

export const normalizeHeading = (heading: string): string =>
  heading
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s_\-./()#:?*&]/g, "");

export const HEADING_KEYS = createRecord(TABLE_FIELDS, (field) =>
  HEADINGS[field].split("|").map(normalizeHeading),
);

const KNOWN_KEYS = new Set(Object.values(HEADING_KEYS).flat());

/** Single letters are not counted, because they are also values. */
export const countKnownHeadings = (cells: string[]): number =>
  new Set(cells.map(normalizeHeading).filter((key) => KNOWN_KEYS.has(key) && !/^[a-z]$/.test(key)))
    .size;

/** The columns that feed `field`. A list continues in columns such as "Enemy 2" after "Enemy 1". */
export const listFieldColumns = (
  headings: string[],
  columns: ColumnMapping,
  field: TableField,
): number[] => {
  const column = columns[field];
  if (column === undefined) return [];
  const isList = MULTI_ITEM_FIELDS.some((listField) => listField === field);
  if (!isList || !/\d/.test(normalizeHeading(headings[column]))) return [column];
  const patterns = headings.map((heading) => normalizeHeading(heading).replace(/\d/, "#"));
  return Array.from(headings.keys()).filter((index) => patterns[index] === patterns[column]);
};
