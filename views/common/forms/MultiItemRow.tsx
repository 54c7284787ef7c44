import { useState } from "react";
import { SelectRow } from "../../../components";
import { joinList, translate } from "../../../i18n";
import { listReferenceNames } from "../labels";
import { useDocuments } from "../storeHooks";
import { MultiItemPicker, type MultiItemProps } from "./MultiItemPicker";

export const MultiItemRow = (props: MultiItemProps) => {
  const documents = useDocuments();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectRow
        label={translate(`field.${props.field}`)}
        value={joinList(listReferenceNames(documents, props.field, props.ids)) || undefined}
        placeholder={translate("common.notSet")}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MultiItemPicker {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
};
