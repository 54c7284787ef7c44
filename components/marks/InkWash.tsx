import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Path, Svg } from "react-native-svg";

// Runs of ink, from right to left, in a box that is 390 wide and 64 high.
const EDGE_PATH =
  "M0 0H390V20c-2 0-3 4-3 10v18c0 9-10 9-10 0V22C377 6 360 4 348 12S322 18 310 8 280 0 266 12 236 20 224 8 190 0 176 12 146 18 134 8 102 0 90 12 62 18 50 8 14 2 14 24v30c0 10-11 10-11 0V34c0-6-1-10-3-10Z";

/** A tint of `color` that runs down from the top of the screen. `top` is where its edge starts. */
export const InkWash = ({ color, top }: { color: string; top: number }) => {
  const { top: inset } = useSafeAreaInsets();
  return (
    <View aria-hidden style={[styles.wash, { top: -inset }]}>
      <View style={{ height: inset + top, backgroundColor: color }} />
      <Svg width="100%" height={64} viewBox="0 0 390 64" preserveAspectRatio="none">
        <Path d={EDGE_PATH} fill={color} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  wash: { position: "absolute", left: 0, right: 0, opacity: 0.32, pointerEvents: "none" },
});
