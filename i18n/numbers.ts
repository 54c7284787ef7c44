import { memoizeByValue } from "../utils/memoize";
import { getLanguageTag } from "./locale";

// On Android each call to `Intl` crosses into Java, so results are cached.
const getFormatter = memoizeByValue((languageTag: string) => {
  const integerFormat = new Intl.NumberFormat(languageTag);
  return {
    formatInteger: memoizeByValue((value: number) => integerFormat.format(value)),
    decimalSeparator: new Intl.NumberFormat(languageTag, { minimumFractionDigits: 1 }).format(0)[1],
  };
});

/** With the locale's thousands separator. */
export const formatCount = (count: number): string =>
  count < 1000 ? String(count) : getFormatter(getLanguageTag()).formatInteger(count);

/** With the locale's decimal separator. Like the game's own figures, it has no thousands separator. */
export const formatDecimal = (value: number, decimalPlaces = 1): string =>
  value.toFixed(decimalPlaces).replace(".", getFormatter(getLanguageTag()).decimalSeparator);
