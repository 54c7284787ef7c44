// Pairs a row with a match that was logged by hand, or imported from another file or by version 1.0.0.
import type { MatchValues } from "../../models/entities/entities";
import { HOUR_MS, MINUTE_MS, getDayNumber } from "../../utils/calendar";
import { isTableFingerprint } from "../import/fingerprint";
import { compareFields, haveIdentifyingNumbers, isPlausibleCorrection } from "./compareFields";
import { type Candidate, type Counterpart, type Pairing, findFingerprint } from "./counterpart";

const SECOND_MS = 1000;
const TYPICAL_DURATION_MS = 3 * MINUTE_MS;
/** How long after its end a match is usually logged, and at most. */
const USUAL_LOGGING_DELAY_MS = 5 * MINUTE_MS;
const MAX_LOGGING_DELAY_MS = 15 * MINUTE_MS;
const ZONE_STEP_MS = 15 * MINUTE_MS;
const MAX_ZONE_DIFFERENCE_MS = 19 * HOUR_MS;

const STATUS_COSTS = { known: 0, similar: 1e6, changed: 1e6 };

const hasSeconds = ({ playedAt }: MatchValues) => playedAt % MINUTE_MS !== 0;

/** A tool records whole seconds. A person types minutes, and the app logs milliseconds. */
const isToolTime = (values: MatchValues) => hasSeconds(values) && values.playedAt % SECOND_MS === 0;

const isStartTime = ({ values, stored }: Counterpart) =>
  isToolTime(values) && !(stored && Math.abs(stored.createdAt - stored.playedAt) < MINUTE_MS);

const withDoubt = (pairing: Pairing, isCertain: boolean): Pairing =>
  pairing.status === "known" && !isCertain ? { ...pairing, status: "similar" } : pairing;

const getLocalDay = (values: MatchValues) => values.playedOn ?? getDayNumber(values.playedAt);

const compareByDay = (
  candidate: Candidate,
  counterpart: Counterpart,
  unknownItemIds: ReadonlySet<string>,
) => {
  const { values } = candidate;
  if (getLocalDay(values) !== getLocalDay(counterpart.values)) return undefined;
  const pairing = compareFields(candidate, counterpart);
  if (values.playedOn === null) pairing.additions.push("playedAt");
  const areBothDateOnly = values.playedOn === counterpart.values.playedOn;
  const hasSameNumbers = haveIdentifyingNumbers(values, counterpart.values);
  if (pairing.status === "known") return withDoubt(pairing, areBothDateOnly || hasSameNumbers);

  // Without a fingerprint, nothing says whether the row or the name of its stage was edited since.
  const mayBeEdited = hasSameNumbers || (areBothDateOnly && counterpart.fingerprints.length === 0);
  return mayBeEdited &&
    isPlausibleCorrection(pairing, hasSameNumbers || unknownItemIds.has(values.stageId))
    ? pairing
    : undefined;
};

/** `delay` is the time from the start of a battle to a match that was logged by hand. */
const compareWithLoggedMatch = (candidate: Candidate, counterpart: Counterpart, delay: number) => {
  const delayAfterEnd = delay - (candidate.durationMs ?? TYPICAL_DURATION_MS);
  if (delay < 0 || delayAfterEnd > MAX_LOGGING_DELAY_MS) return undefined;
  const pairing = compareFields(candidate, counterpart);
  const isUsualDelay = delay >= MINUTE_MS && delayAfterEnd <= USUAL_LOGGING_DELAY_MS;
  const isUnrelated =
    pairing.conflicts.includes("stageId") && pairing.conflicts.includes("outcome");
  if (isUnrelated || (pairing.status === "changed" && !isUsualDelay)) return undefined;
  const conflictCost = pairing.conflicts.includes("outcome") ? MAX_LOGGING_DELAY_MS : 0;
  return withDoubt(
    { ...pairing, cost: (Math.abs(delayAfterEnd) + conflictCost) / SECOND_MS },
    isUsualDelay,
  );
};

/** A time without a zone may have been read in another zone before. */
const compareAcrossZones = (candidate: Candidate, counterpart: Counterpart, distance: number) => {
  const { values } = candidate;
  if (
    values.stageId !== counterpart.values.stageId ||
    values.outcome !== counterpart.values.outcome
  )
    return undefined;
  const pairing = { ...compareFields(candidate, counterpart), cost: distance / SECOND_MS };
  if (haveIdentifyingNumbers(values, counterpart.values)) return pairing;
  return pairing.status === "known" && counterpart.fingerprints.length === 0
    ? withDoubt(pairing, false)
    : undefined;
};

const compareByTime = (candidate: Candidate, counterpart: Counterpart) => {
  const { values } = candidate;
  const offset = counterpart.values.playedAt - values.playedAt;
  const distance = Math.abs(offset);
  if (distance >= 2 * ZONE_STEP_MS) {
    return distance % ZONE_STEP_MS === 0 && distance <= MAX_ZONE_DIFFERENCE_MS
      ? compareAcrossZones(candidate, counterpart, distance)
      : undefined;
  }

  const isRowStart = isToolTime(values) || !isTableFingerprint(candidate.fingerprint);
  const areBothStarts = isRowStart && isStartTime(counterpart);
  const isCutToMinute = !hasSeconds(offset > 0 ? values : counterpart.values);
  if (distance < (areBothStarts || isCutToMinute ? MINUTE_MS : SECOND_MS))
    return compareFields(candidate, counterpart);
  if (areBothStarts) return undefined;
  if (isRowStart || isStartTime(counterpart))
    return compareWithLoggedMatch(candidate, counterpart, isRowStart ? offset : -offset);

  const pairing = compareFields(candidate, counterpart);
  return pairing.status === "known" && distance <= USUAL_LOGGING_DELAY_MS
    ? withDoubt(
        { ...pairing, cost: distance / SECOND_MS },
        haveIdentifyingNumbers(values, counterpart.values) ||
          (offset > 0 && counterpart.fingerprints.length === 0),
      )
    : undefined;
};

export const compareByValues = (
  candidate: Candidate,
  counterpart: Counterpart,
  unknownItemIds: ReadonlySet<string>,
): Pairing | undefined => {
  // One tool gives each battle one id, so another id is another battle.
  const isOtherBattle =
    !isTableFingerprint(candidate.fingerprint) &&
    findFingerprint(counterpart, candidate.fingerprint, "format");
  if (isOtherBattle && candidate.values.playedAt !== counterpart.values.playedAt) return undefined;
  const hasTimes = candidate.values.playedOn === null && counterpart.values.playedOn === null;
  const pairing = hasTimes
    ? compareByTime(candidate, counterpart)
    : compareByDay(candidate, counterpart, unknownItemIds);
  return pairing && { ...pairing, cost: pairing.cost + STATUS_COSTS[pairing.status] };
};
