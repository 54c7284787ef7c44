import { Button } from "../../components";
import { translate } from "../../i18n";
import { useToastAnchor } from "../common/toastLayout";
import { UndoToast } from "../shell/UndoToast";

/** This form stays open after a save, so it holds the toast itself, where that moves with the keyboard. */
export const SaveAndAddFooter = ({ onPress }: { onPress: (() => void) | undefined }) => {
  useToastAnchor(undefined);
  return (
    <>
      <UndoToast />
      <Button label={translate("match.saveAndAdd")} disabled={!onPress} onPress={onPress} />
    </>
  );
};
