import {
  type ProgressListener,
  processInBatches,
  processInSequence,
  scaleProgress,
} from "../../utils/progress";
import { getFingerprintPart } from "../import/fingerprint";
import { type Candidate, type Counterpart, type Pairing, findFingerprint } from "./counterpart";
import { findCoincidences } from "./findCoincidences";
import {
  PAIRING_PASSES,
  type PairingPass,
  type PassContext,
  UNCHANGED_ROW_PASS,
} from "./pairingPasses";

export type Pairings = Map<Candidate, Pairing>;

// Far more than a day's matches. It keeps a long sheet without dates from taking quadratic time.
const MAX_COMPARISONS_PER_KEY = 500;

const runPass = async (
  pass: PairingPass,
  candidates: Candidate[],
  unpaired: Set<Counterpart>,
  context: PassContext,
  onProgress?: ProgressListener,
) => {
  const buckets = new Map<string, Set<Counterpart>>();
  const addToBuckets = (counterpart: Counterpart) => {
    for (const key of pass.listCounterpartKeys(counterpart))
      buckets.set(key, (buckets.get(key) ?? new Set<Counterpart>()).add(counterpart));
  };
  await processInBatches(Array.from(unpaired), addToBuckets, scaleProgress(onProgress, 0, 0.3));

  const findBestPairing = (candidate: Candidate) => {
    let best: Pairing | undefined;
    for (const key of pass.listCandidateKeys(candidate)) {
      let comparisonCount = 0;
      for (const counterpart of buckets.get(key) ?? []) {
        const pairing = pass.compare(candidate, counterpart, context);
        if (pairing?.cost === 0) return pairing;
        if (pairing && (!best || pairing.cost < best.cost)) best = pairing;
        if (++comparisonCount === MAX_COMPARISONS_PER_KEY) break;
      }
    }
    return best;
  };

  const pairings: Pairings = new Map();
  const acceptPairing = (candidate: Candidate, pairing: Pairing | undefined) => {
    if (!pairing) return;
    pairings.set(candidate, pairing);
    unpaired.delete(pairing.counterpart);
    for (const key of pass.listCounterpartKeys(pairing.counterpart))
      buckets.get(key)?.delete(pairing.counterpart);
  };

  // Rows choose in the order of their best cost, so that none takes a match that suits another better.
  const waiting: { candidate: Candidate; cost: number }[] = [];
  const rankCandidate = (candidate: Candidate) => {
    const pairing = findBestPairing(candidate);
    const hasUnseenMatches = () =>
      pass
        .listCandidateKeys(candidate)
        .some((key) => (buckets.get(key)?.size ?? 0) > MAX_COMPARISONS_PER_KEY);
    if (pairing?.cost === 0) acceptPairing(candidate, pairing);
    else if (pairing || hasUnseenMatches())
      waiting.push({ candidate, cost: pairing?.cost ?? Number.MAX_VALUE });
  };
  await processInBatches(candidates, rankCandidate, scaleProgress(onProgress, 0.3, 0.8), 20);
  waiting.sort((left, right) => left.cost - right.cost);
  await processInBatches(
    waiting,
    ({ candidate }) => acceptPairing(candidate, findBestPairing(candidate)),
    scaleProgress(onProgress, 0.8, 1),
    20,
  );
  return pairings;
};

/** Pairs the rows of one source with `counterparts`, each of which is used at most once. */
export const pairRows = async (
  candidates: Candidate[],
  counterparts: Counterpart[],
  unknownItemIds: ReadonlySet<string>,
  onProgress?: ProgressListener,
): Promise<Pairings> => {
  const pairings: Pairings = new Map();
  const unpaired = new Set(counterparts);
  const knownSheets = new Set<string>();

  const applyPass = async (pass: PairingPass, onPassProgress?: ProgressListener) => {
    if (unpaired.size === 0) return;
    const remaining = candidates.filter(
      (candidate) =>
        !pairings.has(candidate) && (pass === UNCHANGED_ROW_PASS || !candidate.needsExactMatch),
    );
    if (remaining.length === 0) return;
    const found = await runPass(
      pass,
      remaining,
      unpaired,
      { knownSheets, unknownItemIds },
      onPassProgress,
    );
    found.forEach((pairing, candidate) => {
      pairings.set(candidate, pairing);
      const previous = findFingerprint(pairing.counterpart, candidate.fingerprint, "key");
      if (previous) knownSheets.add(getFingerprintPart(previous, "sheet"));
    });
  };
  await processInSequence(PAIRING_PASSES, applyPass, onProgress);

  for (const pairing of findCoincidences(candidates, counterparts, pairings))
    pairing.status = "similar";
  return pairings;
};
