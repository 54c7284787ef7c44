import { useState } from "react";
import { IconAction, ShareIcon } from "../../components";
import { translate } from "../../i18n";
import {
  type Catalogue,
  getSortedFieldItems,
  hasSelectableItems,
} from "../../models/entities/catalogue";
import {
  type CatalogueList,
  FIELDS_BY_DIMENSION,
  type ReferenceField,
} from "../../models/entities/matchFields";
import { callDevice } from "../../models/errors";
import { useServices } from "../common/services";
import { AlertSheet } from "../common/sheets/AlertSheet";
import { ChoiceSheet } from "../common/sheets/ChoiceSheet";

/** Shares the names as "Paste a list" takes them: one on each line, and for gear one slot at a time. */
export const ShareListAction = ({
  catalogue,
  list,
}: {
  catalogue: Catalogue;
  list: CatalogueList;
}) => {
  const { files, reportError } = useServices();
  const [openSheet, setOpenSheet] = useState<"slot" | "failure">();
  const closeSheet = () => setOpenSheet(undefined);
  const fields = FIELDS_BY_DIMENSION[list].filter((field) => hasSelectableItems(catalogue, field));

  const shareNames = (field: ReferenceField) => {
    closeSheet();
    const names = getSortedFieldItems(catalogue, field)
      .filter((item) => !item.archived)
      .map((item) => item.name);
    callDevice("Sharing a list", () => files.shareText(names.join("\n"))).catch((error) => {
      reportError(error);
      setOpenSheet("failure");
    });
  };

  return (
    <>
      <IconAction
        icon={ShareIcon}
        label={translate("catalogue.share")}
        disabled={fields.length === 0}
        onPress={() => (fields.length > 1 ? setOpenSheet("slot") : shareNames(fields[0]))}
      />
      {openSheet === "slot" && (
        <ChoiceSheet
          title={translate("catalogue.share")}
          options={fields.map((field) => ({ value: field, title: translate(`field.${field}`) }))}
          onSelect={shareNames}
          onClose={closeSheet}
        />
      )}
      {openSheet === "failure" && (
        <AlertSheet
          icon={ShareIcon}
          title={translate("transfer.sharingUnavailableTitle")}
          message={translate("transfer.sharingUnavailableMessage")}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
