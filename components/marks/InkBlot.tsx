import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Path, Svg } from "react-native-svg";
import blot from "../../assets/blot.json";

interface InkBlotProps {
  size: number;
  color: string;
  style?: StyleProp<ViewStyle>;
  /** Centred on the blot. */
  children?: ReactNode;
}

export const InkBlot = ({ size, color, style, children }: InkBlotProps) => (
  <View aria-hidden style={[{ width: size, height: size }, style]}>
    <Svg width={size} height={size} viewBox={blot.viewBox}>
      <Path d={blot.path} fill={color} />
    </Svg>
    <View style={styles.centre}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  centre: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
