export type Language = "en" | "ja" | "zhHans" | "zhHant";

interface DeviceLocale {
  languageTag: string;
  languageScriptCode?: string | null;
}

const DEFAULT_LOCALE: { language: Language; languageTag: string } = {
  language: "en",
  languageTag: "en",
};

let currentLocale = DEFAULT_LOCALE;

/** For Chinese, the script decides and, without one, the region. */
const findLanguage = ({ languageTag, languageScriptCode }: DeviceLocale): Language | undefined => {
  const [code, ...subtags] = languageTag.split("-");
  if (code === "en" || code === "ja") return code;
  if (code !== "zh") return undefined;
  const script = languageScriptCode || subtags.find((subtag) => /^Han[st]$/.test(subtag));
  const isTraditional = script
    ? script === "Hant"
    : subtags.some((subtag) => /^(TW|HK|MO)$/.test(subtag));
  return isTraditional ? "zhHant" : "zhHans";
};

/** Uses the first of the device's `locales` that has a translation, or English. Returns its tag. */
export const selectLocale = (locales: DeviceLocale[]): string => {
  const supportedLocales = locales.flatMap((locale) => {
    const language = findLanguage(locale);
    return language ? [{ language, languageTag: locale.languageTag }] : [];
  });
  currentLocale = supportedLocales[0] ?? DEFAULT_LOCALE;
  return currentLocale.languageTag;
};

export const getLanguage = (): Language => currentLocale.language;

export const getLanguageTag = (): string => currentLocale.languageTag;
