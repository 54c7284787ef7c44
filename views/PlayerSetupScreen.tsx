import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  FormBody,
  InkBlot,
  SPACING,
  TextField,
  layout,
  usePalette,
} from "../components";
import { translate } from "../i18n";
import { PLAYER_SLOTS } from "../models/entities/entities";
import { createPlayer, parsePlayerName } from "../models/entities/player";
import { changes } from "../store/changes";
import { createRecord } from "../utils/collections";
import { Screen } from "./common/Screen";
import { getFieldError } from "./common/labels";
import { SaveError } from "./common/saving/SaveError";
import { useSaveAction } from "./common/saving/useSaveAction";
import { useServices } from "./common/services";
import { useCommitChange } from "./common/storeHooks";
import { useBackupImport } from "./transfer/useBackupImport";

export const PlayerSetupScreen = () => {
  const palette = usePalette();
  const { createId } = useServices();
  const commitChange = useCommitChange();
  const { runSave, failure } = useSaveAction();
  const { importBackup, importSheet } = useBackupImport(null, (database, onProgress) =>
    commitChange(changes.databaseReplaced(database), onProgress),
  );
  const [texts, setTexts] = useState(createRecord(PLAYER_SLOTS, () => ""));
  const names = createRecord(PLAYER_SLOTS, (slot) =>
    parsePlayerName(
      texts[slot],
      PLAYER_SLOTS.slice(0, slot - 1).map((earlierSlot) => texts[earlierSlot]),
    ),
  );
  const canSave = names[1].ok && !PLAYER_SLOTS.some((slot) => getFieldError(names[slot]));

  const savePlayers = () => {
    const players = PLAYER_SLOTS.flatMap((slot) => {
      const name = names[slot];
      return name.ok ? createPlayer(createId(), slot, name.value) : [];
    });
    runSave(() => commitChange(changes.playersAdded(players)));
  };

  return (
    <Screen kind="initial">
      <FormBody
        contentStyle={styles.content}
        footer={
          <>
            {failure && <SaveError error={failure.error} />}
            <Button
              variant="primary"
              label={translate("common.save")}
              disabled={!canSave}
              onPress={savePlayers}
            />
          </>
        }
      >
        <View style={styles.brand}>
          <View style={layout.row}>
            <InkBlot size={64} color={palette.accent} />
            <AppText variant="figure">{translate("common.appName")}</AppText>
          </View>
          <AppText tone="secondary" style={layout.centredText}>
            {translate("setup.tagline")}
          </AppText>
        </View>
        <AppText role="heading" variant="heading">
          {translate("setup.title")}
        </AppText>
        {PLAYER_SLOTS.map((slot) => (
          <Fragment key={slot}>
            {slot === 2 && (
              <AppText variant="detail" style={{ paddingTop: SPACING.small }}>
                {translate("setup.siblingsHint")}
              </AppText>
            )}
            <TextField
              label={translate("setup.player", { slot })}
              placeholder={translate(slot === 1 ? "setup.required" : "setup.optional")}
              returnKeyType="done"
              value={texts[slot]}
              error={getFieldError(names[slot])}
              onChangeText={(text) => setTexts((current) => ({ ...current, [slot]: text }))}
            />
          </Fragment>
        ))}
        <View style={styles.backup}>
          <AppText variant="detail" tone="secondary" style={layout.centredText}>
            {translate("setup.backupHint")}
          </AppText>
          <Button
            variant="plain"
            label={translate("transfer.importBackup")}
            onPress={importBackup}
          />
        </View>
      </FormBody>
      {importSheet}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.small, paddingBottom: 0 },
  brand: {
    flexGrow: 0.25,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: SPACING.small,
  },
  backup: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
  },
});
