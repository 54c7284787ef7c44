import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import {
  Button,
  EmptyState,
  SPACING,
  ScrollBody,
  TriangleAlertIcon,
  layout,
} from "../../../components";
import { translate } from "../../../i18n";
import type { LoadFailure } from "../../../store/persistence/loadDatabase";

interface FailureLayoutProps {
  failure: LoadFailure | "crash";
  onRetry: () => void;
  children?: ReactNode;
}

export const FailureLayout = ({ failure, onRetry, children }: FailureLayoutProps) => (
  <SafeAreaView style={layout.fill}>
    <ScrollBody contentContainerStyle={styles.content}>
      <EmptyState
        icon={TriangleAlertIcon}
        title={translate(`recovery.${failure}Title`)}
        message={translate(`recovery.${failure}Message`)}
      />
      <Button variant="primary" label={translate("common.retry")} onPress={onRetry} />
      {children}
    </ScrollBody>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.small },
});
