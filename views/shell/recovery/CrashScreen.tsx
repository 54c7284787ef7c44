import { AppText, layout } from "../../../components";
import { FailureLayout } from "./FailureLayout";
import { SalvageExport } from "./SalvageExport";
import { useSalvage } from "./useSalvage";

/** Exports from storage and not from the store, whose state may be the cause of the crash. */
export const CrashScreen = ({ error, onRetry }: { error: Error; onRetry: () => void }) => {
  const salvage = useSalvage();
  return (
    <FailureLayout failure="crash" onRetry={onRetry}>
      <SalvageExport {...salvage} />
      <AppText
        selectable
        variant="caption"
        tone="secondary"
        maxLines={4}
        style={layout.centredText}
      >
        {error.message}
      </AppText>
    </FailureLayout>
  );
};
