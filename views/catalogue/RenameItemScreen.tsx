import { useLocalSearchParams } from "expo-router";
import { findFieldItem } from "../../models/entities/catalogue";
import { REFERENCE_FIELDS } from "../../models/entities/matchFields";
import { NotFoundScreen } from "../common/NotFoundScreen";
import { useInitialDatabase } from "../common/storeHooks";
import { RenameItemForm } from "./RenameItemForm";

export const RenameItemScreen = () => {
  const params = useLocalSearchParams<{ field?: string; id?: string }>();
  const database = useInitialDatabase();
  const field = REFERENCE_FIELDS.find((candidate) => candidate === params.field);
  const item = field && findFieldItem(database, field, params.id ?? null);
  return field && item ? (
    <RenameItemForm key={item.id} field={field} item={item} />
  ) : (
    <NotFoundScreen />
  );
};
