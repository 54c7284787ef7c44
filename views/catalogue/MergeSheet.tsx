import { useMemo } from "react";
import { MergeIcon } from "../../components";
import { formatMatchCount, translate } from "../../i18n";
import type { CatalogueItem } from "../../models/entities/entities";
import { FIELD_SPECS, type ReferenceField } from "../../models/entities/matchFields";
import { createUsageCounter, findItemDefaults } from "../../stats/itemUsage";
import { mergeItem } from "../../store/changeBuilders";
import { scaleProgress } from "../../utils/progress";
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
    () => createUsageCounter(database, FIELD_SPECS[field].list),
    [database, field],
  );
  const { presets, rotationPlayers } = findItemDefaults(database, item.id);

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
          commitChange(
            mergeItem({ field, id: item.id }, target.id, scaleProgress(onProgress, 0, 0.6)),
            scaleProgress(onProgress, 0.6, 1),
          ),
        )
      }
      {...callbacks}
    />
  );
};
