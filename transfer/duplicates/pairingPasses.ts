import type { MatchValues } from "../../models/entities/entities";
import { DAY_MS } from "../../utils/calendar";
import { getFingerprintPart, isTableFingerprint, listEditedFields } from "../import/fingerprint";
import { compareByValues } from "./compareByValues";
import { compareFields, haveIdentifyingNumbers, isPlausibleCorrection } from "./compareFields";
import { type Candidate, type Counterpart, type Pairing, findFingerprint } from "./counterpart";

export interface PassContext {
  /** The sheet hashes of the matches that earlier passes have found in this source. */
  knownSheets: ReadonlySet<string>;
  /** The items whose names are new or archived. */
  unknownItemIds: ReadonlySet<string>;
}

/** One way to pair rows with matches. Only those that share a key are compared. */
export interface PairingPass {
  listCandidateKeys(candidate: Candidate): string[];
  listCounterpartKeys(counterpart: Counterpart): string[];
  compare(
    candidate: Candidate,
    counterpart: Counterpart,
    context: PassContext,
  ): Pairing | undefined;
}

const createFingerprintKeys = (
  part: "identity" | "key" | "content",
): Omit<PairingPass, "compare"> => ({
  listCandidateKeys: ({ fingerprint }) => [getFingerprintPart(fingerprint, part)],
  listCounterpartKeys: ({ fingerprints }) =>
    fingerprints.map((fingerprint) => getFingerprintPart(fingerprint, part)),
});

/** Compares only the cells that were edited in the sheet, so that edits in the app are left alone. */
const compareEditedCells = (
  candidate: Candidate,
  counterpart: Counterpart,
  part: "key" | "content",
) => {
  const previous = findFingerprint(counterpart, candidate.fingerprint, part);
  if (!previous || !isTableFingerprint(previous)) return undefined;
  const editedFields = listEditedFields(candidate.fingerprint, previous);
  const pairing = compareFields(candidate, counterpart, editedFields);
  // The stage was edited in the app, or the short hashes of two stages collide.
  if (pairing.status === "known" && candidate.values.stageId !== counterpart.values.stageId)
    pairing.status = "similar";
  return { pairing, sheet: getFingerprintPart(previous, "sheet") };
};

export const UNCHANGED_ROW_PASS: PairingPass = {
  ...createFingerprintKeys("identity"),
  compare: (candidate, counterpart) => compareFields(candidate, counterpart, []),
};

const EXTENDED_ROW_PASS: PairingPass = {
  ...createFingerprintKeys("key"),
  compare(candidate, counterpart) {
    if (candidate.values.stageId !== counterpart.values.stageId) return undefined;
    const pairing = compareEditedCells(candidate, counterpart, "key")?.pairing;
    return pairing?.status === "known" ? pairing : undefined;
  },
};

const listValueKeys = ({ values }: { values: MatchValues }) => [
  [
    values.playerId,
    values.playedOn ?? Math.floor(values.playedAt / 1000),
    values.stageId,
    values.outcome,
  ].join(),
];

const EQUAL_VALUES_PASS: PairingPass = {
  listCandidateKeys: listValueKeys,
  listCounterpartKeys: listValueKeys,
  compare(candidate, counterpart) {
    const pairing = compareFields(candidate, counterpart);
    return pairing.status === "known" ? pairing : undefined;
  },
};

const CORRECTED_ROW_PASS: PairingPass = {
  ...createFingerprintKeys("key"),
  compare(candidate, counterpart, { knownSheets }) {
    const edit = compareEditedCells(candidate, counterpart, "key");
    if (!edit || candidate.values.playedOn === null) return edit?.pairing;
    const allowsOtherStage =
      knownSheets.has(edit.sheet) || haveIdentifyingNumbers(candidate.values, counterpart.values);
    return counterpart.stored && isPlausibleCorrection(edit.pairing, allowsOtherStage)
      ? edit.pairing
      : undefined;
  },
};

const getDayKey = ({ playerId, playedAt }: MatchValues, dayOffset: number) =>
  playerId + (Math.floor(playedAt / DAY_MS) + dayOffset);

const NEARBY_MATCH_PASS: PairingPass = {
  listCandidateKeys: ({ values }) => [0, -1, 1].map((dayOffset) => getDayKey(values, dayOffset)),
  listCounterpartKeys: ({ values }) => [getDayKey(values, 0)],
  compare: (candidate, counterpart, { unknownItemIds }) =>
    compareByValues(candidate, counterpart, unknownItemIds),
};

const CORRECTED_DATE_PASS: PairingPass = {
  ...createFingerprintKeys("content"),
  compare(candidate, counterpart, { knownSheets }) {
    const edit = compareEditedCells(candidate, counterpart, "content");
    if (!edit || !counterpart.stored || !knownSheets.has(edit.sheet)) return undefined;
    return {
      ...edit.pairing,
      status: "changed",
      conflicts: ["playedAt"],
      cost: Math.abs(candidate.values.playedAt - counterpart.values.playedAt),
    };
  },
};

/** From the most certain to the least. Each works on what those before it have left. */
export const PAIRING_PASSES = [
  UNCHANGED_ROW_PASS,
  EXTENDED_ROW_PASS,
  EQUAL_VALUES_PASS,
  CORRECTED_ROW_PASS,
  NEARBY_MATCH_PASS,
  CORRECTED_DATE_PASS,
];
