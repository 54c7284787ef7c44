import { type Database, getHistory } from "../../models/database";
import type { Match, MatchValues } from "../../models/entities/entities";
import { readMatches } from "../../models/history/matchPage";
import { DAY_MS } from "../../utils/calendar";
import { type ProgressListener, processInBatches, scaleProgress } from "../../utils/progress";

// The identity holds no catalogue item, so that a rename or merge does not make a match look new.
const getIdentity = ({ playerId, outcome, playedOn, playedAt }: MatchValues): string =>
  `${playerId}:${outcome}:${playedOn !== null ? `day${playedOn}` : Math.floor(playedAt / 1000)}`;

const getDetailedIdentity = (identity: string, match: MatchValues): string =>
  `${identity}:${match.stageId}:${match.splats}:${match.deaths}`;

const incrementCount = (counts: Map<string, number>, key: string) =>
  counts.set(key, (counts.get(key) ?? 0) + 1);

const consumeCount = (counts: Map<string, number>, key: string): boolean => {
  const count = counts.get(key) ?? 0;
  if (count > 0) counts.set(key, count - 1);
  return count > 0;
};

/** The stored pages that could hold one of `candidates`. */
const listOverlappingPages = (database: Database, candidates: MatchValues[]) => {
  const start = candidates.reduce((min, match) => Math.min(min, match.playedAt), Infinity) - DAY_MS;
  const end = candidates.reduce((max, match) => Math.max(max, match.playedAt), -Infinity) + DAY_MS;
  return Array.from(new Set(candidates.map((match) => match.playerId)))
    .flatMap((playerId) => getHistory(database, playerId))
    .filter((page) => page.header.firstPlayedAt <= end && page.header.lastPlayedAt >= start);
};

/** Drops one candidate for each stored match that has the same player, time and outcome. */
export const dropKnownMatches = async (
  database: Database,
  candidates: MatchValues[],
  onProgress?: ProgressListener,
): Promise<MatchValues[]> => {
  const counts = new Map<string, number>();
  const countMatch = (match: Match) => {
    const identity = getIdentity(match);
    incrementCount(counts, identity);
    incrementCount(counts, getDetailedIdentity(identity, match));
  };
  await processInBatches(
    listOverlappingPages(database, candidates),
    (page) => readMatches(page).forEach(countMatch),
    scaleProgress(onProgress, 0, 0.5),
    1,
  );
  if (counts.size === 0) return candidates;

  // Among candidates with one identity, those that also agree in their details are dropped first.
  const unmatched: MatchValues[] = [];
  const matchByDetails = (match: MatchValues) => {
    const identity = getIdentity(match);
    if (consumeCount(counts, getDetailedIdentity(identity, match))) consumeCount(counts, identity);
    else unmatched.push(match);
  };
  await processInBatches(candidates, matchByDetails, scaleProgress(onProgress, 0.5, 0.8));

  const newMatches: MatchValues[] = [];
  const matchByIdentity = (match: MatchValues) => {
    if (!consumeCount(counts, getIdentity(match))) newMatches.push(match);
  };
  await processInBatches(unmatched, matchByIdentity, scaleProgress(onProgress, 0.8, 1));
  return newMatches;
};
