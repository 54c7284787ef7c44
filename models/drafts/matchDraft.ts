import { createRecord } from "../../utils/collections";
import { type Documents, findActivePreset, getRotation } from "../database";
import {
  METRICS,
  type Match,
  type MatchValues,
  type Metric,
  type Metrics,
  type Outcome,
  type Player,
  REFERENCE_FIELDS,
  type References,
} from "../entities/entities";
import { getLoadout } from "../entities/loadout";
import { getRotationStageIds } from "../entities/rotation";
import { MAX_METRIC_VALUES } from "../rules/limits";
import { type InputError, parseNote, parseOptionalNumber } from "../rules/validation";
import {
  type PlayedDraft,
  type PlayedError,
  createBlankPlayedDraft,
  createPlayedDraft,
  parsePlayedDraft,
} from "./playedDraft";

/** The contents of the match form, as typed. */
export interface MatchDraft {
  playerId: string;
  outcome: Outcome | null;
  references: References;
  played: PlayedDraft;
  metrics: Record<Metric, string>;
  note: string;
}

export interface MatchDraftErrors extends Partial<Record<Metric | "note", InputError>> {
  played?: PlayedError;
}

const BLANK_DETAILS = { metrics: createRecord(METRICS, () => ""), note: "" };

/** A draft from the rotation and active preset of `player`. */
export const createDefaultDraft = (
  documents: Documents,
  player: Player,
  outcome: Outcome | null,
  stageId: string | undefined,
  played: PlayedDraft = createBlankPlayedDraft(null, true),
): MatchDraft => {
  const rotation = getRotation(documents, player.id);
  const stageIds = getRotationStageIds(rotation);
  // With two stages, of which `stageId` is neither, a prefill would be a guess.
  const onlyStageId = stageIds.length === 1 ? stageIds[0] : null;
  const references = {
    ruleId: rotation.ruleId,
    stageId: stageIds.find((id) => id === stageId) ?? onlyStageId,
    ...getLoadout(findActivePreset(documents, player)),
  };

  return { playerId: player.id, outcome, references, played, ...BLANK_DETAILS };
};

export const createEditDraft = (match: Match, is24HourClock: boolean): MatchDraft => ({
  playerId: match.playerId,
  outcome: match.outcome,
  references: createRecord(REFERENCE_FIELDS, (field) => match[field]),
  played: createPlayedDraft(match, is24HourClock),
  metrics: createRecord(METRICS, (metric) => String(match[metric] ?? "")),
  note: match.note ?? "",
});

/** The draft after "Save and add another". */
export const createNextDraft = (saved: MatchDraft): MatchDraft => ({
  ...saved,
  outcome: null,
  played: createBlankPlayedDraft(saved.played.day, saved.played.meridiem === undefined),
  ...BLANK_DETAILS,
});

/** `values` is present only if the draft is complete and has no errors. */
export const parseMatchDraft = (
  draft: MatchDraft,
  now = Date.now(),
): { errors: MatchDraftErrors; values?: MatchValues } => {
  const errors: MatchDraftErrors = {};
  const metrics = {} as Metrics;
  for (const metric of METRICS) {
    const number = parseOptionalNumber(draft.metrics[metric], MAX_METRIC_VALUES[metric]);
    if (number.ok) metrics[metric] = number.value;
    else errors[metric] = number.error;
  }
  const note = parseNote(draft.note);
  if (!note.ok) errors.note = note.error;
  const played = parsePlayedDraft(draft.played, now);
  if (!played.ok) errors.played = played.error;

  const { playerId, outcome, references } = draft;
  const { stageId } = references;
  if (!outcome || !stageId || !note.ok || !played.ok || Object.keys(errors).length > 0) {
    return { errors };
  }
  return {
    errors,
    values: {
      playerId,
      ...played.value,
      outcome,
      ...references,
      stageId,
      ...metrics,
      note: note.value,
    },
  };
};

export const createMatch = (id: string, values: MatchValues, now = Date.now()): Match => ({
  id,
  ...values,
  createdAt: now,
  updatedAt: now,
});

export const areDraftsEqual = (left: MatchDraft, right: MatchDraft): boolean =>
  JSON.stringify(left) === JSON.stringify(right);
