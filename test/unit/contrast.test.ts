import { INKS, PLAYER_COLORS } from "../../components/theme/inks";
import { PALETTES } from "../../components/theme/palettes";
import { sumValues } from "../../utils/collections";

const parseColor = (hex) =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16) / 255);

const getLuminance = (channels) =>
  sumValues(
    channels.map(
      (value, index) =>
        [0.2126, 0.7152, 0.0722][index] *
        (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4),
    ),
  );

/** The WCAG ratio of `text` on `background`, which `tint` covers with the given opacity. */
const getContrast = (text, background, tint = background, opacity = 0) => {
  const blended = parseColor(background).map(
    (value, index) => value + opacity * (parseColor(tint)[index] - value),
  );
  const ratio = (getLuminance(parseColor(text)) + 0.05) / (getLuminance(blended) + 0.05);
  return Math.max(ratio, 1 / ratio);
};

describe.each(["light", "dark"])("in the %s scheme", (scheme) => {
  const palette = PALETTES[scheme];

  test.each(INKS)("a rule's heading in $fill reaches 4.5:1", (ink) => {
    expect(getContrast(ink[scheme], palette.card, ink.fill, 0.08)).toBeGreaterThanOrEqual(4.5);
  });

  test.each([palette.loseInk, ...Object.values(PLAYER_COLORS)])(
    "text on %s reaches 4.5:1",
    (color) => {
      expect(getContrast(palette.onInk, color)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(["accent", "loseInk"])("the grid's deepest %s tint reaches 4.5:1", (tone) => {
    expect(getContrast(palette.text, palette.card, palette[tone], 0.5)).toBeGreaterThanOrEqual(4.5);
  });

  test("a cross reaches 3:1", () => {
    expect(getContrast(palette.loseMark, palette.card)).toBeGreaterThanOrEqual(3);
  });
});
