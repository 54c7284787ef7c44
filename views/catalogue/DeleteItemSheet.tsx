import { TrashIcon } from "../../components";
import { joinList, joinSentences, translate } from "../../i18n";
import type { CatalogueItem } from "../../models/entities/entities";
import type { ReferenceField } from "../../models/entities/matchFields";
import { findItemDefaults } from "../../stats/itemUsage";
import { changes } from "../../store/changes";
import { ConfirmationSheet } from "../common/sheets/ConfirmationSheet";
import { useCommitChange, useDatabase } from "../common/storeHooks";

interface DeleteItemSheetProps {
  field: ReferenceField;
  item: CatalogueItem;
  onClose: () => void;
}

const joinNames = (entities: { name: string }[]) => joinList(entities.map((entity) => entity.name));

export const DeleteItemSheet = ({ field, item, onClose }: DeleteItemSheetProps) => {
  const database = useDatabase();
  const { presets, rotationPlayers } = findItemDefaults(database, item.id);
  const noteOwners = database.players.filter((player) =>
    database.stageNotes.some((note) => note.playerId === player.id && note.stageId === item.id),
  );
  const commitChange = useCommitChange();
  return (
    <ConfirmationSheet
      icon={TrashIcon}
      title={translate("catalogue.deleteTitle", { name: item.name })}
      message={joinSentences([
        translate("catalogue.unused"),
        presets.length > 0 && translate("catalogue.losingPresets", { names: joinNames(presets) }),
        rotationPlayers.length > 0 &&
          translate("catalogue.losingRotations", { names: joinNames(rotationPlayers) }),
        noteOwners.length > 0 &&
          translate("catalogue.losingNotes", { names: joinNames(noteOwners) }),
      ])}
      confirmLabel={translate("common.delete")}
      onConfirm={() => commitChange(changes.itemDeleted({ field, id: item.id }))}
      onClose={onClose}
    />
  );
};
