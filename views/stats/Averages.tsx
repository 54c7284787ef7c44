import { StyleSheet, View } from "react-native";
import { AppText, SPACING, layout } from "../../components";
import { translate } from "../../i18n";
import { TABLE_METRICS, type Totals, getTableAverage } from "../../stats/totals";
import { formatAverage } from "../common/figures";

/** "Splats avg 7.0 (n=2)", for each of splats and deaths that any match records. */
export const listAverages = (totals: Totals): string[] =>
  TABLE_METRICS.flatMap((metric) => {
    const average = getTableAverage(totals, metric);
    return average.sampleSize > 0
      ? `${translate(`stats.${metric}`)} ${formatAverage(average)}`
      : [];
  });

export const Averages = ({ texts }: { texts: string[] }) => (
  <View style={styles.averages}>
    {texts.map((text) => (
      <AppText key={text} variant="caption" tone="secondary" style={layout.shrink}>
        {text}
      </AppText>
    ))}
  </View>
);

const styles = StyleSheet.create({
  averages: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.small },
});
