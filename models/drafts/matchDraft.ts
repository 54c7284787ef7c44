import { createRecord } from "../../utils/collections";
import type { Result } from "../../utils/result";
import { type Documents, findActivePreset } from "../database";
import type { Match, MatchValues, Outcome, Player } from "../entities/entities";
import { getLoadout } from "../entities/loadout";
import {
  BLANK_FIELD_VALUES,
  FIELD_SPECS,
  type FieldRecord,
  type FieldValues,
  type FreeTextField,
  type NumberField,
  SINGLE_ITEM_FIELDS,
  createFieldRecord,
} from "../entities/matchFields";
import { getRotationStageIds } from "../entities/rotation";
import { getTrackedRotation } from "../entities/tracking";
import { type InputError, parseOptionalNumber, parseOptionalText } from "../rules/validation";
import {
  type PlayedDraft,
  createBlankPlayedDraft,
  createPlayedDraft,
  parsePlayedDraft,
} from "./playedDraft";

/** Numbers and text are as typed. */
export type DraftFields = FieldRecord<string | null, readonly string[], string, string>;

/** The contents of the match form. */
export interface MatchDraft extends DraftFields {
  playerId: string;
  outcome: Outcome | null;
  played: PlayedDraft;
}

export type TypedField = NumberField | FreeTextField;

const createDraftFields = (values: FieldValues): DraftFields =>
  createFieldRecord({
    item: (field) => values[field],
    items: (field) => values[field],
    number: (field) => String(values[field] ?? ""),
    text: (field) => values[field] ?? "",
  });

/** A draft from the rotation and active preset of `player`. */
export const createDefaultDraft = (
  documents: Documents,
  player: Player,
  outcome: Outcome | null,
  stageId: string | undefined,
  played: PlayedDraft = createBlankPlayedDraft(null, true),
): MatchDraft => {
  const rotation = getTrackedRotation(documents, player);
  const stageIds = getRotationStageIds(rotation);
  // With two stages, of which `stageId` is neither, a prefill would be a guess.
  const onlyStageId = stageIds.length === 1 ? stageIds[0] : null;
  return {
    playerId: player.id,
    outcome,
    played,
    ...createDraftFields(BLANK_FIELD_VALUES),
    lobbyId: rotation.lobbyId,
    ruleId: rotation.ruleId,
    stageId: stageIds.find((id) => id === stageId) ?? onlyStageId,
    ...getLoadout(findActivePreset(documents, player)),
  };
};

export const createEditDraft = (match: Match, is24HourClock: boolean): MatchDraft => ({
  playerId: match.playerId,
  outcome: match.outcome,
  played: createPlayedDraft(match, is24HourClock),
  ...createDraftFields(match),
});

/** The draft after "Save and add another", which keeps the day, the setup and the loadout. */
export const createNextDraft = (saved: MatchDraft): MatchDraft => ({
  playerId: saved.playerId,
  outcome: null,
  played: createBlankPlayedDraft(saved.played.day, saved.played.meridiem === undefined),
  ...createDraftFields({
    ...BLANK_FIELD_VALUES,
    ...createRecord(SINGLE_ITEM_FIELDS, (field) => saved[field]),
  }),
});

export const parseTypedField = (
  field: TypedField,
  text: string,
): Result<FieldValues[TypedField], InputError> => {
  const spec = FIELD_SPECS[field];
  return spec.kind === "number"
    ? parseOptionalNumber(text, spec)
    : parseOptionalText(text, spec.maxLength);
};

/** `values` is present only if the draft is complete and has no invalid field. */
export const parseMatchDraft = (
  draft: MatchDraft,
  now = Date.now(),
): { invalidFields: (TypedField | "played")[]; values?: MatchValues } => {
  const played = parsePlayedDraft(draft.played, now);
  const invalidFields: (TypedField | "played")[] = played.ok ? [] : ["played"];
  const unwrapField = <Value>(field: TypedField, result: Result<Value, InputError>) => {
    if (!result.ok) invalidFields.push(field);
    return result.ok ? result.value : null;
  };
  const fields = createFieldRecord({
    item: (field) => draft[field],
    items: (field) => draft[field],
    number: (field) => unwrapField(field, parseOptionalNumber(draft[field], FIELD_SPECS[field])),
    text: (field) =>
      unwrapField(field, parseOptionalText(draft[field], FIELD_SPECS[field].maxLength)),
  });

  const { playerId, outcome, stageId } = draft;
  if (!outcome || !stageId || !played.ok || invalidFields.length > 0) return { invalidFields };
  return { invalidFields, values: { playerId, ...played.value, outcome, ...fields, stageId } };
};

export const areDraftsEqual = (left: MatchDraft, right: MatchDraft): boolean =>
  JSON.stringify(left) === JSON.stringify(right);
