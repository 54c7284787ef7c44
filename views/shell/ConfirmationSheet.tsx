import { useRef } from "react";
import { Button, ErrorMessage, MessageSheet, type MessageSheetProps } from "../../components";
import { translate } from "../../i18n";
import { useSaveAction } from "./useSaveAction";

interface ConfirmationSheetProps extends MessageSheetProps {
  confirmLabel: string;
  confirmVariant?: "primary" | "danger";
  /** Performs the write. If it resolves to false, the sheet stays open and shows an error. */
  onConfirm: () => Promise<boolean>;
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
  const { runSave, hasFailed } = useSaveAction();
  // The buttons can still be tapped while the sheet slides away.
  const isClosedRef = useRef(false);

  const closeSheet = () => {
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
      {hasFailed && <ErrorMessage message={translate("common.saveFailed")} />}
      {children}
      <Button variant={confirmVariant} label={confirmLabel} onPress={confirmAction} />
      <Button label={translate("common.cancel")} onPress={closeSheet} />
    </MessageSheet>
  );
};
