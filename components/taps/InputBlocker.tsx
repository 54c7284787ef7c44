import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/** Fills its parent and absorbs every touch. */
export const InputBlocker = ({ children }: { children?: ReactNode }) => {
  // On Android, gesture-handler's hit test passes through a transparent view without a gesture.
  const gesture = useMemo(() => Gesture.Tap(), []);
  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true}>
        {children}
      </View>
    </GestureDetector>
  );
};
