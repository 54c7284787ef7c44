import {
  FIELD_SPECS,
  type MultiItemField,
  type SingleItemField,
} from "../../models/entities/matchFields";
import { ItemField } from "../common/forms/ItemField";
import { MultiItemRow } from "../common/forms/MultiItemRow";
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

export const DraftItemsField = ({ draft, field }: { draft: DraftStore; field: MultiItemField }) => {
  const [ids, setIds] = useDraftField(draft, field);
  return <MultiItemRow field={field} ids={ids} onChange={setIds} />;
};
