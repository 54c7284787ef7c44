import { MATCH_FIELDS } from "../../models/entities/matchFields";

export const CSV_FIELDS = ["outcome", "playedAt", "timeOfDay", ...MATCH_FIELDS, "player"] as const;
export type CsvField = (typeof CSV_FIELDS)[number];

export const REQUIRED_CSV_FIELDS: CsvField[] = ["outcome", "stageId"];

/** The index of the column that feeds each field. */
export type ColumnMapping = Partial<Record<CsvField, number>>;

/** The headings of each field, separated by "|", from the most exact to the least. */
const HEADINGS: Record<CsvField, string> = {
  outcome: `outcome | my_team_result | my_team_result.key | my_team_result.name | 勝敗 | win/loss |
    win/lose | win or lose | win or loss | W/L | result | 勝ち負け | 結果 | win | won`,
  playedAt: `played at | start_at | start_time | started at | date time | date and time | 日時 |
    開始日時 | プレイ日時 | timestamp | date | 日付 | played | day | time | 時刻 | 時間`,
  timeOfDay: "time of day | start_time | 開始時刻 | time | 時刻 | 時間",
  ruleId: "rule.name | gameRule | rule | ルール | rule.key | game mode | mode | モード",
  stageId: "stageName | ステージ名 | stage | ステージ | map name | map | マップ",
  weaponId: `playerWeaponName | player_result.player.weapon.name | main_weapon | weapon.name |
    使用ブキ | ブキ名 | weapon | ブキ | 武器`,
  headId: "playerHeadName | player_result.player.head.name | headgear | head | アタマ | 頭",
  clothingId:
    "playerClothesName | player_result.player.clothes.name | clothing | clothes | フク | 服",
  shoesId: "playerShoesName | player_result.player.shoes.name | shoes | クツ | 靴",
  splats: `splats | playerKill | player_result.kill_count | kill_count | kills | kill | splat |
    たおした数 | キル数 | キル | K`,
  assists: `assists | playerAssist | player_result.assist_count | assist_count | assist |
    アシスト数 | アシスト`,
  deaths: `deaths | playerDeath | player_result.death_count | death_count | death | やられた数 |
    デス数 | デス | D`,
  specials: `specials | specials used | playerSpecial | player_result.special_count |
    special_count | スペシャル回数 | special | スペシャル`,
  points: `turf points | playerPaintPoint | player_result.game_paint_point | game_paint_point |
    inked | turf inked | 塗りポイント | points | paint | 塗り | ポイント`,
  note: "note | notes | メモ | comment | comments | memo | 備考 | コメント",
  lobbyId: "lobby | battle_type | game_mode.name | lobby_type | match type | ロビー",
  power: "power | x power (after) | x_power_after | x power | xp | Xパワー(後) | Xパワー | パワー",
  tagIds: "tags | tag | タグ",
  opponentWeaponIds: "opponents | opponent weapons | enemy weapons | 相手のブキ | 敵ブキ",
  player: "player slot | slot | player | プレイヤー",
};

const normalizeHeading = (heading: string): string =>
  heading
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s_\-./()#:?*&]/g, "");

const HEADING_KEYS = new Map(
  CSV_FIELDS.map((field) => [field, HEADINGS[field].split("|").map(normalizeHeading)]),
);

/** Gives each field the column with its most exact heading, among those that `isCompatibleColumn` allows. */
export const matchHeadings = (
  headings: string[],
  isCompatibleColumn: (field: CsvField, column: number) => boolean = () => true,
): ColumnMapping => {
  const columnKeys = headings.map(normalizeHeading);
  const mapping: ColumnMapping = {};
  HEADING_KEYS.forEach((keys, field) => {
    const column = keys
      .map((key) => columnKeys.indexOf(key))
      .find((index) => index >= 0 && isCompatibleColumn(field, index));
    if (column !== undefined) mapping[field] = column;
  });
  // Beside a "loss" column, "win" holds only half of the outcome, or a count.
  const hasLossColumn = columnKeys.some((key) => /^los([est]|ses)$/.test(key));
  if (hasLossColumn && /^w[io]n$/.test(columnKeys[mapping.outcome ?? -1])) delete mapping.outcome;
  return mapping;
};
