import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { Button, TextField, UserMinusIcon } from "../../components";
import { formatMatchCount, translate } from "../../i18n";
import { getHistory } from "../../models/database";
import { PLAYER_SLOTS } from "../../models/entities/entities";
import { createPlayer, parsePlayerName } from "../../models/entities/player";
import { countMatches } from "../../models/history/matchHistory";
import { changes } from "../../store/changes";
import { FormScreen } from "../common/forms/FormScreen";
import { useFormRoute } from "../common/forms/useFormRoute";
import { getFieldError } from "../common/labels";
import { useMajorChange } from "../common/saving/useMajorChange";
import { useServices } from "../common/services";
import { ConfirmationSheet } from "../common/sheets/ConfirmationSheet";
import { useCommitChange, useInitialDatabase } from "../common/storeHooks";

/** Renames or removes the player in the `slot` parameter, or adds one if that slot is empty. */
export const PlayerScreen = () => {
  const params = useLocalSearchParams<{ slot?: string }>();
  const { createId } = useServices();
  const database = useInitialDatabase();
  const commitChange = useCommitChange();
  const commitMajorChange = useMajorChange();
  const slot = PLAYER_SLOTS.find((candidate) => String(candidate) === params.slot) ?? 1;
  const player = database.players.find((candidate) => candidate.slot === slot);
  const [text, setText] = useState(player?.name ?? "");
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useFormRoute(text !== (player?.name ?? ""));
  const otherNames = database.players
    .filter((other) => other !== player)
    .map((other) => other.name);
  const name = parsePlayerName(text, text === player?.name ? [] : otherNames);

  const createChange = (playerName: string) =>
    player
      ? changes.playerRenamed({ id: player.id, name: playerName })
      : changes.playersAdded([createPlayer(createId(), slot, playerName)]);
  const savePlayer = name.ok
    ? () => form.submitForm(() => commitChange(createChange(name.value)))
    : undefined;

  return (
    <FormScreen form={form} title={translate("setup.player", { slot })} onSave={savePlayer}>
      <TextField
        label={translate("field.name")}
        autoFocus={!player}
        returnKeyType="done"
        value={text}
        error={getFieldError(name)}
        onChangeText={setText}
        onSubmitEditing={savePlayer}
      />
      {player && slot !== 1 && (
        <Button
          variant="secondaryDanger"
          icon={UserMinusIcon}
          label={translate("settings.removePlayer")}
          onPress={() => setIsRemoving(true)}
        />
      )}
      {player && isRemoving && (
        <ConfirmationSheet
          icon={UserMinusIcon}
          title={translate("settings.removeTitle", { name: player.name })}
          message={translate("settings.removeMessage", {
            matches: formatMatchCount(countMatches(getHistory(database, player.id))),
          })}
          confirmLabel={translate("settings.remove")}
          onConfirm={() =>
            commitMajorChange(
              { kind: "playerRemoval", name: player.name },
              changes.playerRemoved(player.id),
            )
          }
          onSuccess={form.closeForm}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </FormScreen>
  );
};
