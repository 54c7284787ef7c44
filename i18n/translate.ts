import { I18n } from "i18n-js";
import { memoizeByValue } from "../utils/memoize";
import { en } from "./en";
import { ja } from "./ja";
import { type Language, getLanguage } from "./locale";
import { formatCount } from "./numbers";
import type { TranslationArguments, TranslationKey, Translations } from "./types";
import { zhHans } from "./zhHans";
import { zhHant } from "./zhHant";

export const TRANSLATIONS: Record<Language, Translations> = { en, ja, zhHans, zhHant };

const i18n = new I18n(TRANSLATIONS);
// The default replaces placeholders one by one, and so also those inside a name it has inserted.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
    typeof values[name] === "number" ? formatCount(values[name]) : values[name],
  );

const getPlainTranslator = memoizeByValue((locale: Language) =>
  memoizeByValue((key: string): string => i18n.t(key, { locale })),
);

export const translate = <Key extends TranslationKey>(
  key: Key,
  ...[values]: TranslationArguments<Key>
): string =>
  values
    ? i18n.t(key, { ...values, locale: getLanguage() })
    : getPlainTranslator(getLanguage())(key);

type OptionalText = string | false | null | undefined;

export const joinList = (items: OptionalText[]): string =>
  items.filter(Boolean).join(translate("common.listSeparator"));

export const joinSentences = (sentences: OptionalText[]): string =>
  sentences.filter(Boolean).join(translate("common.sentenceSeparator"));

export const joinDetails = (details: OptionalText[]): string => details.filter(Boolean).join(" · ");

export const formatLabelled = (label: string, value: string | number): string =>
  translate("common.labelled", { label, value });

export const formatMatchCount = (count: number): string => translate("count.matches", { count });
