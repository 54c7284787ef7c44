import { StyleSheet, View } from "react-native";
import { usePalette } from "../theme/display";

interface OutcomeMarkProps {
  isWin: boolean;
  size: number;
  color?: string;
}

/** A ring for a win and a cross for a loss. Plain views, since lists draw many and SVG costs more. */
export const OutcomeMark = ({ isWin, size, color }: OutcomeMarkProps) => {
  const palette = usePalette();
  const diameter = Math.round(0.8 * size);
  const thickness = Math.round(0.14 * size);
  const box = { width: diameter, height: diameter };
  if (isWin)
    return (
      <View
        style={[
          box,
          { borderRadius: diameter, borderWidth: thickness, borderColor: color ?? palette.accent },
        ]}
      />
    );

  const stroke = {
    top: (diameter - thickness) / 2,
    height: thickness,
    borderRadius: thickness,
    backgroundColor: color ?? palette.loseMark,
  };
  return (
    <View style={box}>
      <View style={[styles.rising, stroke]} />
      <View style={[styles.falling, stroke]} />
    </View>
  );
};

const STROKE = { position: "absolute", left: "-10%", width: "120%" } as const;

const styles = StyleSheet.create({
  rising: { ...STROKE, transform: [{ rotate: "-45deg" }] },
  falling: { ...STROKE, transform: [{ rotate: "45deg" }] },
});
