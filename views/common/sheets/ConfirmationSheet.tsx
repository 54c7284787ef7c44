import { useRef } from "react";
import { Button, MessageSheet, type MessageSheetProps } from "../../../components";
import { translate } from "../../../i18n";
import { SaveError } from "../saving/SaveError";
import { useSaveAction } from "../saving/useSaveAction";

interface ConfirmationSheetProps extends MessageSheetProps {
  confirmLabel: string;
  confirmVariant?: "primary" | "danger";
  /** Performs the write. If it resolves to false, the sheet stays open and shows an error. */
  onConfirm: () => Promise<unknown>;
  onSuccess?: () => void;
}

export const ConfirmationSheet = ({
  confirmLabel,
  confirmVariant = "danger",
  onConfirm,
  onSuccess,
  children,
  ...sheetProps
}: ConfirmationSheetProps) => {
  const { runSave, failure, getPendingSave } = useSaveAction();
  // The buttons can still be tapped while the sheet slides away.
  const isClosedRef = useRef(false);

  const closeSheet = () => {
    // A write that has started cannot be cancelled.
    if (getPendingSave()) return;
    isClosedRef.current = true;
    sheetProps.onClose();
  };
  const confirmAction = async () => {
    if (isClosedRef.current || !(await runSave(onConfirm))) return;
    closeSheet();
    onSuccess?.();
  };

  return (
    <MessageSheet {...sheetProps} onClose={closeSheet}>
      {failure && <SaveError error={failure.error} />}
      {children}
      <Button variant={confirmVariant} label={confirmLabel} onPress={confirmAction} />
      <Button label={translate("common.cancel")} onPress={closeSheet} />
    </MessageSheet>
  );
};
