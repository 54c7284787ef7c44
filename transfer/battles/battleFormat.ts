import * as v from "@badrap/valita";
import type { Outcome } from "../../models/entities/entities";
import type { FieldValues, MatchField } from "../../models/entities/matchFields";
import type { ExcludedOutcome } from "../import/sourceRow";

/** What a reader takes from one battle. */
export interface Battle {
  /** The same in every export of this battle. */
  id: string;
  startedAt: number;
  durationSeconds?: number | null;
  outcome: Outcome | ExcludedOutcome | undefined;
  /** With names in place of ids. */
  fields: { [Field in MatchField]?: FieldValues[Field] | null };
}

export interface BattleFormat {
  /** One character, which fingerprints store. */
  code: string;
  /** Returns the battles in a parsed JSON value, or undefined if it is in another format. */
  findBattles(json: unknown): unknown[] | undefined;
  /** Returns undefined if `value` lacks something that every battle has. */
  readBattle(value: unknown): Battle | undefined;
}

export const allowMissing = <Value>(schema: v.Type<Value>) => schema.nullable().optional();

export const OPTIONAL_NUMBER = allowMissing(v.number());
export const OPTIONAL_NAMED = allowMissing(v.object({ name: v.string() }));

export const parseShape = <Value>(schema: v.Type<Value>, value: unknown): Value | undefined => {
  const result = schema.try(value, { mode: "passthrough" });
  return result.ok ? result.value : undefined;
};

export const getJsonMember = (json: unknown, ...keys: string[]): unknown =>
  keys.reduce(
    (value, key) =>
      typeof value === "object" && value !== null ? Reflect.get(value, key) : undefined,
    json,
  );
