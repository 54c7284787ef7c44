import { router } from "expo-router";
import { useState } from "react";
import { ChevronDownIcon, Chip, layout } from "../../components";
import { formatLabelled, translate } from "../../i18n";
import { findLobbySetup, getActivePlayer } from "../../models/database";
import { listValueIds } from "../../models/entities/matchFields";
import { changes } from "../../store/changes";
import { ItemPicker } from "../common/forms/ItemPicker";
import { listReferenceNames } from "../common/labels";
import { SaveError } from "../common/saving/SaveError";
import { useSaveAction } from "../common/saving/useSaveAction";
import { useCommitChange, useDocuments } from "../common/storeHooks";

/** Switches to another lobby with the rule and stages that it last had. */
export const LobbyChip = ({ lobbyId }: { lobbyId: string | null }) => {
  const documents = useDocuments();
  const player = getActivePlayer(documents);
  const commitChange = useCommitChange();
  const { runSave, failure } = useSaveAction();
  const [isOpen, setIsOpen] = useState(false);
  const label = translate("field.lobbyId");
  const [name] = listReferenceNames(documents, "lobbyId", listValueIds(lobbyId));

  const selectLobby = async (id: string) => {
    const setup = findLobbySetup(documents, player.id, id);
    if (setup && !(await runSave(() => commitChange(changes.setupSaved(setup))))) return;
    setIsOpen(false);
    if (!setup && id !== lobbyId)
      router.navigate({ pathname: "/rotation", params: { lobbyId: id } });
  };

  return (
    <>
      <Chip
        label={name ?? label}
        aria-label={formatLabelled(label, name ?? translate("common.notSet"))}
        isOn={false}
        isRaised
        icon={ChevronDownIcon}
        onPress={() => setIsOpen(true)}
        style={layout.shrink}
      />
      {isOpen && (
        <ItemPicker
          field="lobbyId"
          label={label}
          selectedIds={listValueIds(lobbyId)}
          onSelect={selectLobby}
          onClose={() => setIsOpen(false)}
        >
          {failure && <SaveError error={failure.error} />}
        </ItemPicker>
      )}
    </>
  );
};
