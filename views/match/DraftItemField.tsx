import { FIELD_SPECS, type SingleItemField } from "../../models/entities/matchFields";
import { ItemField } from "../common/forms/ItemField";
import { type DraftStore, useDraftField } from "./draftStore";

export const DraftItemField = ({ draft, field }: { draft: DraftStore; field: SingleItemField }) => {
  const [id, setId] = useDraftField(draft, field);
  return (
    <ItemField
      field={field}
      isRequired={"isRequired" in FIELD_SPECS[field]}
      value={id}
      onChange={setId}
    />
  );
};
