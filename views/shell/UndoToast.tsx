import { StyleSheet, View } from "react-native";
import { useStore } from "react-redux";
import {
  AppText,
  GestureButton,
  IconAction,
  LARGE_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  SavedMark,
  XIcon,
  layout,
  usePalette,
} from "../../components";
import { joinDetails, translate } from "../../i18n";
import { type Database, findPlayer } from "../../models/database";
import { acceptUndoOffer } from "../../store/restoreThunks";
import type { RootState } from "../../store/types";
import { type UndoTarget, undoDismissed } from "../../store/undoSlice";
import { getReferenceName } from "../common/matchText";
import { SaveError } from "../common/saving/SaveError";
import { useServices } from "../common/services";
import { useAppDispatch, useAppSelector } from "../common/storeHooks";

const describeTarget = (database: Database, target: UndoTarget): string => {
  if (target.kind === "restorePoint") {
    const { kind, name = "" } = target.point.cause;
    const isNamed =
      kind === "merge" ||
      kind === "playerRemoval" ||
      kind === "bulkChange" ||
      kind === "bulkDeletion";
    return isNamed ? translate(`toast.${kind}`, { name }) : translate("toast.restore");
  }
  const { match } = target;
  return joinDetails([
    translate(`outcome.${match.outcome}`),
    getReferenceName(database, match, "stageId"),
    database.players.length > 1 && findPlayer(database, match.playerId)?.name,
  ]);
};

export const UndoToast = () => {
  const { reportError } = useServices();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();

  const undo = useAppSelector((state) => state.undo);
  if (!undo) return null;

  const { target, expiresAt } = undo;
  const isLoss = target.kind === "match" && target.match.outcome === "lose";
  const hasFailed = undo.status === "failed";
  const undoLabel = (
    <AppText
      variant="strong"
      tone="accent"
      maxFontSizeMultiplier={LARGE_FONT_SCALE}
      style={styles.undoLabel}
    >
      {translate("toast.undo")}
    </AppText>
  );
  const undoMatch = () => dispatch(acceptUndoOffer()).catch(reportError);

  return (
    <View role="status" style={[layout.row, styles.toast, { backgroundColor: palette.accentTint }]}>
      {hasFailed ? (
        <>
          <View style={layout.fill}>
            <SaveError />
          </View>
          <GestureButton onPress={undoMatch} style={[styles.undo, styles.retry]}>
            {undoLabel}
          </GestureButton>
          <IconAction
            icon={XIcon}
            label={translate("common.close")}
            onPress={() => dispatch(undoDismissed())}
          />
        </>
      ) : (
        <>
          <SavedMark key={expiresAt} color={isLoss ? palette.loseMark : palette.accent} />
          <View style={layout.fill}>
            <View style={styles.firstLine}>
              <AppText maxFontSizeMultiplier={LARGE_FONT_SCALE} style={styles.saved}>
                {translate("toast.saved")}
              </AppText>
              <AppText aria-hidden maxFontSizeMultiplier={LARGE_FONT_SCALE} style={styles.saved}>
                {" · "}
              </AppText>
              <GestureButton onPress={undoMatch} style={styles.undo}>
                {undoLabel}
              </GestureButton>
            </View>
            <View style={styles.secondLine}>
              <AppText variant="caption" maxLines={1} maxFontSizeMultiplier={1.1}>
                {describeTarget(store.getState().database, target)}
              </AppText>
            </View>
          </View>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toast: { marginVertical: SPACING.tight, paddingHorizontal: SPACING.row, borderRadius: RADIUS },
  firstLine: { flexDirection: "row" },
  saved: { paddingTop: 3 },
  // It lies over the lower half of Undo's touch target.
  secondLine: { marginTop: -19, paddingBottom: 3, pointerEvents: "none" },
  undo: { minHeight: MIN_TARGET_SIZE + 2, paddingTop: 3.5, paddingRight: SPACING.loose },
  retry: { justifyContent: "center", paddingTop: 0, paddingRight: SPACING.small },
  undoLabel: { textDecorationLine: "underline" },
});
