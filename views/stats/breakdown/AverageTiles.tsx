import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Card, SPACING, SectionHeading, useIsLargeText } from "../../../components";
import { formatLabelled, formatMatchCount, joinList, translate } from "../../../i18n";
import { METRICS, getMetricAverage, getSplatsPerDeath } from "../../../stats/metrics";
import type { MatchSelection } from "../../../stats/selection";
import { formatOptionalDecimal } from "../../common/figures";

const listTiles = (selection: MatchSelection) => {
  const { ratio, sampleSize } = getSplatsPerDeath(selection);
  return [
    ...METRICS.map((metric) => {
      const average = getMetricAverage(selection, metric);
      return {
        label: translate(`field.${metric}`),
        text: formatOptionalDecimal(average.value),
        sampleSize: average.sampleSize,
      };
    }),
    { label: translate("stats.splatsPerDeath"), text: formatOptionalDecimal(ratio, 2), sampleSize },
  ].filter((tile) => tile.sampleSize > 0);
};

/** The sample size stands once in the heading, unless the tiles differ in it. */
export const AverageTiles = ({ selection }: { selection: MatchSelection }) => {
  const isLargeText = useIsLargeText();
  const tiles = useMemo(() => listTiles(selection), [selection]);
  if (tiles.length === 0) return null;
  const hasOneSize = tiles.every((tile) => tile.sampleSize === tiles[0].sampleSize);
  return (
    <>
      <SectionHeading
        title={
          hasOneSize
            ? translate("stats.averagesOf", { matches: formatMatchCount(tiles[0].sampleSize) })
            : translate("stats.averages")
        }
      />
      <View style={styles.tiles}>
        {tiles.map(({ label, text, sampleSize }) => (
          <Card
            key={label}
            accessible
            role="group"
            aria-label={formatLabelled(label, joinList([text, formatMatchCount(sampleSize)]))}
            style={[styles.tile, isLargeText && styles.fullWidth]}
          >
            <AppText variant="heading">{text}</AppText>
            <AppText variant="caption">{label}</AppText>
            {!hasOneSize && (
              <AppText variant="caption" tone="secondary">
                {formatMatchCount(sampleSize)}
              </AppText>
            )}
          </Card>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.small },
  tile: {
    flexGrow: 1,
    flexBasis: "30%",
    gap: 0,
    paddingVertical: SPACING.small,
    paddingRight: SPACING.tight,
  },
  fullWidth: { flexBasis: "100%" },
});
