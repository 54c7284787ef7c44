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
  const names = preset ? listLoadoutNames(catalogue, preset) : [];
  // A preset without a weapon is titled by its own name.
  const [title, ...gearNames] = preset?.weaponId ? names : [preset?.name, ...names];
  return (
    <SetupCard
      caption={translate("home.loadout")}
      title={title ?? translate("home.noPreset")}
      changeHint={translate("home.changeLoadout")}
      onChange={() => router.navigate("/presets")}
    >
      {gearNames.length > 0 && (
        <AppText variant="caption" tone="secondary" maxLines={1}>
          {joinDetails(gearNames)}
        </AppText>
      )}
    </SetupCard>
  );
};
