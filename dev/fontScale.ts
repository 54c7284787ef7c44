import { Dimensions } from "react-native";

interface ReactFiber {
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
  return: ReactFiber | null;
}

/** react-native-web drops `maxFontSizeMultiplier`, so it is read from the element's React props. */
const findMaxScale = (element: HTMLElement): number => {
  const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber")) ?? "";
  let fiber: ReactFiber | null | undefined = Reflect.get(element, fiberKey);
  while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
  return fiber?.memoizedProps?.maxFontSizeMultiplier ?? Infinity;
};

/** Stands in for a phone's text size setting, which react-native-web does not implement. */
export const emulateFontScale = (fontScale: number) => {
  const reportFontScale = () => Object.assign(Dimensions.get("window"), { fontScale });
  reportFontScale();
  Dimensions.addEventListener("change", reportFontScale);

  const scaledElements = new WeakSet<HTMLElement>();
  const scaleNewText = () => {
    const measurements = Array.from(document.querySelectorAll<HTMLElement>("[dir=auto]"))
      .filter((element) => !scaledElements.has(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      const scale = Math.min(fontScale, findMaxScale(element));
      scaledElements.add(element);
      element.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight > 0) element.style.lineHeight = `${lineHeight * scale}px`;
    }
  };
  new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
};
