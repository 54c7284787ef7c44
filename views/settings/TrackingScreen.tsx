import { useState } from "react";
import { AppText, ChoiceRow, RowGroup, ScrollBody, layout } from "../../components";
import { translate } from "../../i18n";
import { findPlayer } from "../../models/database";
import { OPT_IN_FIELDS } from "../../models/entities/matchFields";
import { isFieldTracked } from "../../models/entities/tracking";
import { changes } from "../../store/changes";
import { Screen } from "../common/Screen";
import { PlayerChips } from "../common/forms/PlayerChips";
import { SaveError } from "../common/saving/SaveError";
import { useSaveAction } from "../common/saving/useSaveAction";
import { useActivePlayer, useCommitChange } from "../common/storeHooks";

export const TrackingScreen = () => {
  const { database, player: activePlayer } = useActivePlayer();
  const commitChange = useCommitChange();
  const { trackSave, failure } = useSaveAction();
  const [playerId, setPlayerId] = useState(activePlayer.id);
  const player = findPlayer(database, playerId) ?? activePlayer;

  return (
    <Screen
      kind="pushed"
      title={translate("tracking.title")}
      subtitle={player.name}
      footer={failure && <SaveError error={failure.error} />}
    >
      <ScrollBody contentContainerStyle={layout.sections}>
        <PlayerChips players={database.players} playerId={player.id} onSelect={setPlayerId} />
        <RowGroup>
          {OPT_IN_FIELDS.map((field) => (
            <ChoiceRow
              key={field}
              role="checkbox"
              title={translate(`field.${field}`)}
              subtitle={translate(`tracking.${field}`)}
              isChecked={isFieldTracked(player, field)}
              onPress={() =>
                trackSave(() =>
                  commitChange(changes.trackingToggled({ playerId: player.id, field })),
                )
              }
            />
          ))}
        </RowGroup>
        <AppText variant="detail" tone="secondary">
          {translate("tracking.hint")}
        </AppText>
      </ScrollBody>
    </Screen>
  );
};
