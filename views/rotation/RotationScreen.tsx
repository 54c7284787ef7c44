import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { shallowEqual } from "react-redux";
import { AppText, Button, CopyIcon, ErrorMessage, RowGroup } from "../../components";
import { translate } from "../../i18n";
import { findLobbySetup, findPlayer, getRotation } from "../../models/database";
import { findItem } from "../../models/entities/catalogue";
import type { CurrentSetup, Rotation } from "../../models/entities/entities";
import { listValueIds } from "../../models/entities/matchFields";
import {
  getRotationStageIds,
  listRecentSetups,
  normalizeRotation,
  toggleRotationStage,
} from "../../models/entities/rotation";
import { isFieldTracked } from "../../models/entities/tracking";
import { changes } from "../../store/changes";
import { useCurrentMinute } from "../common/clock";
import { FormScreen } from "../common/forms/FormScreen";
import { ItemField } from "../common/forms/ItemField";
import { useFormRoute } from "../common/forms/useFormRoute";
import { useActivePlayer, useCommitChange } from "../common/storeHooks";
import { ItemChips } from "./ItemChips";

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
  const [hasOwnStages, setHasOwnStages] = useState(false);
  const recentSetups = listRecentSetups(database.currentSetups, player.id, useCurrentMinute());
  const form = useFormRoute(!shallowEqual(rotation, savedRotation));
  const hasSameStageTwice =
    rotation.stageId !== null && rotation.stageId === rotation.secondStageId;

  const updateRotation = (update: Partial<Rotation>) => {
    setRotation({ ...rotation, ...update });
    setHasOwnChoices(true);
    if ("stageId" in update || "secondStageId" in update) setHasOwnStages(true);
  };

  // The first tap starts a new pair, so that last rotation's stages need not be unticked.
  const toggleStage = (id: string) =>
    updateRotation(
      hasOwnStages ? toggleRotationStage(rotation, id) : { stageId: id, secondStageId: null },
    );

  const copySetup = (setup: CurrentSetup) =>
    updateRotation({
      ...normalizeRotation(setup),
      lobbyId: (isFieldTracked(player, "lobbyId") && setup.lobbyId) || rotation.lobbyId,
    });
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
      {recentSetups.map((setup) => (
        <Button
          key={setup.playerId}
          icon={CopyIcon}
          label={translate("rotation.sameAs", {
            name: findPlayer(database, setup.playerId)?.name ?? "",
          })}
          onPress={() => copySetup(setup)}
        />
      ))}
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
            maxLines={1}
            onChange={(id) => updateRotation({ [field]: id })}
          />
        ))}
      </RowGroup>
      {hasSameStageTwice && <ErrorMessage message={translate("rotation.sameStage")} />}
      <ItemChips
        field="ruleId"
        label={translate("rotation.tapRule")}
        selectedIds={listValueIds(rotation.ruleId)}
        onToggle={(ruleId) => updateRotation({ ruleId })}
      />
      <ItemChips
        field="stageId"
        label={translate("rotation.tapStages")}
        selectedIds={getRotationStageIds(rotation)}
        onToggle={toggleStage}
      />
      <AppText variant="detail" tone="secondary">
        {translate("rotation.hint")}
      </AppText>
    </FormScreen>
  );
};
