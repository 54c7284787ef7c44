import type { MatchValues } from "../../models/entities/entities";
import { getDayNumber } from "../../utils/calendar";
import { memoizeByValue } from "../../utils/memoize";
import { type Fingerprint, getFingerprintPart } from "../import/fingerprint";
import { haveIdentifyingNumbers } from "./compareFields";
import type { Candidate, Counterpart, Pairing } from "./counterpart";
import type { Pairings } from "./pairRows";

// A sheet that has kept its name and more than this share of a day's rows is the same sheet.
const MIN_KEPT_FRACTION = 0.8;

const getBatchKey = (fingerprint: Fingerprint) =>
  getFingerprintPart(fingerprint, "key") + getFingerprintPart(fingerprint, "sheet");
const getDayKey = ({ playerId, playedOn }: MatchValues) => `${playerId}:${playedOn}`;

/** A batch is what one sheet brought for one day. */
const listBatchKeys = ({ values, fingerprints }: Counterpart) =>
  fingerprints.length > 0 ? fingerprints.map(getBatchKey) : [getDayKey(values)];

/**
 * "A win on Pier on the 14th" can be two matches. Returns the known pairings that rest on so little,
 * where the source does not look like a later version of the sheet that the match came from.
 */
export const findCoincidences = (
  candidates: Candidate[],
  counterparts: Counterpart[],
  pairings: Pairings,
): Pairing[] => {
  const weakPairs = Array.from(pairings).filter(
    ([{ values, needsExactMatch }, { status }]) =>
      status === "known" &&
      !needsExactMatch &&
      values.playedOn !== null &&
      !haveIdentifyingNumbers(values, values),
  );
  if (weakPairs.length === 0) return [];

  const statuses = new Map(
    Array.from(pairings.values(), ({ counterpart, status }) => [counterpart, status]),
  );
  const getBatch = memoizeByValue((_key: string) => ({ size: 0, pairedCount: 0, knownCount: 0 }));
  for (const counterpart of counterparts) {
    for (const batch of listBatchKeys(counterpart).map(getBatch)) {
      batch.size++;
      if (statuses.has(counterpart)) batch.pairedCount++;
      if (statuses.get(counterpart) === "known") batch.knownCount++;
    }
  }
  const daysWithNewRows = new Set(
    candidates
      .filter((candidate) => !candidate.needsExactMatch && !pairings.has(candidate))
      .map(({ values }) => getDayKey(values)),
  );

  const mayBeCoincidence = ({ values, fingerprint }: Candidate, counterpart: Counterpart) => {
    if (!counterpart.stored) return true;
    if (listBatchKeys(counterpart).includes(getBatchKey(fingerprint))) {
      const { size, pairedCount } = getBatch(getBatchKey(fingerprint));
      return pairedCount <= MIN_KEPT_FRACTION * size && daysWithNewRows.has(getDayKey(values));
    }
    const isOtherDay =
      (counterpart.values.playedOn ?? getDayNumber(counterpart.values.playedAt)) !==
      values.playedOn;
    return (
      isOtherDay ||
      listBatchKeys(counterpart)
        .map(getBatch)
        .every(({ size, knownCount }) => knownCount < size)
    );
  };
  return weakPairs
    .filter(([candidate, { counterpart }]) => mayBeCoincidence(candidate, counterpart))
    .map(([, pairing]) => pairing);
};
