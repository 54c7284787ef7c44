import { Button, MessageSheet, PencilIcon } from "../../../components";
import { translate } from "../../../i18n";
import type { FormRoute } from "./useFormRoute";

export const DiscardSheet = ({ form }: { form: FormRoute }) =>
  form.isAskingToDiscard && (
    <MessageSheet
      icon={PencilIcon}
      title={translate("form.discardTitle")}
      message={translate("form.discardMessage")}
      onClose={form.keepEditing}
    >
      <Button variant="danger" label={translate("form.discard")} onPress={form.discardChanges} />
      <Button label={translate("form.keepEditing")} onPress={form.keepEditing} />
    </MessageSheet>
  );
