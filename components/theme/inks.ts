import { memoizeByReference } from "../../utils/memoize";

/** One colour, with the shades of it that reach 4.5:1 as text in each scheme. */
export interface Ink {
  fill: string;
  light: string;
  dark: string;
}

const createInk = ([fill, light, dark]: string[]): Ink => ({ fill, light, dark });

export const INKS = [
  ["#16a34a", "#166534", "#4ade80"],
  ["#ea580c", "#9a3412", "#fb923c"],
  ["#0284c7", "#0369a1", "#38bdf8"],
  ["#db2777", "#be185d", "#f472b6"],
  ["#ca8a04", "#854d0e", "#facc15"],
  ["#9333ea", "#7e22ce", "#c084fc"],
  ["#0d9488", "#115e59", "#2dd4bf"],
  ["#dc2626", "#b91c1c", "#f87171"],
  ["#84cc16", "#3f6212", "#a3e635"],
  ["#6366f1", "#4338ca", "#a5b4fc"],
  ["#06b6d4", "#155e75", "#22d3ee"],
  ["#d946ef", "#a21caf", "#e879f9"],
  ["#a16207", "#713f12", "#d6a75c"],
  ["#fb7185", "#be123c", "#fda4af"],
  ["#64748b", "#475569", "#94a3b8"],
  ["#34d399", "#047857", "#6ee7b7"],
].map(createInk);

/** Bright fills for `onInk` text, by player slot. None is near the colour of Win or Lose. */
export const PLAYER_COLORS = { 1: "#2ee6c5", 2: "#ff8ad1", 3: "#b5e018" };

/** Inks by rule id. The id picks the ink, so adding a rule changes no other rule's. */
export const assignRuleInks = memoizeByReference((rules: { id: string }[]) => {
  const inksById = new Map<string, Ink>();
  const usedIndexes = new Set<number>();
  for (const { id } of rules) {
    if (usedIndexes.size === INKS.length) usedIndexes.clear();
    let index = parseInt(id.slice(-4), 16) % INKS.length;
    while (usedIndexes.has(index)) index = (index + 1) % INKS.length;
    usedIndexes.add(index);
    inksById.set(id, INKS[index]);
  }
  return inksById;
});
