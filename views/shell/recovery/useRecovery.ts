import { useCallback, useState } from "react";
import { formatMatchCount, joinList, joinSentences, translate } from "../../../i18n";
import { countAllMatches } from "../../../models/database";
import { getTaskQueue } from "../../../store/persistence/storageQueues";
import { type Recovery, recoverDatabase } from "../../../store/recovery/recoverDatabase";
import type { PlaceholderSource } from "../../../store/recovery/repair";
import type { ProgressListener } from "../../../utils/progress";
import { useServices } from "../../common/services";

const getPlaceholderName: PlaceholderSource["getName"] = (list, ordinal) =>
  translate(`placeholder.${list}`, { number: ordinal });

export const describeRecovery = ({
  database,
  lostMatchCount,
  unverifiedMatchCount,
  corruptDocuments,
  placeholderCount,
}: Recovery): string =>
  joinSentences([
    translate("recovery.readable", { matches: formatMatchCount(countAllMatches(database)) }),
    lostMatchCount === null
      ? translate("recovery.lostUnknown")
      : translate("recovery.lost", { matches: formatMatchCount(lostMatchCount) }),
    unverifiedMatchCount > 0 &&
      translate("recovery.unverified", { matches: formatMatchCount(unverifiedMatchCount) }),
    corruptDocuments.length > 0 &&
      translate("recovery.corruptDocuments", {
        names: joinList(corruptDocuments.map((name) => translate(`list.${name}`))),
      }),
    placeholderCount > 0 && translate("recovery.placeholders", { count: placeholderCount }),
  ]);

/** `readRecovery` reads storage afresh on every call. `recovery` is its last result, for display only. */
export const useRecovery = () => {
  const services = useServices();
  const [recovery, setRecovery] = useState<Recovery>();

  const readRecovery = useCallback(
    async (onProgress?: ProgressListener) => {
      const placeholders = { createId: services.createId, getName: getPlaceholderName };
      const result = await getTaskQueue(services.storage).enqueue(() =>
        recoverDatabase(services, placeholders, onProgress),
      );
      setRecovery(result);
      return result;
    },
    [services],
  );
  return { readRecovery, recovery };
};
