import type { FieldValues } from "../../models/entities/matchFields";
import { normalizeName } from "../../utils/text";

const SUFFIX_PATTERN = /^(.+?) ?[(（]([^()（）]+)[)）]$/;

/** Turns "Splat Zones (Open)" into "Splat Zones" if the lobby's name has every word of the suffix. */
export const removeLobbySuffix = ({ ruleId: rule, lobbyId: lobby }: FieldValues): string | null => {
  const parts = rule && lobby && SUFFIX_PATTERN.exec(rule);
  if (!parts) return rule;
  const lobbyKey = normalizeName(lobby);
  return normalizeName(parts[2])
    .split(" ")
    .every((word) => lobbyKey.includes(word))
    ? parts[1]
    : rule;
};
