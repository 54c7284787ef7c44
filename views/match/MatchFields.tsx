import type { Dispatch, ReactNode, SetStateAction } from "react";
import { View } from "react-native";
import { OutcomeButton, RowGroup, layout } from "../../components";
import { translate } from "../../i18n";
import type { MatchDraft, MatchDraftErrors } from "../../models/drafts/matchDraft";
import { METRICS, OUTCOMES, type ReferenceField } from "../../models/entities/entities";
import { ItemField } from "../common/forms/ItemField";
import { LoadoutFields } from "../common/forms/LoadoutFields";
import { MoreSection } from "./MoreSection";
import { PlayedField } from "./PlayedField";
import { RotationStageChips } from "./RotationStageChips";

interface MatchFieldsProps {
  draft: MatchDraft;
  errors: MatchDraftErrors;
  setDraft: Dispatch<SetStateAction<MatchDraft>>;
  /** Opens "Played" from the start. */
  isPastMatch?: boolean;
  /** Shown below the loadout. */
  children?: ReactNode;
}

export const listInvalidFieldLabels = (errors: MatchDraftErrors): string[] => [
  ...(errors.played ? [translate("match.played")] : []),
  ...([...METRICS, "note"] as const)
    .filter((field) => errors[field])
    .map((field) => translate(`field.${field}`)),
];

/** The form that Quick Entry and Match Edit share. */
export const MatchFields = ({
  draft,
  errors,
  setDraft,
  isPastMatch = false,
  children,
}: MatchFieldsProps) => {
  const updateDraft = (update: Partial<MatchDraft>) =>
    setDraft((current) => ({ ...current, ...update }));
  const setReference = (field: ReferenceField, id: string | null) =>
    setDraft((current) => ({ ...current, references: { ...current.references, [field]: id } }));

  return (
    <>
      <View style={layout.stack}>
        <View role="radiogroup" aria-label={translate("field.outcome")} style={layout.row}>
          {OUTCOMES.map((outcome) => (
            <OutcomeButton
              key={outcome}
              role="radio"
              aria-checked={draft.outcome === outcome}
              label={translate(`outcome.${outcome}`)}
              isWin={outcome === "win"}
              isFilled={draft.outcome === outcome}
              height={56}
              onPress={() => updateDraft({ outcome })}
            />
          ))}
        </View>
        <RowGroup>
          <ItemField
            field="stageId"
            isRequired
            value={draft.references.stageId}
            onChange={(id) => setReference("stageId", id)}
          />
          <ItemField
            field="ruleId"
            value={draft.references.ruleId}
            onChange={(id) => setReference("ruleId", id)}
          />
        </RowGroup>
        {isPastMatch && (
          <RotationStageChips
            stageId={draft.references.stageId}
            onSelect={(id) => setReference("stageId", id)}
          />
        )}
        <PlayedField
          draft={draft.played}
          isInitiallyOpen={isPastMatch}
          onChange={(played) => updateDraft({ played })}
        />
        <LoadoutFields loadout={draft.references} onChange={setReference} />
        {children}
      </View>
      <MoreSection
        draft={draft}
        errors={errors}
        onChangeMetric={(metric, text) =>
          setDraft((current) => ({ ...current, metrics: { ...current.metrics, [metric]: text } }))
        }
        onChangeNote={(note) => updateDraft({ note })}
      />
    </>
  );
};
