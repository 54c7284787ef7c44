import { useLayoutEffect, useRef } from "react";
import { Button, MessageSheet, type MessageSheetProps } from "../../components";
import { translate } from "../../i18n";
import { useInputBlock } from "./DoubleTapGuard";
import { SaveError } from "./SaveError";
import { useSaveAction } from "./useSaveAction";

interface ConfirmationSheetProps extends MessageSheetProps {
  confirmLabel: string;
  confirmVariant?: "primary" | "danger";
  /** Performs the write. If it resolves to false, the sheet stays open and shows an error. */
  onConfirm: () => Promise<boolean>;
  onSuccess?: () => void;
}

// The confirming button can slide under the second tap of even a slow double tap.
const OPENING_BLOCK_MS = 550;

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
  const blockInput = useInputBlock();
  useLayoutEffect(() => blockInput(OPENING_BLOCK_MS), [blockInput]);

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
      {hasFailed && <SaveError />}
      {children}
      <Button variant={confirmVariant} label={confirmLabel} onPress={confirmAction} />
      <Button label={translate("common.cancel")} onPress={closeSheet} />
    </MessageSheet>
  );
};
