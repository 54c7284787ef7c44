import { useLocales } from "expo-localization";
import { useMemo } from "react";
import { selectLocale } from "../../i18n";

/** Applies the device's language, which Android can change while the app is running. */
export const useLanguageTag = (): string => {
  const locales = useLocales();
  return useMemo(() => selectLocale(locales), [locales]);
};
