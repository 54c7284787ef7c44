import type { Ref } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  CardSegment,
  InkBlot,
  MatchSummary,
  OutcomeStrip,
  PALETTES,
  PLAYER_COLORS,
  PaletteContext,
  SPACING,
  useContentWidth,
} from "../../components";
import { formatMatchCount, joinDetails, translate } from "../../i18n";
import type { Catalogue } from "../../models/entities/catalogue";
import type { Player } from "../../models/entities/entities";
import { isFieldTracked } from "../../models/entities/tracking";
import type { ItemTotals } from "../../stats/ranking";
import type { Recap } from "../../stats/recap";
import { formatPower, formatShortRecord, formatWinRate } from "../common/figures";
import { describeMatch, formatPowerSeries, getMatchSummary } from "../common/matchText";
import { renderItemMark } from "../common/renderItemMark";
import { RecapSection } from "./RecapSection";

interface RecapPosterProps {
  catalogue: Catalogue;
  player: Player;
  period: string;
  recap: Recap;
  ref: Ref<View>;
}

const PADDING = 20;

/** Always dark, so that the shared image is the same in both schemes. */
export const RecapPoster = ({ catalogue, player, period, recap, ref }: RecapPosterProps) => {
  const stripWidth = useContentWidth() - 2 * PADDING;
  const playerColor = PLAYER_COLORS[player.slot];
  const { record, bestMatch } = recap;
  const powerChanges = isFieldTracked(player, "power") ? recap.powerChanges : [];
  const listLines = (items: ItemTotals[]) =>
    items.map(({ item, totals }) => ({
      name: item.name,
      figure: formatShortRecord(totals),
      mark: renderItemMark(catalogue, item.id, 24),
    }));

  return (
    <PaletteContext value={PALETTES.dark}>
      {/* Android captures only a view that is not flattened into its parent. */}
      <View ref={ref} collapsable={false} style={styles.poster}>
        <InkBlot size={170} color={PALETTES.light.accent} style={styles.backBlot} />
        <InkBlot size={130} color={playerColor} style={styles.frontBlot} />
        <View style={styles.heading}>
          <AppText variant="heading" style={{ color: playerColor }}>
            {player.name}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {period}
          </AppText>
        </View>
        <View>
          <AppText variant="figure" maxFontSizeMultiplier={1} style={styles.record}>
            {formatShortRecord(record)}
          </AppText>
          <AppText variant="label">
            {joinDetails([formatWinRate(record), formatMatchCount(record.matchCount)])}
          </AppText>
        </View>
        <OutcomeStrip wins={recap.wins} width={stripWidth} maxLineCount={6} />
        <RecapSection
          title={translate("field.power")}
          lines={powerChanges.map((series) => ({
            name: formatPowerSeries(catalogue, series),
            figure: formatPower(series.power, series.change),
          }))}
        />
        <RecapSection title={translate("list.stages")} lines={listLines(recap.stages)} />
        <RecapSection title={translate("list.weapons")} lines={listLines(recap.weapons)} />
        {bestMatch && (
          <View style={{ gap: SPACING.tight }}>
            <AppText variant="caption" tone="secondary">
              {translate("recap.bestMatch")}
            </AppText>
            <CardSegment
              isFirst
              isLast
              accessible
              role="group"
              aria-label={describeMatch(catalogue, bestMatch)}
            >
              <MatchSummary {...getMatchSummary(catalogue, bestMatch)} time="" />
            </CardSegment>
          </View>
        )}
        <View style={styles.brand}>
          <InkBlot size={20} color={PALETTES.dark.accent} />
          <AppText variant="heading" tone="accent" style={styles.brandName}>
            {translate("common.appName")}
          </AppText>
        </View>
      </View>
    </PaletteContext>
  );
};

const styles = StyleSheet.create({
  poster: { padding: PADDING, gap: 14, overflow: "hidden", backgroundColor: "#15112b" },
  backBlot: { position: "absolute", top: 6, right: -88, transform: [{ rotate: "40deg" }] },
  frontBlot: { position: "absolute", top: -44, right: -20 },
  heading: { paddingRight: 80 },
  record: { fontSize: 40, lineHeight: 48 },
  brand: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.tight,
  },
  brandName: { fontSize: 14 },
});
