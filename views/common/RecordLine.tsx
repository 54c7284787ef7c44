import { StyleSheet, View } from "react-native";
import { AppText, LARGE_FONT_SCALE, SPACING, layout } from "../../components";
import { joinDetails, translate } from "../../i18n";
import type { Verdict } from "../../stats/significance";
import type { WinRecord } from "../../stats/winRecord";
import { RecordBar } from "./RecordBar";
import { VerdictLabel } from "./VerdictLabel";
import { formatWinRate } from "./figures";

interface RecordLineProps {
  name: string;
  record: WinRecord;
  verdict: Verdict;
  remark?: string;
}

/** A name with its win rate, bar and, if it is clear, verdict. */
export const RecordLine = ({ name, record, verdict, remark }: RecordLineProps) => (
  <View style={styles.line}>
    <View style={layout.row}>
      <AppText variant="label" style={layout.fill}>
        {name}
      </AppText>
      <AppText
        variant="label"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={layout.tabularFigures}
      >
        {formatWinRate(record)}
      </AppText>
    </View>
    <RecordBar record={record} />
    <View style={[layout.wrappingRow, layout.spaceBetween]}>
      <AppText variant="caption" tone="secondary" style={layout.shrink}>
        {joinDetails([
          translate("count.winsOfMatches", { wins: record.winCount, matches: record.matchCount }),
          remark,
        ])}
      </AppText>
      {verdict !== "unclear" && <VerdictLabel verdict={verdict} />}
    </View>
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.small,
  },
});
