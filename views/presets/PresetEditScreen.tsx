import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { shallowEqual } from "react-redux";
import { IconAction, TextField, TrashIcon } from "../../components";
import { translate } from "../../i18n";
import { getPlayerPresets } from "../../models/database";
import { getLoadout, parsePresetName, suggestPresetName } from "../../models/entities/loadout";
import { changes } from "../../store/changes";
import { FormScreen } from "../common/forms/FormScreen";
import { LoadoutFields } from "../common/forms/LoadoutFields";
import { useFormRoute } from "../common/forms/useFormRoute";
import { getFieldError } from "../common/labels";
import { useServices } from "../common/services";
import { ConfirmationSheet } from "../common/sheets/ConfirmationSheet";
import { useActivePlayer, useCommitChange } from "../common/storeHooks";

/** Without an `id` parameter, this adds a preset. */
export const PresetEditScreen = () => {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { createId } = useServices();
  const { database, player } = useActivePlayer();
  const commitChange = useCommitChange();
  const [preset] = useState(() =>
    getPlayerPresets(database, player.id).find((other) => other.id === id),
  );
  const [otherPresets] = useState(() =>
    getPlayerPresets(database, player.id).filter((other) => other.id !== id),
  );
  // A name that came from the weapon is left blank, so that it follows a change of weapon.
  const initialText =
    preset && preset.name !== suggestPresetName(database, preset, otherPresets) ? preset.name : "";
  const [text, setText] = useState(initialText);
  const [loadout, setLoadout] = useState(getLoadout(preset));
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useFormRoute(text !== initialText || !shallowEqual(loadout, getLoadout(preset)));
  const suggestedName = suggestPresetName(database, loadout, otherPresets);
  // Presets that already share a name can still be saved under it.
  const name = parsePresetName(
    text.trim() || (suggestedName ?? ""),
    text === preset?.name ? [] : otherPresets,
  );

  const savePreset = (presetName: string) =>
    form.submitForm(() =>
      commitChange(
        changes.presetSaved({
          id: preset?.id ?? createId(),
          playerId: player.id,
          name: presetName,
          ...loadout,
          updatedAt: Date.now(),
        }),
      ),
    );

  return (
    <FormScreen
      form={form}
      title={translate(preset ? "presets.edit" : "presets.add")}
      subtitle={player.name}
      actions={
        preset && (
          <IconAction
            icon={TrashIcon}
            tone="danger"
            label={translate("common.delete")}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      onSave={name.ok ? () => savePreset(name.value) : undefined}
    >
      <LoadoutFields
        loadout={loadout}
        onChange={(field, itemId) => setLoadout((current) => ({ ...current, [field]: itemId }))}
      />
      <TextField
        label={translate("field.name")}
        placeholder={suggestedName ?? translate("presets.nameHint")}
        value={text}
        error={getFieldError(name)}
        onChangeText={setText}
      />
      {preset && isDeleting && (
        <ConfirmationSheet
          icon={TrashIcon}
          title={translate("presets.deleteTitle", { name: preset.name })}
          message={translate("presets.deleteMessage")}
          confirmLabel={translate("common.delete")}
          onConfirm={() => commitChange(changes.presetDeleted(preset.id))}
          onSuccess={form.closeForm}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
};
