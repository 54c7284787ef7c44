import { router } from "expo-router";
import { useState } from "react";
import {
  ActionRow,
  AppText,
  ArchiveIcon,
  ArchiveRestoreIcon,
  MergeIcon,
  PencilIcon,
  RowGroup,
  Sheet,
  TrashIcon,
} from "../../components";
import { formatMatchCount, translate } from "../../i18n";
import { getFieldItems } from "../../models/entities/catalogue";
import type { CatalogueItem } from "../../models/entities/entities";
import type { ReferenceField } from "../../models/entities/matchFields";
import { changes } from "../../store/changes";
import { SaveError } from "../common/saving/SaveError";
import { useSaveAction } from "../common/saving/useSaveAction";
import { PanelTitle } from "../common/sheets/PanelTitle";
import { useCommitChange, useDatabase } from "../common/storeHooks";
import { DeleteItemSheet } from "./DeleteItemSheet";
import { MergeSheet } from "./MergeSheet";
import { MergeTargetPicker } from "./MergeTargetPicker";

interface ItemSheetProps {
  field: ReferenceField;
  item: CatalogueItem;
  matchCount: number;
  onClose: () => void;
}

/** The actions on one catalogue item. */
export const ItemSheet = ({ field, item, matchCount, onClose }: ItemSheetProps) => {
  const commitChange = useCommitChange();
  const { runSave, failure } = useSaveAction();
  const database = useDatabase();
  const [step, setStep] = useState<"delete" | "pickMergeTarget">();
  const [mergeTarget, setMergeTarget] = useState<CatalogueItem>();
  if (mergeTarget)
    return <MergeSheet field={field} item={item} target={mergeTarget} onClose={onClose} />;
  if (step === "delete") return <DeleteItemSheet field={field} item={item} onClose={onClose} />;
  if (step === "pickMergeTarget") {
    return (
      <MergeTargetPicker
        field={field}
        item={item}
        onSelect={setMergeTarget}
        onClose={() => setStep(undefined)}
      />
    );
  }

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
      {failure && <SaveError error={failure.error} />}
      <RowGroup>
        <ActionRow icon={PencilIcon} title={translate("catalogue.rename")} onPress={openRename} />
        {getFieldItems(database, field).length > 1 && (
          <ActionRow
            icon={MergeIcon}
            title={translate("catalogue.mergeInto")}
            onPress={() => setStep("pickMergeTarget")}
          />
        )}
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
            onPress={() => setStep("delete")}
          />
        )}
      </RowGroup>
    </Sheet>
  );
};
