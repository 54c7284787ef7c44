import { StyleSheet, View } from "react-native";
import { AppText, LARGE_FONT_SCALE, SPACING, layout } from "../../components";
import { translate } from "../../i18n";
import { type Catalogue, findItem } from "../../models/entities/catalogue";
import type { RunEntry } from "../../stats/historyEntries";
import { formatShortRecord } from "../common/figures";
import { getRuleInk } from "../common/labels";

// Appended to a colour as its alpha. The rule's text keeps its contrast on this much tint.
const TINT_ALPHA = "14";

export const RunHeading = ({ catalogue, run }: { catalogue: Catalogue; run: RunEntry }) => {
  const ink = getRuleInk(catalogue, run.ruleId);
  return (
    <View style={[styles.heading, ink && { backgroundColor: ink.fill + TINT_ALPHA }]}>
      <AppText
        role="heading"
        variant="label"
        tone="secondary"
        ink={ink}
        maxLines={1}
        style={layout.fill}
      >
        {findItem(catalogue.rules, run.ruleId)?.name ?? translate("home.noRule")}
      </AppText>
      <AppText
        variant="caption"
        tone="secondary"
        ink={ink}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={layout.tabularFigures}
      >
        {formatShortRecord(run.record)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.small,
    minHeight: 30,
    paddingHorizontal: SPACING.row,
  },
});
