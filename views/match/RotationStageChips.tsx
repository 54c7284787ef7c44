import { GeneratedBlot } from "../../components";
import { translate } from "../../i18n";
import { getRotation } from "../../models/database";
import { getRotationStages } from "../../models/entities/rotation";
import { ChipGroup } from "../common/forms/ChipGroup";
import { useActivePlayer } from "../common/storeHooks";
import { type DraftStore, useDraftField } from "./draftStore";

/** One-tap choices for a rotation of two stages, neither of which the form prefills. */
export const RotationStageChips = ({ draft }: { draft: DraftStore }) => {
  const [stageId, setStageId] = useDraftField(draft, "stageId");
  const { database, player } = useActivePlayer();
  const stages = getRotationStages(database, getRotation(database, player.id)).filter(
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
