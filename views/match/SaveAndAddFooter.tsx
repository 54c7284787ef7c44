import { useState } from "react";
import { useStore } from "react-redux";
import { Button } from "../../components";
import { translate } from "../../i18n";
import type { RootState } from "../../store/types";
import type { UndoTarget } from "../../store/undoSlice";
import { useAppSelector } from "../common/storeHooks";
import { UndoToast } from "../shell/UndoToast";

/** The form stays open after this save, so it renders that toast itself, above the keyboard. */
export const SaveAndAddFooter = ({ onPress }: { onPress: (() => Promise<void>) | undefined }) => {
  const store = useStore<RootState>();
  const [ownTarget, setOwnTarget] = useState<UndoTarget>();
  const showsToast = useAppSelector(
    (state) => state.undo !== null && state.undo.target === ownTarget,
  );

  const saveAndShowToast = async () => {
    await onPress?.();
    setOwnTarget(store.getState().undo?.target);
  };

  return (
    <>
      {showsToast && <UndoToast />}
      <Button
        label={translate("match.saveAndAdd")}
        disabled={!onPress}
        onPress={saveAndShowToast}
      />
    </>
  );
};
