import { RowGroup } from "../../../components";
import type { Loadout } from "../../../models/entities/entities";
import { LOADOUT_FIELDS } from "../../../models/entities/matchFields";
import { ItemField } from "./ItemField";

interface LoadoutFieldsProps {
  loadout: Loadout;
  onChange: (field: keyof Loadout, id: string | null) => void;
}

export const LoadoutFields = ({ loadout, onChange }: LoadoutFieldsProps) => (
  <RowGroup>
    {LOADOUT_FIELDS.map((field) => (
      <ItemField
        key={field}
        field={field}
        value={loadout[field]}
        onChange={(id) => onChange(field, id)}
      />
    ))}
  </RowGroup>
);
