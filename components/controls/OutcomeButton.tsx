import { StyleSheet } from "react-native";
import { InkBlot } from "../marks/InkBlot";
import { OutcomeMark } from "../marks/OutcomeMark";
import { Touchable, type TouchableProps } from "../taps/Touchable";
import { AppText } from "../text/AppText";
import { RADIUS, SPACING, usePalette } from "../theme/theme";

interface OutcomeButtonProps extends TouchableProps {
  label: string;
  isWin: boolean;
  height: number;
  isFilled?: boolean;
}

export const OutcomeButton = ({
  label,
  isWin,
  height,
  isFilled = true,
  style,
  ...props
}: OutcomeButtonProps) => {
  const palette = usePalette();
  const outcomeColor = isWin ? palette.accent : palette.lose;
  const backgroundColor = isFilled ? outcomeColor : palette.card;
  const tone = isFilled ? "onFill" : "secondary";
  // The blot overhangs the top left corner of Win and the bottom right corner of Lose.
  const overhang = -0.4 * height;
  const blotPosition = isWin
    ? { top: overhang, left: overhang }
    : { bottom: overhang, right: overhang };
  return (
    <Touchable style={[styles.button, { minHeight: height, backgroundColor }, style]} {...props}>
      {isFilled && (
        <InkBlot size={1.3 * height} color={palette.onFill} style={[styles.blot, blotPosition]} />
      )}
      <OutcomeMark isWin={isWin} size={26} color={palette[tone]} />
      <AppText variant="title" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.small,
    borderRadius: RADIUS,
    overflow: "hidden",
  },
  blot: { position: "absolute", opacity: 0.16 },
});
