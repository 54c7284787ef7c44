import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Path, Svg } from "react-native-svg";
import { layout } from "../theme/theme";
import { BLOT_VIEW_BOX, generateBlot } from "./generateBlot";

interface GeneratedBlotProps {
  /** A UUID, which decides the shape and the default colour. */
  id: string;
  size?: number;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export const GeneratedBlot = ({ id, size = 20, color, style }: GeneratedBlotProps) => {
  const { path: outline, ink } = generateBlot(id);
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={BLOT_VIEW_BOX}
      style={StyleSheet.flatten([layout.fixed, style])}
    >
      <Path d={outline} fill={color ?? ink.fill} />
    </Svg>
  );
};
