import { type ReactNode, createContext, use } from "react";
import { Dimensions, StyleSheet, useColorScheme, useWindowDimensions } from "react-native";
import { createRecord } from "../../utils/collections";
import { memoizeByReference } from "../../utils/memoize";
import { PALETTES, type Palette, type Tone } from "./palettes";
import { LARGE_FONT_SCALE, MAX_CONTENT_WIDTH, SPACING } from "./theme";

/** Provide another palette to draw a part in a fixed scheme. */
export const PaletteContext = createContext<Palette>(PALETTES.light);

const WindowContext = createContext(Dimensions.get("window"));

/** Subscribes to the scheme and the window once, where every text would otherwise do so itself. */
export const DisplayProvider = ({ children }: { children: ReactNode }) => (
  <PaletteContext value={PALETTES[useColorScheme() === "dark" ? "dark" : "light"]}>
    <WindowContext value={useWindowDimensions()}>{children}</WindowContext>
  </PaletteContext>
);

export const usePalette = (): Palette => use(PaletteContext);

export const useWindowSize = () => use(WindowContext);

export const useIsLargeText = (): boolean => useWindowSize().fontScale > LARGE_FONT_SCALE;

/** The horizontal padding that centres the content column. */
export const useGutter = (): number =>
  SPACING.section + Math.max(useWindowSize().width - MAX_CONTENT_WIDTH, 0) / 2;

export const useContentWidth = (): number => useWindowSize().width - 2 * useGutter();

const getToneStyles = memoizeByReference((palette: Palette) => {
  const tones = Object.keys(palette) as Tone[];
  return {
    text: StyleSheet.create(createRecord(tones, (tone) => ({ color: palette[tone] }))),
    border: StyleSheet.create(createRecord(tones, (tone) => ({ borderColor: palette[tone] }))),
    background: StyleSheet.create(
      createRecord(tones, (tone) => ({ backgroundColor: palette[tone] })),
    ),
  };
});

/** Ready-made colour styles, for the parts that a screen has many of. */
export const useToneStyles = () => getToneStyles(usePalette());
