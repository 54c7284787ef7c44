import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  CalendarSearchIcon,
  IconAction,
  InfoIcon,
  LARGE_FONT_SCALE,
  SPACING,
  XIcon,
  layout,
} from "../../components";
import { translate } from "../../i18n";
import type { MatchSelection } from "../../stats/selection";
import { getWinRecord } from "../../stats/winRecord";
import { formatFullRecord } from "../common/figures";
import { MarksKeySheet } from "./MarksKeySheet";
import { MonthPicker } from "./MonthPicker";

interface HistorySummaryProps {
  selection: MatchSelection;
  /** Given while a filter is on. */
  onClearFilter: (() => void) | undefined;
  onJump: (end: number) => void;
}

export const HistorySummary = ({ selection, onClearFilter, onJump }: HistorySummaryProps) => {
  const record = useMemo(() => getWinRecord(selection), [selection]);
  const [overlay, setOverlay] = useState<"months" | "key">();
  const closeOverlay = () => setOverlay(undefined);
  return (
    <View style={styles.summary}>
      <AppText
        variant="label"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={[layout.fill, layout.tabularFigures]}
      >
        {formatFullRecord(record)}
      </AppText>
      {onClearFilter && (
        <IconAction
          icon={XIcon}
          tone="accent"
          label={translate("filter.clear")}
          onPress={onClearFilter}
        />
      )}
      <IconAction
        icon={CalendarSearchIcon}
        tone="secondary"
        label={translate("history.jump")}
        onPress={() => setOverlay("months")}
      />
      <IconAction
        icon={InfoIcon}
        tone="secondary"
        label={translate("history.key")}
        onPress={() => setOverlay("key")}
      />
      {overlay === "months" && (
        <MonthPicker selection={selection} onSelect={onJump} onClose={closeOverlay} />
      )}
      {overlay === "key" && <MarksKeySheet onClose={closeOverlay} />}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.tight,
    marginRight: -SPACING.small,
  },
});
