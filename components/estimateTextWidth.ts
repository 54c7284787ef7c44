const FIRST_FULL_WIDTH_CHARACTER = "\u3000";
const HALF_WIDTH_EMS = 0.58;

/** For layouts that need a text's width before it is rendered, or cannot measure it. */
export const estimateTextWidth = (text: string, fontSize: number): number =>
  Array.from(text).reduce(
    (ems, character) => ems + (character >= FIRST_FULL_WIDTH_CHARACTER ? 1 : HALF_WIDTH_EMS),
    0,
  ) * fontSize;
