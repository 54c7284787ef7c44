import { View } from "react-native";
import { OutcomeButton, layout, useIsLargeText, useWindowSize } from "../../components";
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
  const isCompact = useWindowSize().height < MIN_TALL_WINDOW_HEIGHT || isLargeText;
  const heights = isCompact ? { onePair: 76, twoPairs: 56 } : { onePair: 112, twoPairs: 76 };
  return (
    <View style={layout.row}>
      {OUTCOMES.map((outcome) => (
        <OutcomeButton
          key={outcome}
          label={translate(`outcome.${outcome}`)}
          aria-label={joinList([translate(`outcome.${outcome}`), stageName])}
          stageName={stageName}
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
  );
};
