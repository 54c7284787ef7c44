import { ErrorMessage } from "../../../components";
import { translate } from "../../../i18n";
import { LimitError } from "../../../models/errors";
import { describeLimit } from "./describeLimit";

export const SaveError = ({ error }: { error?: unknown }) => (
  <ErrorMessage
    message={
      error instanceof LimitError ? describeLimit(error.limit) : translate("common.saveFailed")
    }
  />
);
