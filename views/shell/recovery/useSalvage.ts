import { useCallback, useRef, useState } from "react";
import { formatMatchCount, joinSentences, translate } from "../../../i18n";
import { countAllMatches } from "../../../models/database";
import type { PlaceholderSource } from "../../../store/persistence/repair";
import { type Salvage, salvageDatabase } from "../../../store/persistence/salvage";
import type { ProgressListener } from "../../../utils/progress";
import { useServices } from "../../common/services";

const getPlaceholderName: PlaceholderSource["getName"] = (list, ordinal) =>
  translate(`placeholder.${list}`, { number: ordinal });

const describeSalvage = ({ database, lostMatchCount, lostDocuments }: Salvage): string =>
  joinSentences([
    translate("recovery.readable", { matches: formatMatchCount(countAllMatches(database)) }),
    lostMatchCount === null
      ? translate("recovery.lostUnknown")
      : translate("recovery.lost", { matches: formatMatchCount(lostMatchCount) }),
    lostDocuments.length > 0 && translate("recovery.lostDocuments"),
  ]);

/** Reads whatever storage still holds, once, on first request. `summary` is set from then on. */
export const useSalvage = () => {
  const { storage, createId } = useServices();
  const salvageRef = useRef<Promise<Salvage>>(null);
  const [summary, setSummary] = useState<string>();

  const getSalvage = useCallback(
    async (onProgress?: ProgressListener) => {
      const placeholders = { createId, getName: getPlaceholderName };
      salvageRef.current ??= salvageDatabase(storage, placeholders, onProgress);
      const salvage = await salvageRef.current;
      setSummary(describeSalvage(salvage));
      return salvage;
    },
    [storage, createId],
  );
  return { getSalvage, summary };
};
