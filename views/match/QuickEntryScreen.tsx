import { useLocalSearchParams } from "expo-router";
import { OUTCOMES } from "../../models/entities/entities";
import { NewMatchForm } from "./NewMatchForm";

export const QuickEntryScreen = () => {
  const params = useLocalSearchParams<{ outcome?: string; stageId?: string }>();
  return (
    <NewMatchForm
      outcome={OUTCOMES.find((outcome) => outcome === params.outcome)}
      stageId={params.stageId}
    />
  );
};
