import type { ReactNode } from "react";
import { View } from "react-native";
import { RowGroup, layout } from "../../components";
import { getActivePlayer } from "../../models/database";
import {
  LOADOUT_FIELDS,
  type SingleItemField,
  listFieldsWith,
} from "../../models/entities/matchFields";
import { isFieldTracked } from "../../models/entities/tracking";
import { useDocuments } from "../common/storeHooks";
import { DraftItemField } from "./DraftItemField";
import { MoreSection } from "./MoreSection";
import { OutcomeField } from "./OutcomeField";
import { PlayedField } from "./PlayedField";
import { RotationStageChips } from "./RotationStageChips";
import type { DraftStore } from "./draftStore";

interface MatchFieldsProps {
  draft: DraftStore;
  /** Opens "Played" from the start. */
  isPastMatch?: boolean;
  /** Shown below the loadout. */
  children?: ReactNode;
}

const SETUP_FIELDS = listFieldsWith({ section: "setup" });

/** The form that Quick Entry and Match Edit share. */
export const MatchFields = ({ draft, isPastMatch = false, children }: MatchFieldsProps) => {
  const player = getActivePlayer(useDocuments());
  const renderFields = (fields: SingleItemField[]) => (
    <RowGroup>
      {fields
        .filter((field) => isFieldTracked(player, field))
        .map((field) => (
          <DraftItemField key={field} draft={draft} field={field} />
        ))}
    </RowGroup>
  );

  return (
    <View style={layout.stack}>
      <OutcomeField draft={draft} />
      <MoreSection draft={draft}>
        {renderFields(SETUP_FIELDS)}
        {isPastMatch && <RotationStageChips draft={draft} />}
        <PlayedField matchDraft={draft} isInitiallyOpen={isPastMatch} />
        {renderFields(LOADOUT_FIELDS)}
        {children}
      </MoreSection>
    </View>
  );
};
