import { StyleSheet, View } from "react-native";
import { AppText, LARGE_FONT_SCALE, SPACING, Segments, layout } from "../../components";
import { translate } from "../../i18n";
import { SORT_ORDERS, type SortOrder } from "../../stats/ranking";

interface SortControlProps {
  sortOrder: SortOrder;
  onChange: (sortOrder: SortOrder) => void;
}

export const SortControl = ({ sortOrder, onChange }: SortControlProps) => (
  <View style={[layout.row, styles.control]}>
    <AppText variant="detail" tone="secondary" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
      {translate("stats.sortBy")}
    </AppText>
    <View style={layout.fill}>
      <Segments
        values={SORT_ORDERS}
        selectedValue={sortOrder}
        getLabel={(order) => translate(`stats.${order}`)}
        onSelect={onChange}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  control: { paddingTop: SPACING.small, paddingLeft: SPACING.row },
});
