import { StyleSheet, View } from "react-native";
import { Dot } from "../marks/Dot";
import { OutcomeMark } from "../marks/OutcomeMark";
import { AppText } from "../text/AppText";
import { SPACING, layout, useIsLargeText, usePalette } from "../theme/theme";

export interface MatchSummaryProps {
  isWin: boolean;
  stage: string;
  time: string;
  /** Puts `time` on a line of its own. */
  hasLongTime?: boolean;
  ruleAndWeapon: string;
  ruleColor: string | undefined;
  counts: { metric: "splats" | "deaths" | "specials"; text: string }[];
}

/** The content of a match row. */
export const MatchSummary = ({
  isWin,
  stage,
  time,
  hasLongTime,
  ruleAndWeapon,
  ruleColor,
  counts,
}: MatchSummaryProps) => {
  const palette = usePalette();
  const isTimeInline = !useIsLargeText() && !hasLongTime;
  return (
    <View style={[layout.row, styles.row]}>
      <View style={styles.outcome}>
        <OutcomeMark isWin={isWin} size={28} />
      </View>
      <View style={styles.lines}>
        <View style={isTimeInline && layout.row}>
          <AppText variant="strong" maxLines={1} style={isTimeInline && layout.fill}>
            {stage}
          </AppText>
          <AppText variant="caption" tone="secondary" style={layout.tabularFigures}>
            {time}
          </AppText>
        </View>
        {ruleAndWeapon !== "" && (
          <View style={styles.marked}>
            {ruleColor && <Dot color={ruleColor} />}
            <AppText variant="caption" tone="secondary" maxLines={1} style={layout.fill}>
              {ruleAndWeapon}
            </AppText>
          </View>
        )}
        {counts.length > 0 && (
          <View style={styles.counts}>
            {counts.map(({ metric, text }) => (
              <View key={metric} style={styles.marked}>
                <View style={[styles[metric], { backgroundColor: palette[metric] }]} />
                <AppText variant="caption" style={layout.tabularFigures}>
                  {text}
                </AppText>
              </View>
            ))}
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingHorizontal: SPACING.row, paddingVertical: 6 },
  outcome: { width: 32, alignItems: "center" },
  lines: { flex: 1, gap: 1 },
  marked: { flexDirection: "row", alignItems: "center", gap: SPACING.tight },
  counts: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.row },
  // The marks differ in shape as well as colour.
  splats: { width: 8, height: 8, borderRadius: 1 },
  deaths: { width: 8, height: 3, borderRadius: 1 },
  specials: { width: 7, height: 7, borderRadius: 1, transform: [{ rotate: "45deg" }] },
});
