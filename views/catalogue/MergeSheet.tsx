import { useMemo } from "react";
import { MergeIcon } from "../../components";
import { formatMatchCount, translate } from "../../i18n";
import { LIST_BY_FIELD } from "../../models/entities/catalogue";
import type { CatalogueItem, ReferenceField } from "../../models/entities/entities";
import { createUsageCounter, findItemDefaults } from "../../stats/itemUsage";
import { changes } from "../../store/changes";
import { useProgressRunner } from "../common/saving/ProgressHost";
import { ConfirmationSheet } from "../common/sheets/ConfirmationSheet";
import { useCommitChange, useInitialDatabase } from "../common/storeHooks";

interface MergeSheetProps {
  field: ReferenceField;
  item: CatalogueItem;
  target: CatalogueItem;
  onSuccess?: () => void;
  onClose: () => void;
}

export const MergeSheet = ({ field, item, target, ...callbacks }: MergeSheetProps) => {
  const database = useInitialDatabase();
  const commitChange = useCommitChange();
  const runWithProgress = useProgressRunner();
  const countUsage = useMemo(
    () => createUsageCounter(database, LIST_BY_FIELD[field]),
    [database, field],
  );
  const { presets, rotationPlayers } = findItemDefaults(database, item.id);
  const change = changes.itemMerged({ field, id: item.id, targetId: target.id });

  return (
    <ConfirmationSheet
      icon={MergeIcon}
      title={translate("catalogue.mergeTitle", { name: target.name })}
      message={translate("catalogue.mergeMessage", {
        name: item.name,
        matches: formatMatchCount(countUsage(item.id)),
        presets: translate("count.presets", { count: presets.length }),
        rotations: translate("count.rotations", { count: rotationPlayers.length }),
      })}
      confirmLabel={translate("catalogue.merge")}
      onConfirm={() =>
        runWithProgress(translate("transfer.saving"), (onProgress) =>
          commitChange(change, onProgress),
        )
      }
      {...callbacks}
    />
  );
};
