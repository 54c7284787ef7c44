import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type MarkedMetric, MetricMark } from "../marks/MetricMark";
import { OutcomeMark } from "../marks/OutcomeMark";
import { AppText } from "../text/AppText";
import { useIsLargeText } from "../theme/display";
import type { Ink } from "../theme/inks";
import { SPACING, layout } from "../theme/theme";

export interface MatchSummaryProps {
  isWin: boolean;
  stage: string;
  time: string;
  /** Puts `time` and the numbers on a line of their own. */
  hasLongTime?: boolean;
  rule: string;
  ruleInk: Ink | undefined;
  weapon: string;
  counts: { metric: MarkedMetric; text: string }[];
  trailing?: ReactNode;
}

/** The content of a match row. */
export const MatchSummary = ({
  isWin,
  stage,
  time,
  hasLongTime,
  rule,
  ruleInk,
  weapon,
  counts,
  trailing,
}: MatchSummaryProps) => {
  const isStacked = useIsLargeText() || hasLongTime;
  const timeText = (
    <AppText variant="caption" tone="secondary" style={layout.tabularFigures}>
      {time}
    </AppText>
  );
  const numbers = counts.map(({ metric, text }, index) => (
    <Fragment key={metric}>
      <MetricMark metric={metric} />
      <AppText
        variant="caption"
        style={[layout.tabularFigures, index < counts.length - 1 && styles.spacedNumber]}
      >
        {text}
      </AppText>
    </Fragment>
  ));
  return (
    <View style={styles.row}>
      <OutcomeMark isWin={isWin} size={26} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="strong" maxLines={1} style={layout.fill}>
            {stage}
          </AppText>
          {!isStacked && timeText}
        </View>
        <View style={styles.line}>
          <AppText variant="caption" tone="secondary" maxLines={1} style={layout.fill}>
            {rule !== "" && (
              <AppText variant="caption" ink={ruleInk}>
                {rule}
              </AppText>
            )}
            {rule && weapon ? ` · ${weapon}` : weapon}
          </AppText>
          {!isStacked && numbers}
        </View>
        {isStacked && (
          <View style={styles.lastLine}>
            <View style={layout.shrink}>{timeText}</View>
            <View style={styles.line}>{numbers}</View>
          </View>
        )}
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.row,
    minHeight: 60,
    paddingHorizontal: SPACING.row,
    paddingVertical: 6,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: "row", alignItems: "center", gap: 3 },
  lastLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.small,
  },
  spacedNumber: { marginRight: SPACING.tight },
});
