import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  ChevronRightIcon,
  GeneratedBlot,
  Touchable,
  layout,
  useIsLargeText,
  usePalette,
} from "../../components";
import { formatLabelled, joinList, translate } from "../../i18n";
import { type Catalogue, findItem } from "../../models/entities/catalogue";
import type { CatalogueItem } from "../../models/entities/entities";
import type { WinRecord } from "../../stats/winRecord";
import { describeRecord, formatRecordAndRate } from "../common/figures";
import { formatItemName, getRuleInk } from "../common/labels";
import { SetupCard } from "./SetupCard";

interface NowPlayingCardProps {
  catalogue: Catalogue;
  ruleId: string | null;
  stages: CatalogueItem[];
  /** One per stage. */
  records: WinRecord[];
  children?: ReactNode;
}

export const NowPlayingCard = ({
  catalogue,
  ruleId,
  stages,
  records,
  children,
}: NowPlayingCardProps) => {
  const palette = usePalette();
  const isLargeText = useIsLargeText();

  const rule = findItem(catalogue.rules, ruleId);

  const spokenRecords = stages.map((stage, index) =>
    formatLabelled(stage.name, describeRecord(records[index])),
  );

  return (
    <SetupCard
      caption={translate("home.nowPlaying")}
      title={
        rule
          ? formatItemName(rule)
          : translate(stages.length > 0 ? "home.anyRule" : "home.chooseStage")
      }
      ink={getRuleInk(catalogue, ruleId)}
      changeHint={translate("home.changeRotation")}
      onChange={() => router.navigate("/rotation")}
    >
      {stages.length === 0 ? (
        <AppText variant="detail" tone="secondary" style={styles.hint}>
          {translate("home.noStage")}
        </AppText>
      ) : (
        <Touchable
          aria-label={joinList([translate("home.whatToBring"), ...spokenRecords])}
          onPress={() => router.navigate("/what-to-bring")}
        >
          {stages.map((stage, index) => (
            <View key={stage.id} style={!isLargeText && styles.stage}>
              {!isLargeText && <GeneratedBlot id={stage.id} />}
              <AppText variant="detail" maxLines={1} style={!isLargeText && layout.fill}>
                {formatItemName(stage)}
              </AppText>
              <AppText variant="caption" tone="secondary" style={layout.tabularFigures}>
                {formatRecordAndRate(records[index])}
              </AppText>
            </View>
          ))}
          <View style={styles.link}>
            <AppText variant="label" tone="accent" style={layout.shrink}>
              {translate("home.whatToBring")}
            </AppText>
            <ChevronRightIcon size={16} color={palette.accent} />
          </View>
        </Touchable>
      )}
      {children}
    </SetupCard>
  );
};

const styles = StyleSheet.create({
  stage: { flexDirection: "row", alignItems: "center", gap: 6 },
  hint: { paddingBottom: 4 },
  link: { flexDirection: "row", alignItems: "center", paddingVertical: 2 },
});
