import { Button, MessageSheet, type MessageSheetProps } from "../../../components";
import { translate } from "../../../i18n";

export const AlertSheet = (props: Omit<MessageSheetProps, "children">) => (
  <MessageSheet {...props}>
    <Button label={translate("common.ok")} onPress={props.onClose} />
  </MessageSheet>
);
