import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  Card,
  CheckIcon,
  IconAction,
  MIN_TARGET_SIZE,
  PencilIcon,
  SPACING,
  layout,
  usePalette,
} from "../../components";
import { joinDetails, translate } from "../../i18n";
import type { Catalogue } from "../../models/entities/catalogue";
import type { Preset } from "../../models/entities/entities";
import { listLoadoutNames } from "../common/labels";

interface PresetCardProps {
  catalogue: Catalogue;
  preset: Preset;
  isActive: boolean;
  onActivate: () => void;
}

export const PresetCard = ({ catalogue, preset, isActive, onActivate }: PresetCardProps) => {
  const palette = usePalette();
  return (
    <Card
      role="group"
      aria-label={preset.name}
      style={[styles.card, isActive && { backgroundColor: palette.accentTint }]}
    >
      <AppText variant="strong">{preset.name}</AppText>
      <AppText variant="detail" tone="secondary">
        {joinDetails(listLoadoutNames(catalogue, preset)) || translate("presets.emptyLoadout")}
      </AppText>
      <View style={[layout.row, layout.spaceBetween, styles.actions]}>
        {isActive ? (
          <View style={[layout.row, styles.activeMark]}>
            <CheckIcon size={18} color={palette.text} />
            <AppText variant="label">{translate("presets.active")}</AppText>
          </View>
        ) : (
          <Button
            variant="plain"
            label={translate("presets.setActive")}
            accessibilityHint={preset.name}
            onPress={onActivate}
          />
        )}
        <IconAction
          icon={PencilIcon}
          tone="secondary"
          label={translate("presets.editNamed", { name: preset.name })}
          onPress={() => router.navigate({ pathname: "/presets/edit", params: { id: preset.id } })}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: 0, marginBottom: SPACING.small },
  actions: { marginHorizontal: -SPACING.row },
  activeMark: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.row },
});
