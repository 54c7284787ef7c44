import { useState } from "react";
import { StyleSheet } from "react-native";
import licences from "../../assets/licences.json";
import {
  ActionRow,
  AppText,
  ChevronDownIcon,
  ChevronUpIcon,
  RowList,
  SPACING,
  usePalette,
} from "../../components";
import { translate } from "../../i18n";
import { Screen } from "../common/Screen";
import { createCardRows } from "../common/cardRows";

export const LicencesScreen = () => {
  const palette = usePalette();
  const [expandedName, setExpandedName] = useState<string>();

  const rows = createCardRows(
    "package",
    licences.packages,
    (entry) => entry.name,
    ({ name, licence, paragraphIndexes }) => {
      const isExpanded = name === expandedName;
      const Chevron = isExpanded ? ChevronUpIcon : ChevronDownIcon;
      return (
        <>
          <ActionRow
            title={name}
            subtitle={licence}
            aria-expanded={isExpanded}
            trailing={<Chevron size={18} color={palette.muted} />}
            onPress={() => setExpandedName(isExpanded ? undefined : name)}
          />
          {isExpanded && (
            <AppText variant="caption" tone="secondary" style={styles.text}>
              {paragraphIndexes.map((index) => licences.paragraphs[index]).join("\n\n")}
            </AppText>
          )}
        </>
      );
    },
  );

  return (
    <Screen kind="pushed" title={translate("settings.licences")}>
      <RowList rows={rows} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.row, paddingBottom: SPACING.row },
});
