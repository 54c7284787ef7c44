import { useState, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { DOUBLE_TAP_SLOP } from "./TapGuard";
import { useTapGuard } from "./useGuardedPress";

export const TapShield = () => {
  const guard = useTapGuard();
  const currentCentre = useSyncExternalStore(
    guard.shieldCentre.subscribe,
    guard.shieldCentre.getValue,
  );
  // A tap that starts on the shield must be able to end on it.
  const [pressedCentre, setPressedCentre] = useState<typeof currentCentre>();
  const centre = pressedCentre ?? currentCentre;
  if (!centre) return null;

  return (
    <View
      testID="tapShield"
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => setPressedCentre(centre)}
      onResponderTerminate={() => setPressedCentre(undefined)}
      onResponderRelease={({ nativeEvent: { pageX, pageY } }) => {
        setPressedCentre(undefined);
        const isDrag = Math.hypot(pageX - centre.x, pageY - centre.y) > 2 * DOUBLE_TAP_SLOP;
        if (!isDrag) guard.forwardPress();
      }}
      style={[styles.shield, { left: centre.x - DOUBLE_TAP_SLOP, top: centre.y - DOUBLE_TAP_SLOP }]}
    />
  );
};

const styles = StyleSheet.create({
  shield: {
    position: "absolute",
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    // On Android, gesture-handler's hit test passes through a view without a background.
    backgroundColor: "#80808001",
  },
});
