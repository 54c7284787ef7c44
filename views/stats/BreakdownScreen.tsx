import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { NotFoundScreen } from "../common/NotFoundScreen";
import { BreakdownContent } from "./BreakdownContent";
import { parseBreakdown } from "./subjects";

export const BreakdownScreen = () => {
  const { of: parameter = "" } = useLocalSearchParams<{ of?: string }>();
  const breakdown = useMemo(() => parseBreakdown(parameter), [parameter]);
  return breakdown ? (
    <BreakdownContent key={parameter} breakdown={breakdown} />
  ) : (
    <NotFoundScreen />
  );
};
