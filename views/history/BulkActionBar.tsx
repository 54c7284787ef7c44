import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Chip, IconAction, SPACING, TrashIcon, layout } from "../../components";
import { formatMatchCount, joinDetails, translate } from "../../i18n";
import { getPlayerPresets } from "../../models/database";
import type { Match, Preset } from "../../models/entities/entities";
import { getLoadout } from "../../models/entities/loadout";
import { LOADOUT_FIELDS, NO_ITEMS, type ReferenceField } from "../../models/entities/matchFields";
import { isFieldTracked } from "../../models/entities/tracking";
import { type BulkUpdate, addTag, deleteMatchSet, updateMatchSet } from "../../store/bulkChanges";
import { ItemPicker } from "../common/forms/ItemPicker";
import { listLoadoutNames } from "../common/labels";
import { SaveError } from "../common/saving/SaveError";
import { useMajorChange } from "../common/saving/useMajorChange";
import { useSaveAction } from "../common/saving/useSaveAction";
import { ChoiceSheet } from "../common/sheets/ChoiceSheet";
import { ConfirmationSheet } from "../common/sheets/ConfirmationSheet";
import { useActivePlayer } from "../common/storeHooks";
import type { CheckedMatches } from "./useCheckedMatches";

type BulkAction = ReferenceField | "loadout" | "player" | "delete";

interface BulkActionBarProps {
  checked: CheckedMatches;
  onFinish: () => void;
}

/** Changes or deletes the ticked matches, all or nothing. */
export const BulkActionBar = ({ checked, onFinish }: BulkActionBarProps) => {
  const { database, player } = useActivePlayer();
  const commitMajorChange = useMajorChange();
  const { runSave, failure } = useSaveAction();
  const [action, setAction] = useState<BulkAction>();
  const closeAction = () => setAction(undefined);
  const getMatchSet = () => ({ playerId: player.id, ids: checked.getIds() });
  const matches = formatMatchCount(checked.count);

  const updateMatches = async (getUpdate: (match: Match) => BulkUpdate) => {
    closeAction();
    if (
      await runSave(() =>
        commitMajorChange(
          { kind: "bulkChange", name: matches },
          updateMatchSet(getMatchSet(), getUpdate),
        ),
      )
    )
      onFinish();
  };
  const setField = (field: ReferenceField, id: string | null) =>
    updateMatches((match) => (field === "tagIds" && id ? addTag(match, id) : { [field]: id }));

  const renderAction = () => {
    switch (action) {
      case undefined:
        return null;
      case "delete":
        return (
          <ConfirmationSheet
            icon={TrashIcon}
            title={translate("history.deleteTitle", { matches })}
            message={translate("history.deleteMessage")}
            confirmLabel={translate("common.delete")}
            onConfirm={() =>
              commitMajorChange(
                { kind: "bulkDeletion", name: matches },
                deleteMatchSet(getMatchSet()),
              )
            }
            onSuccess={onFinish}
            onClose={closeAction}
          />
        );
      case "player":
        return (
          <ChoiceSheet
            title={translate("field.player")}
            options={database.players
              .filter((other) => other !== player)
              .map(({ id, name }) => ({ value: id, title: name }))}
            onSelect={(playerId) => updateMatches(() => ({ playerId }))}
            onClose={closeAction}
          />
        );
      case "loadout":
        return (
          <ChoiceSheet<Preset | ReferenceField>
            title={translate("home.loadout")}
            options={[
              ...getPlayerPresets(database, player.id).map((preset) => ({
                value: preset,
                title: preset.name,
                subtitle: joinDetails(listLoadoutNames(database, preset)),
              })),
              ...LOADOUT_FIELDS.map((field) => ({
                value: field,
                title: translate("history.onlyField", { field: translate(`field.${field}`) }),
              })),
            ]}
            onSelect={(choice) =>
              typeof choice === "string"
                ? setAction(choice)
                : updateMatches(() => getLoadout(choice))
            }
            onClose={closeAction}
          />
        );
      default:
        return (
          <ItemPicker
            field={action}
            label={translate(`field.${action}`)}
            selectedIds={NO_ITEMS}
            actions={
              action !== "stageId" &&
              action !== "tagIds" && (
                <Button
                  variant="plain"
                  label={translate("common.clear")}
                  onPress={() => setField(action, null)}
                />
              )
            }
            onSelect={(id) => setField(action, id)}
            onClose={closeAction}
          />
        );
    }
  };

  const renderChip = (chipAction: BulkAction, label: string) => (
    <Chip
      key={chipAction}
      label={label}
      mark={false}
      isOn
      style={{ flexGrow: 1 }}
      disabled={checked.count === 0}
      onPress={() => setAction(chipAction)}
    />
  );
  const chips = [
    renderChip("stageId", translate("field.stageId")),
    renderChip("ruleId", translate("field.ruleId")),
    isFieldTracked(player, "lobbyId") && renderChip("lobbyId", translate("field.lobbyId")),
    renderChip("loadout", translate("home.loadout")),
    database.players.length > 1 && renderChip("player", translate("field.player")),
    isFieldTracked(player, "tagIds") && renderChip("tagIds", translate("home.addTag")),
  ].filter(Boolean);

  return (
    <>
      {failure && <SaveError error={failure.error} />}
      <View style={[layout.wrappingRow, styles.actions]}>
        {chips.slice(0, -1)}
        {/* Grouped with the last chip, Delete never wraps onto a row of its own. */}
        <View style={[layout.row, styles.actions, styles.lastActions]}>
          {chips.at(-1)}
          <IconAction
            icon={TrashIcon}
            tone="danger"
            fill="card"
            label={translate("common.delete")}
            disabled={checked.count === 0}
            onPress={() => setAction("delete")}
          />
        </View>
      </View>
      {renderAction()}
    </>
  );
};

const styles = StyleSheet.create({
  actions: { gap: SPACING.tight },
  lastActions: { flexGrow: 1 },
});
