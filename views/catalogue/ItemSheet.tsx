import { router } from "expo-router";
import { useState } from "react";
import {
  ActionRow,
  AppText,
  ArchiveIcon,
  ArchiveRestoreIcon,
  PencilIcon,
  RowGroup,
  Sheet,
  TrashIcon,
} from "../../components";
import { formatMatchCount, translate } from "../../i18n";
import type { CatalogueItem, ReferenceField } from "../../models/entities";
import { changes } from "../../store/changes";
import { PanelTitle } from "../common/PanelTitle";
import { useCommitChange } from "../common/storeHooks";
import { SaveError } from "../shell/SaveError";
import { useSaveAction } from "../shell/useSaveAction";
import { DeleteItemSheet } from "./DeleteItemSheet";

interface ItemSheetProps {
  field: ReferenceField;
  item: CatalogueItem;
  matchCount: number;
  onClose: () => void;
}

/** The actions on one catalogue item. */
export const ItemSheet = ({ field, item, matchCount, onClose }: ItemSheetProps) => {
  const commitChange = useCommitChange();
  const { runSave, hasFailed } = useSaveAction();
  const [isDeleting, setIsDeleting] = useState(false);
  if (isDeleting) return <DeleteItemSheet field={field} item={item} onClose={onClose} />;

  const itemKey = { field, id: item.id };
  const openRename = () => {
    onClose();
    router.navigate({ pathname: "/items/rename", params: itemKey });
  };
  const toggleArchived = async () => {
    const change = item.archived ? changes.itemRestored(itemKey) : changes.itemArchived(itemKey);
    if (await runSave(() => commitChange(change))) onClose();
  };

  return (
    <Sheet label={item.name} onClose={onClose}>
      <PanelTitle title={item.name} onClose={onClose} />
      <AppText variant="detail" tone="secondary">
        {matchCount > 0
          ? translate("catalogue.inUse", { matches: formatMatchCount(matchCount) })
          : translate("catalogue.unused")}
      </AppText>
      {hasFailed && <SaveError />}
      <RowGroup>
        <ActionRow icon={PencilIcon} title={translate("catalogue.rename")} onPress={openRename} />
        <ActionRow
          icon={item.archived ? ArchiveRestoreIcon : ArchiveIcon}
          title={translate(item.archived ? "picker.restore" : "catalogue.archive")}
          onPress={toggleArchived}
        />
        {matchCount === 0 && (
          <ActionRow
            icon={TrashIcon}
            tone="danger"
            title={translate("common.delete")}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
};
