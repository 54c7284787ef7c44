import { View } from "react-native";
import { OutcomeButton, layout } from "../../components";
import { translate } from "../../i18n";
import { OUTCOMES } from "../../models/entities/entities";
import { type DraftStore, useDraftField } from "./draftStore";

export const OutcomeField = ({ draft }: { draft: DraftStore }) => {
  const [selectedOutcome, setOutcome] = useDraftField(draft, "outcome");
  return (
    <View role="radiogroup" aria-label={translate("field.outcome")} style={layout.row}>
      {OUTCOMES.map((outcome) => (
        <OutcomeButton
          key={outcome}
          role="radio"
          aria-checked={selectedOutcome === outcome}
          label={translate(`outcome.${outcome}`)}
          isWin={outcome === "win"}
          isFilled={selectedOutcome === outcome}
          height={56}
          onPress={() => setOutcome(outcome)}
        />
      ))}
    </View>
  );
};
