import { StyleSheet, View } from "react-native";
import { InkBlot } from "../marks/InkBlot";
import { OutcomeMark } from "../marks/OutcomeMark";
import { Touchable, type TouchableProps } from "../taps/Touchable";
import { AppText } from "../text/AppText";
import { usePalette } from "../theme/display";
import { PALETTES } from "../theme/palettes";
import { RADIUS, SPACING, layout } from "../theme/theme";

interface OutcomeButtonProps extends TouchableProps {
  label: string;
  /** Shown below the label. */
  stageName?: string;
  isWin: boolean;
  height: number;
  isFilled?: boolean;
}

export const OutcomeButton = ({
  label,
  isWin,
  stageName,
  height,
  isFilled = true,
  style,
  ...props
}: OutcomeButtonProps) => {
  const palette = usePalette();
  const outcomeColor = isWin ? palette.accent : palette.loseInk;
  const backgroundColor = isFilled ? outcomeColor : palette.card;
  const filledTone = isWin ? "onFill" : "onInk";
  const tone = isFilled ? filledTone : "secondary";
  // The blot overhangs the top left corner of Win and the bottom right corner of Lose.
  const overhang = -0.4 * height;
  const blotPosition = isWin
    ? { top: overhang, left: overhang }
    : { bottom: overhang, right: overhang };
  return (
    <Touchable style={[styles.button, { minHeight: height, backgroundColor }, style]} {...props}>
      {isFilled && (
        <InkBlot
          size={1.3 * height}
          color={PALETTES.light.raised}
          style={[styles.blot, blotPosition]}
        />
      )}
      <View style={layout.row}>
        <OutcomeMark isWin={isWin} size={26} color={palette[tone]} />
        <AppText variant="title" tone={tone}>
          {label}
        </AppText>
      </View>
      {stageName !== undefined && (
        <AppText
          variant="label"
          tone={tone}
          maxLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.stage}
        >
          {stageName}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,

    alignItems: "center",
    justifyContent: "center",

    borderRadius: RADIUS,
    overflow: "hidden",
  },
  blot: { position: "absolute", opacity: 0.2 },
  stage: {
    alignSelf: "stretch",
    textAlign: "center",
    marginTop: -2,
    paddingHorizontal: SPACING.small,
    paddingBottom: SPACING.tight,
  },
});
