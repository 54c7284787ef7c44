import { ID_LENGTH } from "../../../models/history/pageColumns";
import { inferPlayedOn } from "../../../models/history/playedTime";
import { type StoredValues, decodeRuns } from "./columnCodec";

interface LegacyPage {
  playerId: string;
  matchIds: string;
  playedAt: number[];
  createdOffsets: StoredValues<number>;
  updatedOffsets: StoredValues<number>;
  wins: StoredValues<number>;
  dateOnly: StoredValues<number>;
  references: Record<string, { ids: (string | null)[]; indexes: StoredValues<number> }>;
  metrics: Record<string, StoredValues<number | null>>;
  notes: Partial<Record<number, string>>;
}

const LEGACY_REFERENCES = ["ruleId", "stageId", "weaponId", "headId", "clothingId", "shoesId"];
const LEGACY_METRICS = ["splats", "assists", "deaths", "specials", "points"];
const OUTCOMES_BY_WIN_FLAG = ["lose", "win"];

/** Reads a format 1 page as unchecked matches. A value that is missing becomes NaN, never a blank. */
export const readLegacyPageRows = (text: string): unknown[] => {
  const page: LegacyPage = JSON.parse(text);
  const [createdOffsets, updatedOffsets, wins, dateOnly] = [
    page.createdOffsets,
    page.updatedOffsets,
    page.wins,
    page.dateOnly,
  ].map(decodeRuns);
  const rows = page.playedAt.map((playedAt, row): Record<string, unknown> => ({
    id: page.matchIds.slice(row * ID_LENGTH, (row + 1) * ID_LENGTH),
    playerId: page.playerId,
    playedAt,
    playedOn: dateOnly[row] === 1 ? inferPlayedOn(playedAt) : null,
    outcome: OUTCOMES_BY_WIN_FLAG[wins[row]],
    note: page.notes[row],
    createdAt: playedAt + createdOffsets[row],
    updatedAt: playedAt + createdOffsets[row] + updatedOffsets[row],
  }));
  const fillColumn = (name: string, values: unknown[]) =>
    rows.forEach((match, row) => {
      match[name] = values[row] === undefined ? NaN : values[row];
    });
  for (const name of LEGACY_REFERENCES) {
    const { ids, indexes } = page.references[name];
    fillColumn(
      name,
      decodeRuns(indexes).map((index) => ids[index]),
    );
  }
  for (const name of LEGACY_METRICS) fillColumn(name, decodeRuns(page.metrics[name]));
  return rows;
};
