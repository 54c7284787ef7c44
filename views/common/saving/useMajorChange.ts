import { translate } from "../../../i18n";
import type { Change } from "../../../store/changes";
import { type ChangeBuilder, commitMajorChange } from "../../../store/commitChange";
import type { RestoreCause, RestorePoint } from "../../../store/persistence/manifest";
import { restoreDatabase } from "../../../store/restoreThunks";
import { useAppDispatch } from "../storeHooks";
import { useProgressRunner } from "./ProgressHost";

/** Returns a function that commits a change behind a progress bar, after taking a restore point. */
export const useMajorChange = () => {
  const dispatch = useAppDispatch();
  const runWithProgress = useProgressRunner();
  return (cause: RestoreCause, source: Change | ChangeBuilder) =>
    runWithProgress(translate("transfer.saving"), (onProgress) =>
      dispatch(commitMajorChange(cause, source, onProgress)),
    );
};

export const useRestore = () => {
  const dispatch = useAppDispatch();
  const runWithProgress = useProgressRunner();
  return (point: RestorePoint) =>
    runWithProgress(translate("transfer.saving"), (onProgress) =>
      dispatch(restoreDatabase(point, onProgress)),
    );
};
