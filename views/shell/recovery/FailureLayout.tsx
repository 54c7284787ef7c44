import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import {
  AppText,
  Button,
  Card,
  EmptyState,
  SPACING,
  ScrollBody,
  SectionHeading,
  TriangleAlertIcon,
  layout,
} from "../../../components";
import { translate } from "../../../i18n";
import { ExpectedError } from "../../../models/errors";
import type { LoadFailure } from "../../../store/persistence/loadDatabase";

interface FailureLayoutProps {
  kind: LoadFailure["kind"] | "crash";
  cause?: unknown;
  onRetry: () => void;
  children?: ReactNode;
}

const MAX_STACK_LINES = 4;

const describeCause = (cause: unknown) =>
  (cause instanceof Error ? (cause.stack ?? cause.message) : String(cause))
    .split("\n", cause instanceof ExpectedError ? 1 : MAX_STACK_LINES)
    .join("\n");

export const FailureLayout = ({ kind, cause, onRetry, children }: FailureLayoutProps) => (
  <SafeAreaView style={layout.fill}>
    <ScrollBody contentContainerStyle={styles.content}>
      <EmptyState
        icon={TriangleAlertIcon}
        title={translate(`recovery.${kind}Title`)}
        message={translate(`recovery.${kind}Message`)}
      />
      <Button variant="primary" label={translate("common.retry")} onPress={onRetry} />
      {children}
      {cause !== undefined && (
        <>
          <SectionHeading title={translate("recovery.details")} />
          <Card>
            <AppText selectable variant="caption" tone="secondary">
              {describeCause(cause)}
            </AppText>
          </Card>
        </>
      )}
    </ScrollBody>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.small },
});
