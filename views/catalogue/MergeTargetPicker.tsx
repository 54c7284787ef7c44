import { useMemo } from "react";
import { translate } from "../../i18n";
import { getSortedFieldItems } from "../../models/entities/catalogue";
import type { CatalogueItem } from "../../models/entities/entities";
import type { ReferenceField } from "../../models/entities/matchFields";
import { SearchPicker } from "../common/forms/SearchPicker";
import { formatItemName } from "../common/labels";
import { useInitialDatabase } from "../common/storeHooks";

interface MergeTargetPickerProps {
  field: ReferenceField;
  item: CatalogueItem;
  onSelect: (target: CatalogueItem) => void;
  onClose: () => void;
}

export const MergeTargetPicker = ({ field, item, ...callbacks }: MergeTargetPickerProps) => {
  const database = useInitialDatabase();
  const options = useMemo(
    () =>
      getSortedFieldItems(database, field)
        .filter((other) => other.id !== item.id)
        .map((other) => ({ value: other, title: formatItemName(other) })),
    [database, field, item],
  );
  return <SearchPicker label={translate("catalogue.mergeInto")} options={options} {...callbacks} />;
};
