import { StyleSheet, View } from "react-native";
import {
  AppText,
  RADIUS,
  SPACING,
  Touchable,
  layout,
  useIsLargeText,
  usePalette,
} from "../../components";
import { formatLabelled, joinDetails, joinList, translate } from "../../i18n";
import type { Dimension } from "../../models/entities/matchFields";
import { type ItemTotals, findExtremes, sortBestFirst } from "../../stats/ranking";
import { MIN_SAMPLE_SIZE } from "../../stats/winRecord";
import { VerdictLabel } from "../common/VerdictLabel";
import { formatShortRecord, formatWinRate } from "../common/figures";
import { formatGearSlot } from "../common/labels";
import { renderItemMark } from "../common/renderItemMark";
import { formatDimensionItem } from "../filters/filterLabels";
import type { FilteredMatches } from "../filters/useFilteredMatches";
import { openBreakdown } from "./breakdown/openBreakdown";

interface VerdictsProps {
  matches: FilteredMatches;
  dimension: Dimension;
  items: ItemTotals[];
}

const MAX_NAMED_ITEMS = 3;

const getExplanation = (dimension: Dimension, items: ItemTotals[]) => {
  if (items.length === 0)
    return translate("stats.notRecorded", { field: translate(`dimension.${dimension}`) });
  return dimension === "tags"
    ? translate("stats.noTagVerdict")
    : translate("stats.needsMatches", { count: MIN_SAMPLE_SIZE });
};

const formatNames = (items: ItemTotals[]) => {
  const count = items.length - MAX_NAMED_ITEMS;
  return joinList([
    ...items.slice(0, MAX_NAMED_ITEMS).map(({ item }) => item.name),
    count > 0 && translate("common.andMore", { count }),
  ]);
};

/** The clear items first, then the best and the worst so far. */
export const Verdicts = ({ matches: { database, filter }, dimension, items }: VerdictsProps) => {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const extremes = findExtremes(items);

  const renderClearItems = (verdict: "stronger" | "weaker") => {
    const clearItems = sortBestFirst(items.filter((row) => row.verdict === verdict));
    if (clearItems.every((row) => row === extremes?.best || row === extremes?.worst)) return null;
    return (
      <View style={[!isLargeText && layout.row, styles.note]}>
        <VerdictLabel verdict={verdict} />
        <AppText variant="caption" maxLines={1} style={!isLargeText && layout.fill}>
          {formatNames(verdict === "weaker" ? clearItems.reverse() : clearItems)}
        </AppText>
      </View>
    );
  };

  const renderExtreme = (kind: "best" | "worst", { item, totals, verdict }: ItemTotals) => {
    const title = joinDetails([translate(`stats.${kind}`), formatGearSlot(item)]);
    const name = formatDimensionItem(database, { dimension, id: item.id });
    const backgroundColor = {
      stronger: palette.accentTint,
      weaker: palette.loseTint,
      unclear: palette.card,
    }[verdict];
    return (
      <Touchable
        aria-label={formatLabelled(
          title,
          joinList([name, formatWinRate(totals), translate(`verdict.${verdict}`)]),
        )}
        onPress={() => openBreakdown(filter, { dimension, id: item.id })}
        style={[styles.tile, !isLargeText && layout.fill, { backgroundColor }]}
      >
        <AppText variant="caption" tone="secondary">
          {title}
        </AppText>
        <View style={styles.name}>
          {renderItemMark(database, item.id)}
          <AppText variant="label" maxLines={1} style={layout.fill}>
            {name}
          </AppText>
        </View>
        <View style={styles.figures}>
          <AppText variant="heading">{formatWinRate(totals)}</AppText>
          <AppText variant="caption" tone="secondary">
            {formatShortRecord(totals)}
          </AppText>
        </View>
        <VerdictLabel verdict={verdict} />
      </Touchable>
    );
  };

  return (
    <View>
      {renderClearItems("stronger")}
      {renderClearItems("weaker")}
      {extremes ? (
        <View style={[layout.stack, !isLargeText && styles.tiles]}>
          {renderExtreme("best", extremes.best)}
          {renderExtreme("worst", extremes.worst)}
        </View>
      ) : (
        <AppText variant="detail" tone="secondary" style={styles.note}>
          {getExplanation(dimension, items)}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.row, paddingBottom: 6 },
  tiles: { flexDirection: "row" },
  tile: { borderRadius: RADIUS, paddingHorizontal: SPACING.row, paddingVertical: SPACING.small },
  name: { flexDirection: "row", alignItems: "center", gap: SPACING.tight },
  figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
});
