import { ErrorMessage } from "../../../components";
import { translate } from "../../../i18n";

export const SaveError = () => <ErrorMessage message={translate("common.saveFailed")} />;
