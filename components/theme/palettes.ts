const LIGHT_PALETTE = {
  page: "#fafafa",
  card: "#f0f0f3",
  /** A control that lies on a card. */
  raised: "#ffffff",
  separator: "#dcdce2",
  /** Decoration only: too faint for text. */
  muted: "#8b8b95",
  text: "#18181b",
  secondary: "#52525b",
  accent: "#5b3df5",
  accentTint: "#e6e1fe",
  lose: "#b8410a",
  loseTint: "#fbe4d5",
  danger: "#b91c1c",
  onFill: "#ffffff",
  /** Bright in both schemes, so text on it is `onInk`. */
  loseInk: "#ff8a1f",
  onInk: "#18181b",
  /** Crosses and bars, which need 3:1. */
  loseMark: "#e35d00",
  splats: "#16a34a",
  deaths: "#dc2626",
  specials: "#b58105",
  scrim: "#00000080",
};

export type Palette = typeof LIGHT_PALETTE;
export type Tone = keyof Palette;

const DARK_PALETTE: Palette = {
  page: "#18181b",
  card: "#2b2b31",
  raised: "#44444d",
  separator: "#3f3f46",
  muted: "#85858f",
  text: "#fafafa",
  secondary: "#b4b4bd",
  accent: "#a99bff",
  accentTint: "#332c5c",
  lose: "#fdab6b",
  loseTint: "#4a3020",
  danger: "#fca5a5",
  onFill: "#18181b",
  loseInk: "#ff9433",
  onInk: "#18181b",
  loseMark: "#ff9433",
  splats: "#4ade80",
  deaths: "#f87171",
  specials: "#facc15",
  scrim: "#000000b3",
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
