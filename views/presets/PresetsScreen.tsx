import { router } from "expo-router";
import { Button, EmptyState, LibraryIcon, PlusIcon, RowList } from "../../components";
import { translate } from "../../i18n";
import { getPlayerPresets } from "../../models/database";
import type { Preset } from "../../models/entities/entities";
import { changes } from "../../store/changes";
import { Screen } from "../common/Screen";
import { SaveError } from "../common/saving/SaveError";
import { useSaveAction } from "../common/saving/useSaveAction";
import { useActivePlayer, useCommitChange } from "../common/storeHooks";
import { PresetCard } from "./PresetCard";

export const PresetsScreen = () => {
  const { database, player } = useActivePlayer();
  const commitChange = useCommitChange();
  const { runSave, failure } = useSaveAction();
  const presets = getPlayerPresets(database, player.id);

  const activatePreset = async (preset: Preset) => {
    if (await runSave(() => commitChange(changes.presetActivated(preset)))) router.dismissTo("/");
  };

  const rows = presets.map((preset) => ({
    key: preset.id,
    type: "preset",
    render: () => (
      <PresetCard
        catalogue={database}
        preset={preset}
        isActive={preset.id === player.activePresetId}
        onActivate={() => activatePreset(preset)}
      />
    ),
  }));

  return (
    <Screen
      kind="pushed"
      title={translate("presets.title")}
      subtitle={player.name}
      footer={
        <>
          {failure && <SaveError error={failure.error} />}
          <Button
            variant="primary"
            icon={PlusIcon}
            label={translate("presets.add")}
            onPress={() => router.navigate("/presets/edit")}
          />
        </>
      }
    >
      <RowList
        header={
          presets.length === 0 ? (
            <EmptyState icon={LibraryIcon} message={translate("presets.empty")} />
          ) : undefined
        }
        rows={rows}
      />
    </Screen>
  );
};
