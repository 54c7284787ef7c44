import { GeneratedBlot } from "../../components";
import { translate } from "../../i18n";
import { getActivePlayer, getRotation } from "../../models/database";
import { getRotationStages } from "../../models/entities/rotation";
import { ChipGroup } from "../common/forms/ChipGroup";
import { useDocuments } from "../common/storeHooks";
import { type DraftStore, useDraftField } from "./draftStore";

/** One-tap choices for a rotation of two stages, neither of which the form prefills. */
export const RotationStageChips = ({ draft }: { draft: DraftStore }) => {
  const [stageId, setStageId] = useDraftField(draft, "stageId");
  const documents = useDocuments();
  const player = getActivePlayer(documents);
  const stages = getRotationStages(documents, getRotation(documents, player.id)).filter(
    (stage) => !stage.archived,
  );
  if (stages.length < 2) return null;

  return (
    <ChipGroup
      label={translate("match.rotationStages")}
      options={stages.map((stage) => ({
        value: stage.id,
        label: stage.name,
        mark: <GeneratedBlot id={stage.id} />,
      }))}
      selectedValue={stageId ?? undefined}
      onSelect={setStageId}
    />
  );
};
