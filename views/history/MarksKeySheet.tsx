import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  MetricMark,
  OutcomeMark,
  RowGroup,
  SPACING,
  Sheet,
  layout,
} from "../../components";
import { translate } from "../../i18n";
import { PanelTitle } from "../common/sheets/PanelTitle";

export const MarksKeySheet = ({ onClose }: { onClose: () => void }) => {
  const title = translate("history.key");
  const renderEntry = (mark: ReactNode, label: string) => (
    <View style={styles.entry}>
      <View style={styles.mark}>{mark}</View>
      <AppText style={layout.fill}>{label}</AppText>
    </View>
  );
  return (
    <Sheet label={title} onClose={onClose}>
      <PanelTitle title={title} onClose={onClose} />
      <RowGroup>
        {renderEntry(<OutcomeMark isWin size={24} />, translate("outcome.win"))}
        {renderEntry(<OutcomeMark isWin={false} size={24} />, translate("outcome.lose"))}
        {renderEntry(<MetricMark metric="splats" />, translate("history.splatsAndAssists"))}
        {renderEntry(<MetricMark metric="deaths" />, translate("field.deaths"))}
        {renderEntry(<MetricMark metric="specials" />, translate("field.specials"))}
      </RowGroup>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  entry: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.row },
  mark: { width: 48, alignItems: "center" },
});
