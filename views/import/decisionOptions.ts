import { type TranslationKey, translate } from "../../i18n";
import type { Decision } from "../../transfer/import/decisions";
import type { RowStatus } from "../../transfer/import/planImport";

export type DecidableStatus = Exclude<RowStatus, "new" | "rejected">;

const OPTION_LABELS = {
  changed: [
    ["update", "answer.update"],
    ["skip", "answer.keepMine"],
    ["add", "answer.addAsNew"],
  ],
  similar: [
    ["skip", "answer.same"],
    ["add", "answer.addAsNew"],
  ],
  duplicate: [
    ["skip", "answer.skipDuplicates"],
    ["add", "answer.keepDuplicates"],
  ],
  known: [
    ["skip", "answer.skip"],
    ["add", "import.addAnyway"],
  ],
} as const satisfies Record<DecidableStatus, [Decision, TranslationKey][]>;

export const listDecisionOptions = (status: RowStatus): { value: Decision; label: string }[] =>
  status === "new" || status === "rejected"
    ? []
    : OPTION_LABELS[status].map(([value, key]) => ({ value, label: translate(key) }));
