import { type Database, getAllPages } from "../../models/database";
import type { Match, MatchValues } from "../../models/entities/entities";
import { type MatchPage, readMatches } from "../../models/history/matchPage";
import { DAY_MS } from "../../utils/calendar";
import { type ProgressListener, processInBatches } from "../../utils/progress";
import {
  type Fingerprint,
  type FingerprintField,
  getFingerprintPart,
  parseFingerprints,
} from "../import/fingerprint";

/** A row that is looking for its counterpart. */
export interface Candidate {
  values: MatchValues;
  fingerprint: Fingerprint;
  durationMs: number | null;
  /** True for a rejected or duplicate row, which only its exact fingerprint can identify. */
  needsExactMatch: boolean;
}

/** A match that a row may turn out to be. */
export interface Counterpart {
  values: MatchValues;
  fingerprints: Fingerprint[];
  /** Undefined for a match that an earlier source of the same import adds. */
  stored?: Match;
}

export type ComparedField = FingerprintField | "playedAt";

export interface Pairing {
  counterpart: Counterpart;
  /** Known: certainly one match. Changed: likely one, with other values. Similar: may be two. */
  status: "known" | "changed" | "similar";
  /** The fields in which both have a value, but not the same one. */
  conflicts: ComparedField[];
  /** The fields that only the row has. */
  additions: ComparedField[];
  /** Of several possible pairings, the one with the lowest cost is taken. */
  cost: number;
}

// Wider than the difference between any two time zones.
const TIME_MARGIN_MS = 2 * DAY_MS;

/** The stored matches that lie near `candidates` in time, or share a page with one of their fingerprints. */
export const loadCounterparts = async (
  database: Database,
  candidates: Candidate[],
  onProgress?: ProgressListener,
): Promise<Counterpart[]> => {
  const keys = new Set(candidates.map(({ fingerprint }) => getFingerprintPart(fingerprint, "key")));
  const times = candidates
    .filter((candidate) => !candidate.needsExactMatch)
    .map(({ values }) => values.playedAt);
  const start = times.reduce((min, time) => Math.min(min, time), Infinity) - TIME_MARGIN_MS;
  const end = times.reduce((max, time) => Math.max(max, time), -Infinity) + TIME_MARGIN_MS;
  const hasKey = (text: string | null) =>
    text !== null &&
    parseFingerprints(text).some((fingerprint) => keys.has(getFingerprintPart(fingerprint, "key")));

  const counterparts: Counterpart[] = [];
  const loadPage = (page: MatchPage) => {
    const isNear = page.header.firstPlayedAt <= end && page.header.lastPlayedAt >= start;
    if (!isNear && !page.getColumn("fingerprints").some(hasKey)) return;
    for (const stored of readMatches(page))
      counterparts.push({
        values: stored,
        fingerprints: parseFingerprints(stored.fingerprints),
        stored,
      });
  };
  await processInBatches(getAllPages(database), loadPage, onProgress, 1);
  return counterparts;
};

/** The fingerprint of `counterpart` that has the same `part` as `fingerprint`. */
export const findFingerprint = (
  counterpart: Counterpart,
  fingerprint: Fingerprint,
  part: Parameters<typeof getFingerprintPart>[1],
) =>
  counterpart.fingerprints.find(
    (other) => getFingerprintPart(other, part) === getFingerprintPart(fingerprint, part),
  );
