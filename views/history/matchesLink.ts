import * as v from "@badrap/valita";
import { router } from "expo-router";
import { createEnumSchema } from "../../models/rules/schemas";
import type { MatchFilter } from "../../stats/filter";
import { PATTERN_NAMES, type PatternName } from "../../stats/patterns/patterns";
import { filterSchema } from "../filters/filterSchema";

export interface MatchesLink {
  title: string;
  filter: MatchFilter;
  /** Narrows the matches to one group of a pattern. */
  group?: { pattern: PatternName; index: number };
}

export const matchesLinkSchema: v.Type<MatchesLink> = v.object({
  title: v.string(),
  filter: filterSchema,
  group: v.object({ pattern: createEnumSchema(PATTERN_NAMES), index: v.number() }).optional(),
});

export const openMatches = (link: MatchesLink) =>
  router.push({ pathname: "/matches", params: { of: JSON.stringify(link) } });
