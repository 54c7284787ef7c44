import { type Catalogue, createItem } from "../models/entities/catalogue";
import type { ReferenceField } from "../models/entities/matchFields";
import type { Random } from "./random";

// Invented names, in the game's numbers: 25 stages, 174 weapons and 870 pieces of gear.

const RULE_NAMES = ["Zone Control", "Paint Rush", "Tower Escort", "Relic Run", "Shell Toss"];
const STAGE_PREFIXES = "Harbor Lantern Saltmarsh Kelp Driftwood";
const STAGE_NOUNS = "Deck Market Depot Heights Arcade";
const BRANDS = `Tidal Neon Coral Pocket Heavy Rapid Custom Retro Arctic Ember Lunar Pearl Reef Storm
  Velvet Cobalt Mango Nimbus Onyx Prism Quartz Ripple Solar Turbo Urban Vivid Willow Zephyr Anniversary`;
const WEAPON_NOUNS = "Roller Sprayer Brush Bucket Longshot Parasol";
const HEAD_NOUNS = "Cap Beanie Visor Goggles Helmet Headband Beret Mask Earmuffs Sunhat";
const CLOTHING_NOUNS = "Tee Hoodie Parka Jersey Vest Poncho Blazer Sweater Raincoat Windbreaker";
const SHOE_NOUNS = "Sneakers Boots Sandals Loafers Runners Clogs Cleats Slippers Wellies High-Tops";

const combineWords = (prefixText: string, nounText: string): string[] => {
  const prefixes = prefixText.split(/\s+/);
  const nouns = nounText.split(/\s+/);
  return nouns.flatMap((_, shift) =>
    prefixes.map((prefix, index) => `${prefix} ${nouns[(index + shift) % nouns.length]}`),
  );
};

export const generateSampleCatalogue = (random: Random): Catalogue => {
  const createItems = (field: ReferenceField, names: string[]) =>
    names.map((name) => createItem(field, random.nextId(), name));
  return {
    rules: createItems("ruleId", RULE_NAMES),
    stages: createItems("stageId", combineWords(STAGE_PREFIXES, STAGE_NOUNS)),
    weapons: createItems("weaponId", combineWords(BRANDS, WEAPON_NOUNS)),
    lobbies: createItems("lobbyId", ["Ranked", "Open", "Scrim"]),
    tags: createItems("tagIds", ["knockout", "lag", "overextended", "comeback", "with friends"]),
    gear: [
      ...createItems("headId", combineWords(BRANDS, HEAD_NOUNS)),
      ...createItems("clothingId", combineWords(BRANDS, CLOTHING_NOUNS)),
      ...createItems("shoesId", combineWords(BRANDS, SHOE_NOUNS)),
    ],
  };
};
