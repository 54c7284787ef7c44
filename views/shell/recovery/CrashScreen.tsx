import { FailureLayout } from "./FailureLayout";
import { RecoveryExport } from "./RecoveryExport";
import { useRecovery } from "./useRecovery";

/** Exports from storage and not from the store, whose state may be the cause of the crash. */
export const CrashScreen = ({ error, onRetry }: { error: Error; onRetry: () => void }) => (
  <FailureLayout kind="crash" cause={error} onRetry={onRetry}>
    <RecoveryExport {...useRecovery()} />
  </FailureLayout>
);
