import type { Outcome } from "../../models/entities/entities";

export const getQuickEntryLink = (outcome: Outcome, stageId: string | undefined) => ({
  pathname: "/match/new",
  params: { outcome, ...(stageId && { stageId }) },
});
