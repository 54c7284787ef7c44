import { useLocalSearchParams } from "expo-router";
import { findFieldItem } from "../../models/catalogue";
import { REFERENCE_FIELDS } from "../../models/entities";
import { NotFoundScreen } from "../NotFoundScreen";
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
