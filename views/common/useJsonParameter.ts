import type * as v from "@badrap/valita";
import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { parseJson } from "../../utils/text";

/** The route's `of` parameter, parsed as JSON. Undefined unless it fits `schema`. */
export const useJsonParameter = <Value>(schema: v.Type<Value>): Value | undefined => {
  const { of: parameter = "" } = useLocalSearchParams<{ of?: string }>();
  return useMemo(() => {
    const result = schema.try(parseJson(parameter));
    return result.ok ? result.value : undefined;
  }, [schema, parameter]);
};
