import { ChevronLeftIcon, IconAction, XIcon } from "../../components";
import { translate } from "../../i18n";
import { useNavigateBack } from "./useNavigateBack";

export const BackAction = ({ isModal }: { isModal: boolean }) => (
  <IconAction
    icon={isModal ? XIcon : ChevronLeftIcon}
    label={translate(isModal ? "common.close" : "common.back")}
    onPress={useNavigateBack()}
  />
);
