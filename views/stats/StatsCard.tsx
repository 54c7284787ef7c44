import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText, Card, SPACING } from "../../components";

export const StatsCard = ({ title, children }: { title: string; children: ReactNode }) => (
  <Card style={styles.card}>
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { marginTop: SPACING.small, gap: SPACING.tight },
});
