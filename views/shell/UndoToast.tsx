import { useIsFocused } from "expo-router";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import {
  AppText,
  CheckIcon,
  GestureButton,
  IconAction,
  InkBlot,
  LARGE_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  XIcon,
  layout,
  useGutter,
  usePalette,
} from "../../components";
import { translate } from "../../i18n";
import { undoLoggedMatch } from "../../store/matchThunks";
import { undoDismissed } from "../../store/undoSlice";
import { useAppDispatch, useAppSelector } from "../common/storeHooks";
import { useInputBlock } from "./DoubleTapGuard";
import { SaveError } from "./SaveError";

const SAVED_ANIMATION = {
  animationName: {
    from: { transform: [{ scale: 0.2 }, { rotate: "-50deg" }] },
    "55%": { transform: [{ scale: 1.4 }, { rotate: "10deg" }] },
    to: { transform: [{ scale: 1 }, { rotate: "0deg" }] },
  },
  animationDuration: 380,
};

/** Takes up its own space at the bottom of the focused screen, so that it never covers a button. */
export const UndoToast = () => {
  const palette = usePalette();
  const gutter = useGutter();
  const dispatch = useAppDispatch();
  const blockInput = useInputBlock();
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const undo = useAppSelector((state) => (isFocused ? state.undo : null));
  if (!undo) return null;

  const undoMatch = () => {
    blockInput();
    dispatch(undoLoggedMatch());
  };

  const isWin = undo.outcome === "win";
  const hasFailed = undo.status === "failed";
  return (
    <View
      role="status"
      style={[styles.toast, { backgroundColor: palette.accentTint, marginHorizontal: gutter }]}
    >
      {hasFailed ? (
        <View style={[layout.fill, styles.leading]}>
          <SaveError />
        </View>
      ) : (
        <>
          <Animated.View
            key={undo.id}
            style={[styles.leading, !isMotionReduced && SAVED_ANIMATION]}
          >
            <InkBlot size={34} color={isWin ? palette.accent : palette.lose}>
              <CheckIcon size={14} strokeWidth={4} color={palette.onFill} />
            </InkBlot>
          </Animated.View>
          <AppText maxFontSizeMultiplier={LARGE_FONT_SCALE} style={layout.shrink}>
            {translate("toast.saved")}
          </AppText>
          <AppText aria-hidden maxFontSizeMultiplier={LARGE_FONT_SCALE}>
            {" · "}
          </AppText>
        </>
      )}
      <GestureButton onPress={undoMatch} style={styles.undo}>
        <AppText
          variant="strong"
          tone="accent"
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
          style={styles.undoLabel}
        >
          {translate("toast.undo")}
        </AppText>
      </GestureButton>
      {hasFailed && (
        <IconAction
          icon={XIcon}
          label={translate("common.close")}
          onPress={() => dispatch(undoDismissed(undo.id))}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    marginVertical: SPACING.tight,
    paddingLeft: SPACING.row,
    borderRadius: RADIUS,
  },
  leading: { marginRight: SPACING.small },
  undo: { minHeight: MIN_TARGET_SIZE, justifyContent: "center", paddingRight: SPACING.section },
  undoLabel: { textDecorationLine: "underline" },
});
