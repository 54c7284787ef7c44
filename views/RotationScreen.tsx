import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { shallowEqual } from "react-redux";
import { AppText, ErrorMessage, RowGroup } from "../components";
import { translate } from "../i18n";
import { findLobbySetup, getRotation } from "../models/database";
import { findItem } from "../models/entities/catalogue";
import type { Rotation } from "../models/entities/entities";
import { normalizeRotation } from "../models/entities/rotation";
import { isFieldTracked } from "../models/entities/tracking";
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
  const params = useLocalSearchParams<{ lobbyId?: string }>();
  const [rotation, setRotation] = useState({
    ...savedRotation,
    lobbyId: findItem(database.lobbies, params.lobbyId ?? null)?.id ?? savedRotation.lobbyId,
  });
  const [hasOwnChoices, setHasOwnChoices] = useState(false);
  const form = useFormRoute(!shallowEqual(rotation, savedRotation));
  const hasSameStageTwice =
    rotation.stageId !== null && rotation.stageId === rotation.secondStageId;

  const updateRotation = (update: Partial<Rotation>) => {
    setRotation({ ...rotation, ...update });
    setHasOwnChoices(true);
  };
  // A lobby brings back its last rule and stages, but never replaces what was chosen in this form.
  const selectLobby = (lobbyId: string | null) => {
    const remembered = hasOwnChoices ? undefined : findLobbySetup(database, player.id, lobbyId);
    setRotation(remembered ? normalizeRotation(remembered) : { ...rotation, lobbyId });
  };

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
        {isFieldTracked(player, "lobbyId") && (
          <ItemField field="lobbyId" value={rotation.lobbyId} onChange={selectLobby} />
        )}
        {ROTATION_FIELDS.map((field) => (
          <ItemField
            key={field}
            field={field === "ruleId" ? field : "stageId"}
            label={translate(`field.${field}`)}
            value={rotation[field]}
            onChange={(id) => updateRotation({ [field]: id })}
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
