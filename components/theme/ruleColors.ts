import { memoizeByReference } from "../../utils/memoize";

const RULE_COLORS = [
  ...["#16a34a", "#ea580c", "#0284c7", "#db2777", "#ca8a04", "#9333ea", "#0d9488", "#dc2626"],
  ...["#84cc16", "#6366f1", "#06b6d4", "#d946ef", "#a16207", "#fb7185", "#64748b", "#34d399"],
];

/** Colours by rule id. The id picks the colour, so adding a rule changes no other rule's. */
export const assignRuleColors = memoizeByReference((rules: { id: string }[]) => {
  const colorsById = new Map<string, string>();
  const usedIndexes = new Set<number>();
  for (const { id } of rules) {
    if (usedIndexes.size === RULE_COLORS.length) usedIndexes.clear();
    let index = parseInt(id.slice(-4), 16) % RULE_COLORS.length;
    while (usedIndexes.has(index)) index = (index + 1) % RULE_COLORS.length;
    usedIndexes.add(index);
    colorsById.set(id, RULE_COLORS[index]);
  }
  return colorsById;
});
