import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import {
  Button,
  EmptyState,
  type ListRow,
  NotebookPenIcon,
  RowList,
  SPACING,
  SectionHeading,
  createSingleRow,
} from "../../components";
import { joinDetails, translate } from "../../i18n";
import { findActivePreset, getRotation } from "../../models/database";
import { findItem } from "../../models/entities/catalogue";
import { getRotationStages } from "../../models/entities/rotation";
import { getStageNoteText } from "../../models/entities/stageNotes";
import { getStageBriefing } from "../../stats/briefing";
import type { ItemTotals } from "../../stats/ranking";
import { activateWeapon } from "../../store/changeBuilders";
import { toggleItem } from "../../utils/collections";
import { Screen } from "../common/Screen";
import { createCardRows } from "../common/cardRows";
import { SaveError } from "../common/saving/SaveError";
import { useSaveAction } from "../common/saving/useSaveAction";
import { useServices } from "../common/services";
import { useActivePlayer, useCommitChange } from "../common/storeHooks";
import { StageHeading } from "./StageHeading";
import { WeaponRow } from "./WeaponRow";

const COLLAPSED_WEAPON_COUNT = 3;

/** What to bring: the record, notes and best weapons for each stage of the rotation. */
export const BriefingScreen = () => {
  const { createId } = useServices();
  const { database, player, history } = useActivePlayer();
  const commitChange = useCommitChange();
  const { runSave, failure } = useSaveAction();
  const [expandedStageIds, setExpandedStageIds] = useState<string[]>([]);
  const rotation = getRotation(database, player.id);
  const { ruleId } = rotation;
  const activeWeaponId = findActivePreset(database, player)?.weaponId;
  const briefings = getRotationStages(database, rotation).map((stage) => ({
    stage,
    ...getStageBriefing(database, history, ruleId, stage.id),
  }));

  const renderWeapon = (weapon: ItemTotals) => (
    <WeaponRow
      weapon={weapon}
      isActive={weapon.item.id === activeWeaponId}
      onActivate={() =>
        runSave(() => commitChange(activateWeapon(player.id, weapon.item.id, createId)))
      }
    />
  );

  const rows = briefings.flatMap(({ stage, record, scope, weapons }): ListRow[] => {
    const isExpanded = expandedStageIds.includes(stage.id);
    const renderHeading = () => (
      <>
        <StageHeading
          stage={stage}
          record={record}
          note={getStageNoteText(database.stageNotes, {
            playerId: player.id,
            ruleId,
            stageId: stage.id,
          })}
          onEditNote={() =>
            router.navigate({ pathname: "/stage-note", params: { stageId: stage.id } })
          }
        />
        <SectionHeading
          title={translate(weapons.length > 0 ? `briefing.${scope}` : "briefing.noWeapons")}
        />
      </>
    );
    const renderEnd = () => (
      <View style={{ minHeight: SPACING.loose }}>
        {weapons.length > COLLAPSED_WEAPON_COUNT && (
          <Button
            variant="plain"
            label={translate(isExpanded ? "common.showFewer" : "common.showAll")}
            onPress={() => setExpandedStageIds(toggleItem(expandedStageIds, stage.id))}
          />
        )}
      </View>
    );
    return [
      createSingleRow(`heading:${stage.id}`, renderHeading),
      ...createCardRows(
        stage.id,
        isExpanded ? weapons : weapons.slice(0, COLLAPSED_WEAPON_COUNT),
        ({ item }) => item.id,
        renderWeapon,
      ),
      createSingleRow(`end:${stage.id}`, renderEnd),
    ];
  });

  return (
    <Screen
      kind="pushed"
      title={translate("home.whatToBring")}
      subtitle={joinDetails([player.name, findItem(database.rules, ruleId)?.name])}
      footer={failure && <SaveError error={failure.error} />}
    >
      {rows.length > 0 ? (
        <RowList rows={rows} />
      ) : (
        <EmptyState icon={NotebookPenIcon} message={translate("home.noStage")} />
      )}
    </Screen>
  );
};
