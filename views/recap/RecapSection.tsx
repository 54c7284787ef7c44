import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, LARGE_FONT_SCALE, SPACING, layout } from "../../components";
import { translate } from "../../i18n";

interface RecapSectionProps {
  title: string;
  lines: { name: string; figure: string; mark?: ReactNode }[];
}

const MAX_LINE_COUNT = 4;

export const RecapSection = ({ title, lines }: RecapSectionProps) =>
  lines.length > 0 && (
    <View style={styles.section}>
      <AppText variant="caption" tone="secondary">
        {title}
      </AppText>
      {lines.slice(0, MAX_LINE_COUNT).map(({ name, figure, mark }, index) => (
        <View key={index} style={layout.row}>
          {mark}
          <AppText variant="label" maxFontSizeMultiplier={LARGE_FONT_SCALE} style={layout.fill}>
            {name}
          </AppText>
          <AppText variant="detail" maxFontSizeMultiplier={1.1} style={layout.tabularFigures}>
            {figure}
          </AppText>
        </View>
      ))}
      {lines.length > MAX_LINE_COUNT && (
        <AppText variant="caption" tone="secondary">
          {translate("common.andMore", { count: lines.length - MAX_LINE_COUNT })}
        </AppText>
      )}
    </View>
  );

const styles = StyleSheet.create({ section: { gap: SPACING.tight } });
