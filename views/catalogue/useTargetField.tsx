import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { translate } from "../../i18n";
import { CATALOGUE_LISTS, FIELDS_BY_DIMENSION } from "../../models/entities/matchFields";
import { ChipGroup } from "../common/forms/ChipGroup";

/** The kind of item to add: the route's `list` parameter and, for gear, a chosen slot. */
export const useTargetField = () => {
  const params = useLocalSearchParams<{ list?: string; field?: string }>();
  const list = CATALOGUE_LISTS.find((candidate) => candidate === params.list) ?? "stages";
  const fields = FIELDS_BY_DIMENSION[list];
  const [field, setField] = useState(
    fields.find((candidate) => candidate === params.field) ?? fields[0],
  );

  const slotChooser = fields.length > 1 && (
    <ChipGroup
      label={translate("catalogue.slot")}
      options={fields.map((option) => ({ value: option, label: translate(`field.${option}`) }))}
      selectedValue={field}
      onSelect={setField}
    />
  );
  return { field, listName: translate(`list.${list}`), slotChooser };
};
