import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { usePalette } from "../theme/display";
import { InkBlot } from "./InkBlot";
import { CheckIcon } from "./icons";

const SIZE = 34;
const ANIMATION = {
  animationName: {
    from: { transform: [{ scale: 0.2 }, { rotate: "-50deg" }] },
    "55%": { transform: [{ scale: 1.4 }, { rotate: "10deg" }] },
    to: { transform: [{ scale: 1 }, { rotate: "0deg" }] },
  },
  animationDuration: 380,
};

/** An animated blot with a check mark. Its render is deferred, so that it never delays its parent. */
export const SavedMark = ({ color }: { color: string }) => {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const isDrawn = useDeferredValue(true, false);
  if (!isDrawn) return <View style={styles.placeholder} />;
  return (
    <Animated.View style={!isMotionReduced && ANIMATION}>
      <InkBlot size={SIZE} color={color}>
        <CheckIcon size={14} strokeWidth={4} color={palette.onFill} />
      </InkBlot>
    </Animated.View>
  );
};

const styles = StyleSheet.create({ placeholder: { width: SIZE, height: SIZE } });
