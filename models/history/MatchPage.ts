import { createRecord } from "../../utils/collections";
import {
  METRICS,
  type Match,
  type Metric,
  REFERENCE_FIELDS,
  type ReferenceField,
} from "../entities/entities";

export const ID_LENGTH = 36;

/** A dictionary-encoded column: the value of a row is `ids[indexes[row]]`. */
export interface ReferenceColumn {
  /** Each distinct value in the column, once. */
  ids: (string | null)[];
  indexes: number[];
}

/**
 * An immutable, non-empty run of one player's matches, oldest first, held as columns. Statistics
 * read the columns directly, so a `Match` object exists only for a row that is shown or changed.
 */
export interface MatchPage {
  playerId: string;
  /** The ids of all rows, concatenated. */
  matchIds: string;
  playedAt: number[];
  /** `createdAt - playedAt`, which is usually 0. */
  createdOffsets: number[];
  /** `updatedAt - createdAt`, which is usually 0. */
  updatedOffsets: number[];
  /** 1 for a win and 0 for a loss, so that a sum counts wins. */
  wins: number[];
  /** 1 where the time of day is unknown, otherwise 0. */
  dateOnly: number[];
  references: Record<ReferenceField, ReferenceColumn>;
  metrics: Record<Metric, (number | null)[]>;
  /** Keyed by row. */
  notes: Partial<Record<number, string>>;
}

export const createReferenceColumn = (values: (string | null)[]): ReferenceColumn => {
  const indexById = new Map<string | null, number>();
  const indexes = values.map((id) => {
    const index = indexById.get(id) ?? indexById.size;
    if (index === indexById.size) indexById.set(id, index);
    return index;
  });
  return { ids: Array.from(indexById.keys()), indexes };
};

/** Immer skips frozen objects, so a shallow freeze keeps it from traversing the columns. */
export const freezePage = (page: MatchPage): MatchPage => Object.freeze(page);

/** `matches` must be non-empty, sorted, and belong to one player. */
export const createPage = (matches: readonly Match[]): MatchPage => {
  const notes: MatchPage["notes"] = {};
  matches.forEach((match, row) => {
    if (match.note !== null) notes[row] = match.note;
  });
  return freezePage({
    playerId: matches[0].playerId,
    matchIds: matches.map((match) => match.id).join(""),
    playedAt: matches.map((match) => match.playedAt),
    createdOffsets: matches.map((match) => match.createdAt - match.playedAt),
    updatedOffsets: matches.map((match) => match.updatedAt - match.createdAt),
    wins: matches.map((match) => (match.outcome === "win" ? 1 : 0)),
    dateOnly: matches.map((match) => (match.dateOnly ? 1 : 0)),
    references: createRecord(REFERENCE_FIELDS, (field) =>
      createReferenceColumn(matches.map((match) => match[field])),
    ),
    metrics: createRecord(METRICS, (metric) => matches.map((match) => match[metric])),
    notes,
  });
};

export const getRowCount = (page: MatchPage): number => page.playedAt.length;

export const readReference = (column: ReferenceColumn, row: number): string | null =>
  column.ids[column.indexes[row]];

export const readMatch = (page: MatchPage, row: number): Match => {
  const { references, metrics } = page;
  const createdAt = page.playedAt[row] + page.createdOffsets[row];
  return {
    id: page.matchIds.slice(row * ID_LENGTH, (row + 1) * ID_LENGTH),
    playerId: page.playerId,
    playedAt: page.playedAt[row],
    dateOnly: page.dateOnly[row] === 1,
    outcome: page.wins[row] === 1 ? "win" : "lose",
    // The stage is required, so its column holds no null.
    stageId: readReference(references.stageId, row) as string,
    ruleId: readReference(references.ruleId, row),
    weaponId: readReference(references.weaponId, row),
    headId: readReference(references.headId, row),
    clothingId: readReference(references.clothingId, row),
    shoesId: readReference(references.shoesId, row),
    splats: metrics.splats[row],
    assists: metrics.assists[row],
    deaths: metrics.deaths[row],
    specials: metrics.specials[row],
    points: metrics.points[row],
    note: page.notes[row] ?? null,
    createdAt,
    updatedAt: createdAt + page.updatedOffsets[row],
  };
};

export const readMatches = (page: MatchPage): Match[] =>
  page.playedAt.map((_, row) => readMatch(page, row));

/** Returns -1 if `page` does not hold `matchId`. */
export const findMatchRow = (page: MatchPage, matchId: string): number => {
  // The hyphen positions of a UUID prevent a hit that spans two ids.
  const offset = matchId.length === ID_LENGTH ? page.matchIds.indexOf(matchId) : -1;
  return offset % ID_LENGTH === 0 ? offset / ID_LENGTH : -1;
};
