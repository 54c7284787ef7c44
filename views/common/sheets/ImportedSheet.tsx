import { useEffect } from "react";
import { Button, CircleCheckIcon, MessageSheet } from "../../../components";
import { translate } from "../../../i18n";
import type { RestorePoint } from "../../../store/persistence/manifest";
import { undoDismissed } from "../../../store/undoSlice";
import { SaveError } from "../saving/SaveError";
import { useRestore } from "../saving/useMajorChange";
import { useSaveAction } from "../saving/useSaveAction";
import { useAppDispatch } from "../storeHooks";

interface ImportedSheetProps {
  title: string;
  message: string;
  /** The state before the import. */
  point: RestorePoint;
  onClose: () => void;
}

/** Reports an import. It takes the toast's place as the offer to undo it. */
export const ImportedSheet = ({ point, onClose, ...texts }: ImportedSheetProps) => {
  const dispatch = useAppDispatch();
  const restorePoint = useRestore();
  const { runSave, failure } = useSaveAction();
  useEffect(() => {
    dispatch(undoDismissed());
  }, [dispatch]);

  const undoImport = async () => {
    if (await runSave(() => restorePoint(point))) onClose();
  };

  return (
    <MessageSheet icon={CircleCheckIcon} {...texts} onClose={onClose}>
      {failure && <SaveError error={failure.error} />}
      <Button label={translate("toast.undo")} onPress={undoImport} />
      <Button variant="primary" label={translate("common.ok")} onPress={onClose} />
    </MessageSheet>
  );
};
