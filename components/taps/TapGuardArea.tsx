import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TapShield } from "./TapShield";
import { useTapGuard } from "./useGuardedPress";

/** Wraps the content of a native window: the app's own, or a modal's. */
export const TapGuardArea = ({ children }: { children: ReactNode }) => {
  const guard = useTapGuard();
  return (
    <View
      testID="tapGuardArea"
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        guard.recordTouch({ x: nativeEvent.pageX, y: nativeEvent.pageY });
        return false;
      }}
      style={styles.area}
    >
      {children}
      <TapShield />
    </View>
  );
};

const styles = StyleSheet.create({
  area: { flex: 1, overflow: "hidden" },
});
