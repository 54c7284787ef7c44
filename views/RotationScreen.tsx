import { useState } from "react";
import { shallowEqual } from "react-redux";
import { AppText, ErrorMessage, RowGroup } from "../components";
import { translate } from "../i18n";
import { getRotation } from "../models/database";
import type { Rotation } from "../models/entities/entities";
import { normalizeRotation } from "../models/entities/rotation";
import { changes } from "../store/changes";
import { FormScreen } from "./common/forms/FormScreen";
import { ItemField } from "./common/forms/ItemField";
import { useFormRoute } from "./common/forms/useFormRoute";
import { useActivePlayer, useCommitChange } from "./common/storeHooks";

const ROTATION_FIELDS: (keyof Rotation)[] = ["ruleId", "stageId", "secondStageId"];

export const RotationScreen = () => {
  const { database, player } = useActivePlayer();
  const commitChange = useCommitChange();
  const savedRotation = normalizeRotation(getRotation(database, player.id));
  const [rotation, setRotation] = useState(savedRotation);
  const form = useFormRoute(!shallowEqual(rotation, savedRotation));
  const hasSameStageTwice =
    rotation.stageId !== null && rotation.stageId === rotation.secondStageId;

  const saveRotation = () =>
    form.submitForm(() =>
      commitChange(
        changes.setupSaved({
          playerId: player.id,
          ...normalizeRotation(rotation),
          updatedAt: Date.now(),
        }),
      ),
    );

  return (
    <FormScreen
      form={form}
      title={translate("rotation.title")}
      subtitle={player.name}
      onSave={hasSameStageTwice ? undefined : saveRotation}
    >
      <RowGroup>
        {ROTATION_FIELDS.map((field) => (
          <ItemField
            key={field}
            field={field === "ruleId" ? field : "stageId"}
            label={translate(`field.${field}`)}
            value={rotation[field]}
            onChange={(id) => setRotation((current) => ({ ...current, [field]: id }))}
          />
        ))}
      </RowGroup>
      {hasSameStageTwice && <ErrorMessage message={translate("rotation.sameStage")} />}
      <AppText variant="detail" tone="secondary">
        {translate("rotation.hint")}
      </AppText>
    </FormScreen>
  );
};
