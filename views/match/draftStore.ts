import { useSyncExternalStore } from "react";
import { joinList, translate } from "../../i18n";
import { type MatchDraft, areDraftsEqual, parseMatchDraft } from "../../models/drafts/matchDraft";
import type { MatchValues } from "../../models/entities/entities";
import { ExpectedError } from "../../models/errors";
import type { Observable } from "../../utils/Observable";
import { useCurrentMinute } from "../common/clock";

/** Holds a form's draft outside React's state, so that a change renders only the fields that show it. */
export type DraftStore = Observable<MatchDraft>;

/** `select` must return a primitive, or a member of the draft. */
export const useDraftSelector = <Value>(
  draft: DraftStore,
  select: (current: MatchDraft) => Value,
): Value => useSyncExternalStore(draft.subscribe, () => select(draft.getValue()));

export const useDraftField = <Member extends keyof MatchDraft>(
  draft: DraftStore,
  member: Member,
) => {
  const value = useDraftSelector(draft, (current) => current[member]);
  const setValue = (nextValue: MatchDraft[Member]) =>
    draft.setValue({ ...draft.getValue(), [member]: nextValue });
  return [value, setValue] as const;
};

/** What the frame of a match form needs to know about its draft. */
export const useDraftStatus = (draft: DraftStore, initialDraft: MatchDraft) => {
  // A time that is in the future becomes valid as the clock moves on.
  const minute = useCurrentMinute();
  const parseDraft = (current: MatchDraft) =>
    parseMatchDraft(current, Math.max(minute, Date.now()));
  return {
    isDirty: useDraftSelector(draft, (current) => !areDraftsEqual(current, initialDraft)),
    canSave: useDraftSelector(draft, (current) => parseDraft(current).values !== undefined),
    invalidFieldLabels: useDraftSelector(draft, (current) =>
      joinList(
        parseDraft(current).invalidFields.map((field) =>
          translate(field === "played" ? "match.played" : `field.${field}`),
        ),
      ),
    ),
  };
};

/** Call at the moment of saving, which is what "Now" means. Throws if the draft cannot be saved. */
export const readDraftValues = (draft: DraftStore): MatchValues => {
  const { values, invalidFields } = parseMatchDraft(draft.getValue());
  if (!values)
    throw new ExpectedError(`Draft is incomplete, with invalidFields [${invalidFields}]`);
  return values;
};
