import { useMemo } from "react";
import { MergeIcon } from "../../components";
import { formatMatchCount, translate } from "../../i18n";
import type { CatalogueItem } from "../../models/entities/entities";
import { FIELD_SPECS, type ReferenceField } from "../../models/entities/matchFields";
import { createUsageCounter, findItemDefaults } from "../../stats/itemUsage";
import { mergeItem } from "../../store/changeBuilders";
import { useMajorChange } from "../common/saving/useMajorChange";
import { ConfirmationSheet } from "../common/sheets/ConfirmationSheet";
import { useInitialDatabase } from "../common/storeHooks";

interface MergeSheetProps {
  field: ReferenceField;
  item: CatalogueItem;
  target: CatalogueItem;
  onSuccess?: () => void;
  onClose: () => void;
}

export const MergeSheet = ({ field, item, target, ...callbacks }: MergeSheetProps) => {
  const database = useInitialDatabase();
  const commitMajorChange = useMajorChange();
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
        commitMajorChange(
          { kind: "merge", name: item.name },
          mergeItem({ field, id: item.id }, target.id),
        )
      }
      {...callbacks}
    />
  );
};
