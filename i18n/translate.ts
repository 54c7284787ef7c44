import { I18n } from "i18n-js";
import { en } from "./en";
import { ja } from "./ja";
import type { TranslationArguments, TranslationKey, Translations } from "./types";

const TRANSLATIONS = { en, ja } satisfies Record<string, Translations>;
export type Language = keyof typeof TRANSLATIONS;

const i18n = new I18n(TRANSLATIONS);
// The default replaces placeholders one by one, and so also those inside a name it has inserted.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));

let languageTag = "en";

/** Uses the first of the device's `locales` that has a translation, or English. */
export const selectLocale = (locales: { languageCode: string | null; languageTag: string }[]) => {
  const locale = locales.find(({ languageCode }) => languageCode && languageCode in TRANSLATIONS);
  i18n.locale = locale?.languageCode ?? "en";
  languageTag = locale?.languageTag ?? "en";
  return languageTag;
};

export const getLanguage = () => i18n.locale as Language;

export const getLanguageTag = (): string => languageTag;

export const translate = <Key extends TranslationKey>(
  key: Key,
  ...[values]: TranslationArguments<Key>
): string => i18n.t(key, values);

type OptionalText = string | false | null | undefined;

export const joinList = (items: OptionalText[]): string =>
  items.filter(Boolean).join(translate("common.listSeparator"));

export const joinSentences = (sentences: OptionalText[]): string =>
  sentences.filter(Boolean).join(translate("common.sentenceSeparator"));

export const joinDetails = (details: OptionalText[]): string => details.filter(Boolean).join(" · ");

export const formatLabelled = (label: string, value: string | number): string =>
  translate("common.labelled", { label, value });

export const formatMatchCount = (count: number): string => translate("count.matches", { count });
