import { router } from "expo-router";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  InkWash,
  PLAYER_COLORS,
  ScrollBody,
  layout,
  useIsLargeText,
} from "../../components";
import { translate } from "../../i18n";
import { findActivePreset, findCurrentSetup } from "../../models/database";
import { parseMatchDraft } from "../../models/drafts/matchDraft";
import { type CatalogueItem, type Outcome, createMatch } from "../../models/entities/entities";
import { getRotationStages } from "../../models/entities/rotation";
import { getTrackedRotation, isFieldTracked } from "../../models/entities/tracking";
import { findJustLoggedMatch, getHomeSummary } from "../../stats/homeSummary";
import { isSetupStale } from "../../stats/sessions";
import { changes } from "../../store/changes";
import { getDefaultDraft, logMatch } from "../../store/matchThunks";
import { Screen } from "../common/Screen";
import { useCurrentMinute, useToday } from "../common/clock";
import { SaveError } from "../common/saving/SaveError";
import { useSaveAction } from "../common/saving/useSaveAction";
import { useServices } from "../common/services";
import {
  useActivePlayer,
  useAppDispatch,
  useCatalogue,
  useCommitChange,
  useDocuments,
} from "../common/storeHooks";
import { LoadoutCard } from "./LoadoutCard";
import { LobbyChip } from "./LobbyChip";
import { NowPlayingCard } from "./NowPlayingCard";
import { OutcomePair } from "./OutcomePair";
import { PlayerSwitcher } from "./PlayerSwitcher";
import { PowerChip } from "./PowerChip";
import { RecentActivity } from "./RecentActivity";
import { ScreenPreloader } from "./ScreenPreloader";
import { StaleRotationPrompt } from "./StaleRotationPrompt";
import { getQuickEntryLink } from "./quickEntryLink";

export const HomeScreen = () => {
  const { createId } = useServices();
  const { player, history } = useActivePlayer();
  const documents = useDocuments();
  const catalogue = useCatalogue();
  const dispatch = useAppDispatch();
  const commitChange = useCommitChange();
  const { trackSave, failure } = useSaveAction();
  const isLargeText = useIsLargeText();
  const now = useCurrentMinute();
  const today = useToday();
  const rotation = useMemo(() => getTrackedRotation(documents, player), [documents, player]);
  const setup = findCurrentSetup(documents, player.id);
  const stages = getRotationStages(catalogue, rotation);
  const summary = useMemo(
    () => getHomeSummary(history, rotation, now, today),
    [history, rotation, now, today],
  );

  const openQuickEntry = (outcome: Outcome, stageId: string | undefined) =>
    router.navigate(getQuickEntryLink(outcome, stageId));

  const saveWithDefaults = async (outcome: Outcome, stageId: string | undefined) => {
    const { values } = parseMatchDraft(await dispatch(getDefaultDraft(outcome, stageId)));
    if (values)
      trackSave(() => dispatch(logMatch(createMatch(createId(), values), { wasHeld: true })));
    else openQuickEntry(outcome, stageId);
  };

  const renderPair = (stage: CatalogueItem | undefined) => (
    <OutcomePair
      key={stage?.id}
      stageName={stages.length > 1 ? stage?.name : undefined}
      onOpen={(outcome) => openQuickEntry(outcome, stage?.id)}
      onSaveWithDefaults={(outcome) => saveWithDefaults(outcome, stage?.id)}
    />
  );
  const pairs = stages.length > 0 ? stages.map(renderPair) : renderPair(undefined);

  // Large text makes the cards taller than the screen, so the buttons are pinned below them.
  const footer = (failure || isLargeText) && (
    <>
      {failure && <SaveError error={failure.error} />}
      {isLargeText && pairs}
    </>
  );

  return (
    <Screen kind="tab" footer={footer}>
      <InkWash color={PLAYER_COLORS[player.slot]} top={46} />
      <PlayerSwitcher
        players={documents.players}
        activePlayerId={player.id}
        onSelect={(playerId) => trackSave(() => commitChange(changes.playerActivated(playerId)))}
      />
      <ScrollBody contentContainerStyle={styles.content}>
        <NowPlayingCard
          catalogue={catalogue}
          ruleId={rotation.ruleId}
          stages={stages}
          records={summary.stageRecords}
        >
          <View style={layout.row}>
            {isFieldTracked(player, "lobbyId") && <LobbyChip lobbyId={rotation.lobbyId} />}
            {isFieldTracked(player, "power") && <PowerChip history={history} rotation={rotation} />}
          </View>
          {setup && isSetupStale(setup, summary.session, now) && (
            <StaleRotationPrompt
              onConfirm={() =>
                trackSave(() =>
                  commitChange(changes.setupSaved({ ...setup, updatedAt: Date.now() })),
                )
              }
            />
          )}
        </NowPlayingCard>
        <LoadoutCard catalogue={catalogue} preset={findActivePreset(documents, player)} />
        {!isLargeText && pairs}
        {stages.length > 0 && !documents.preferences.holdUsedPlayerIds?.includes(player.id) && (
          <AppText variant="caption" tone="secondary" style={layout.centredText}>
            {translate("home.holdHint")}
          </AppText>
        )}
        <RecentActivity
          catalogue={catalogue}
          summary={summary}
          taggableMatch={
            isFieldTracked(player, "tagIds")
              ? findJustLoggedMatch(summary.recentMatches, now)
              : undefined
          }
        />
      </ScrollBody>
      <ScreenPreloader stageId={stages.at(0)?.id} />
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { gap: 6 } });
