import { StyleSheet, View } from "react-native";
import {
  AppText,
  SPACING,
  TrendingDownIcon,
  TrendingUpIcon,
  layout,
  usePalette,
} from "../../components";
import { translate } from "../../i18n";
import type { Verdict } from "../../stats/significance";

const VERDICT_STYLES = {
  stronger: { tone: "accent", Icon: TrendingUpIcon },
  weaker: { tone: "lose", Icon: TrendingDownIcon },
  unclear: { tone: "secondary", Icon: undefined },
} as const;

export const VerdictLabel = ({ verdict }: { verdict: Verdict }) => {
  const palette = usePalette();
  const { tone, Icon } = VERDICT_STYLES[verdict];
  return (
    <View style={styles.label}>
      {Icon && <Icon size={14} color={palette[tone]} style={layout.fixed} />}
      <AppText variant="caption" tone={tone} style={[layout.shrink, Icon && styles.clear]}>
        {translate(`verdict.${verdict}`)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  label: { flexDirection: "row", alignItems: "center", gap: SPACING.tight, maxWidth: "100%" },
  clear: { fontWeight: "600" },
});
