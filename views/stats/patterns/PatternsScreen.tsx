import { useMemo } from "react";
import { View } from "react-native";
import {
  AppText,
  Card,
  OutcomeMark,
  SPACING,
  ScrollBody,
  SectionHeading,
  layout,
} from "../../../components";
import { translate } from "../../../i18n";
import { OUTCOMES } from "../../../models/entities/entities";
import { PATTERN_NAMES, type Pattern, getPattern } from "../../../stats/patterns/patterns";
import { getLongestStreaks } from "../../../stats/patterns/streaks";
import { Screen } from "../../common/Screen";
import { useStatsMatches } from "../useStatsMatches";
import { PatternCard } from "./PatternCard";

export const PatternsScreen = () => {
  const { matches, subtitle } = useStatsMatches();
  const { history, selection, filter } = matches;
  const patterns = useMemo(
    () => PATTERN_NAMES.map((name) => getPattern(name, history, selection)),
    [history, selection],
  );
  const streaks = useMemo(() => getLongestStreaks(history, selection), [history, selection]);

  const renderCards = (shownPatterns: Pattern[]) => (
    <View style={layout.stack}>
      {shownPatterns.map((pattern) => (
        <PatternCard key={pattern.name} pattern={pattern} filter={filter} />
      ))}
    </View>
  );
  return (
    <Screen kind="pushed" title={translate("insights.title")} subtitle={subtitle}>
      <ScrollBody focusable>
        <SectionHeading title={translate("insights.winFactors")} style={{ paddingTop: 0 }} />
        {renderCards(patterns.filter((pattern) => pattern.bands))}
        <SectionHeading title={translate("insights.questions")} />
        {renderCards(patterns.filter((pattern) => !pattern.bands))}
        <SectionHeading title={translate("insights.streaks")} />
        <Card style={[layout.wrappingRow, { columnGap: SPACING.loose }]}>
          {OUTCOMES.map((outcome) => (
            <View key={outcome} style={layout.row}>
              <OutcomeMark isWin={outcome === "win"} size={24} />
              <AppText variant="heading">
                {translate(outcome === "win" ? "count.wins" : "count.losses", {
                  count: streaks[outcome],
                })}
              </AppText>
            </View>
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
};
