import { router } from "expo-router";
import { AppText } from "../../components";
import { joinDetails, translate } from "../../i18n";
import type { Catalogue } from "../../models/entities/catalogue";
import type { Preset } from "../../models/entities/entities";
import { listLoadoutNames } from "../common/labels";
import { SetupCard } from "./SetupCard";

interface LoadoutCardProps {
  catalogue: Catalogue;
  preset: Preset | undefined;
}

export const LoadoutCard = ({ catalogue, preset }: LoadoutCardProps) => {
  // The title already shows a weapon that the preset is named after.
  const names = preset
    ? listLoadoutNames(catalogue, preset).filter((name) => name !== preset.name)
    : [];
  return (
    <SetupCard
      caption={translate("home.loadout")}
      title={preset?.name ?? translate("home.noPreset")}
      changeHint={translate("home.changeLoadout")}
      onChange={() => router.navigate("/presets")}
    >
      {names.length > 0 && (
        <AppText variant="caption" tone="secondary" style={{ paddingBottom: 2 }}>
          {joinDetails(names)}
        </AppText>
      )}
    </SetupCard>
  );
};
