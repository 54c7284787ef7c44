const FIRST_FULL_WIDTH_CHARACTER = "\u3000";

const estimateEms = (character: string): number => {
  if (character === " ") return 0.3;
  return character >= FIRST_FULL_WIDTH_CHARACTER ? 1 : 0.58;
};

/** For layouts that need a text's width before it is rendered, or cannot measure it. */
export const estimateTextWidth = (text: string, fontSize: number): number =>
  Array.from(text).reduce((ems, character) => ems + estimateEms(character), 0) * fontSize;
