import { StyleSheet, View } from "react-native";
import { CheckIcon, Chip, SPACING, useIsLargeText } from "../../components";
import { formatLabelled, translate } from "../../i18n";
import type { ItemTotals } from "../../stats/ranking";
import { hasEnoughMatches } from "../../stats/winRecord";
import { RecordLine } from "../common/RecordLine";

interface WeaponRowProps {
  weapon: ItemTotals;
  isActive: boolean;
  onActivate: () => void;
}

export const WeaponRow = ({
  weapon: { item, totals, verdict },
  isActive,
  onActivate,
}: WeaponRowProps) => {
  const isLargeText = useIsLargeText();
  const doubt = translate(hasEnoughMatches(totals) ? "verdict.unclear" : "briefing.fewMatches");
  return (
    <View style={!isLargeText && styles.row}>
      <RecordLine
        name={item.name}
        record={totals}
        verdict={verdict}
        remark={verdict === "unclear" ? doubt : undefined}
      />
      <Chip
        label={translate(isActive ? "presets.active" : "briefing.use")}
        aria-label={
          isActive
            ? formatLabelled(translate("presets.active"), item.name)
            : translate("briefing.useNamed", { name: item.name })
        }
        icon={isActive ? CheckIcon : undefined}
        mark={false}
        isOn={isActive}
        isRaised
        onPress={isActive ? undefined : onActivate}
        style={styles.action}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  action: { minWidth: 82, margin: SPACING.small, marginLeft: SPACING.tight },
});
