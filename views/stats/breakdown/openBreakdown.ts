import { router } from "expo-router";
import type { MatchFilter } from "../../../stats/filter";
import type { Breakdown, Subject } from "../subjects";

export const openBreakdown = (filter: MatchFilter, subject: Subject) => {
  // A period's own range replaces the filter's, which may be relative and move on at midnight.
  const breakdown: Breakdown = {
    subject,
    parentFilter: "unit" in subject ? { ...filter, period: "all" } : filter,
  };
  router.push({ pathname: "/breakdown", params: { of: JSON.stringify(breakdown) } });
};
