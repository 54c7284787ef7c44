import { NotFoundScreen } from "../../common/NotFoundScreen";
import { useJsonParameter } from "../../common/useJsonParameter";
import { breakdownSchema } from "../subjects";
import { BreakdownContent } from "./BreakdownContent";

export const BreakdownScreen = () => {
  const breakdown = useJsonParameter(breakdownSchema);
  return breakdown ? (
    <BreakdownContent key={JSON.stringify(breakdown)} breakdown={breakdown} />
  ) : (
    <NotFoundScreen />
  );
};
