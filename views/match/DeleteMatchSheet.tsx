import { TrashIcon } from "../../components";
import { translate } from "../../i18n";
import type { Match } from "../../models/entities/entities";
import { changes } from "../../store/changes";
import { formatPlayedTime } from "../common/labels";
import { getReferenceName } from "../common/matchText";
import { ConfirmationSheet } from "../common/sheets/ConfirmationSheet";
import { useCommitChange, useDatabase } from "../common/storeHooks";

interface DeleteMatchSheetProps {
  match: Match;
  onSuccess?: () => void;
  onClose: () => void;
}

export const DeleteMatchSheet = ({ match, ...callbacks }: DeleteMatchSheetProps) => {
  const database = useDatabase();
  const commitChange = useCommitChange();
  return (
    <ConfirmationSheet
      icon={TrashIcon}
      title={translate("match.deleteTitle")}
      message={translate("match.deleteMessage", {
        outcome: translate(`outcome.${match.outcome}`),
        stage: getReferenceName(database, match, "stageId"),
        time: formatPlayedTime(match),
      })}
      confirmLabel={translate("common.delete")}
      onConfirm={() => commitChange(changes.matchDeleted(match))}
      {...callbacks}
    />
  );
};
