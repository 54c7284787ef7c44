import Constants from "expo-constants";
import { router } from "expo-router";
import { View } from "react-native";
import {
  ActionRow,
  AppText,
  Card,
  ChevronRightIcon,
  InkBlot,
  RowGroup,
  ScaleIcon,
  SectionHeading,
  layout,
  usePalette,
} from "../../components";
import { translate } from "../../i18n";

export const AboutSection = () => {
  const palette = usePalette();
  return (
    <>
      <SectionHeading title={translate("settings.about")} />
      <RowGroup>
        <Card>
          <View style={layout.row}>
            <InkBlot size={48} color={palette.accent} />
            <View style={layout.fill}>
              <AppText variant="heading">{translate("common.appName")}</AppText>
              <AppText variant="caption" tone="secondary">
                {translate("settings.version", { version: Constants.expoConfig?.version ?? "" })}
              </AppText>
            </View>
          </View>
          <AppText variant="detail">{translate("settings.aboutUnofficial")}</AppText>
          <AppText variant="detail">{translate("settings.aboutOffline")}</AppText>
        </Card>
        <ActionRow
          icon={ScaleIcon}
          title={translate("settings.licences")}
          trailing={<ChevronRightIcon size={18} color={palette.muted} />}
          onPress={() => router.navigate("/licences")}
        />
      </RowGroup>
    </>
  );
};
