import { useState } from "react";
import { SelectRow } from "../../../components";
import { joinList, translate } from "../../../i18n";
import { listReferenceNames } from "../labels";
import { useDatabase } from "../storeHooks";
import { MultiItemPicker, type MultiItemProps } from "./MultiItemPicker";

export const MultiItemRow = (props: MultiItemProps) => {
  const database = useDatabase();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectRow
        label={translate(`field.${props.field}`)}
        value={joinList(listReferenceNames(database, props.field, props.ids)) || undefined}
        placeholder={translate("common.notSet")}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MultiItemPicker {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
};
