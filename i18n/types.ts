import type { en } from "./en";

type English = typeof en;

/** The shape of every language file: a missing or extra key is a type error. */
export type Translations = {
  [Group in keyof English]: Record<keyof English[Group], string | { one: string; other: string }>;
};

export type TranslationKey = {
  [Group in keyof English]: `${Group}.${keyof English[Group] & string}`;
}[keyof English];

type Template<Key> = Key extends `${infer Group extends keyof English}.${infer Name}`
  ? English[Group][Name & keyof English[Group]]
  : never;

type Placeholder<Text> = Text extends { other: infer Plural }
  ? Placeholder<Plural>
  : Text extends `${string}%{${infer Name}}${infer Rest}`
    ? Name | Placeholder<Rest>
    : never;

/** The values that the English text of `Key` interpolates. */
export type TranslationArguments<Key> = [Placeholder<Template<Key>>] extends [never]
  ? []
  : [values: Record<Placeholder<Template<Key>>, string | number>];
