import { StyleSheet, View, useWindowDimensions } from "react-native";
import { AppText, LARGE_FONT_SCALE, OutcomeButton, layout, useIsLargeText } from "../../components";
import { joinList, translate } from "../../i18n";
import { OUTCOMES, type Outcome } from "../../models/entities/entities";

interface OutcomePairProps {
  /** Given when Home has a pair for each of two stages. */
  stageName?: string;
  onOpen: (outcome: Outcome) => void;
  onSaveWithDefaults: (outcome: Outcome) => void;
}

// Below this window height, the buttons shrink so that two pairs stay in view.
const MIN_TALL_WINDOW_HEIGHT = 700;

export const OutcomePair = ({ stageName, onOpen, onSaveWithDefaults }: OutcomePairProps) => {
  const isLargeText = useIsLargeText();
  const isCompact = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT || isLargeText;
  const heights = isCompact ? { onePair: 76, twoPairs: 52 } : { onePair: 112, twoPairs: 72 };
  return (
    <View>
      {stageName !== undefined && (
        <AppText
          aria-hidden
          variant="label"
          maxLines={1}
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
          style={styles.stage}
        >
          {stageName}
        </AppText>
      )}
      <View style={layout.row}>
        {OUTCOMES.map((outcome) => (
          <OutcomeButton
            key={outcome}
            label={translate(`outcome.${outcome}`)}
            aria-label={joinList([translate(`outcome.${outcome}`), stageName])}
            isWin={outcome === "win"}
            height={stageName === undefined ? heights.onePair : heights.twoPairs}
            accessibilityActions={[
              { name: "saveWithDefaults", label: translate("home.saveWithDefaults") },
            ]}
            onAccessibilityAction={(event) =>
              event.nativeEvent.actionName === "saveWithDefaults" && onSaveWithDefaults(outcome)
            }
            onPress={() => onOpen(outcome)}
            onLongPress={() => onSaveWithDefaults(outcome)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { paddingHorizontal: 4, paddingBottom: 2 },
});
