import { StyleSheet, View } from "react-native";
import {
  AppText,
  Card,
  Chevron,
  OutcomeStrip,
  SPACING,
  Touchable,
  layout,
  useContentWidth,
} from "../../components";
import { formatLabelled, joinDetails, joinList, translate } from "../../i18n";
import type { HomeSummary } from "../../stats/homeSummary";
import type { CurrentSession } from "../../stats/sessions";
import {
  describeRecord,
  formatOutcomeCounts,
  formatShortRecord,
  formatWinRate,
} from "../common/figures";
import { openRecap } from "../recap/recapLink";

const formatStreak = ({ outcome, length }: CurrentSession["streak"]) =>
  length >= 2 &&
  translate(outcome === "win" ? "home.winStreak" : "home.lossStreak", { count: length });

/** Today's record. The play session is named only where it is not the same matches. */
export const TodayCard = ({ summary: { today, session, stripWins } }: { summary: HomeSummary }) => {
  const stripWidth = useContentWidth() - 2 * SPACING.row;
  const title = translate("common.today");
  const remark = joinDetails([
    session &&
      session.record.matchCount !== today.matchCount &&
      formatLabelled(translate("home.session"), formatShortRecord(session.record)),
    session && formatStreak(session.streak),
  ]);
  const label = formatLabelled(title, joinList([describeRecord(today), remark]));
  const hasMatches = stripWins.length > 0;

  const card = (
    <Card accessible={!hasMatches} role="group" aria-label={label} style={styles.card}>
      <View style={layout.wrappingRow}>
        <View style={styles.record}>
          <AppText variant="caption" tone="secondary">
            {title}
          </AppText>
          <AppText variant="label">{formatOutcomeCounts(today)}</AppText>
        </View>
        <AppText variant="title">{formatWinRate(today)}</AppText>
        {hasMatches && <Chevron direction="right" />}
      </View>
      {hasMatches && <OutcomeStrip wins={stripWins} width={stripWidth} maxLineCount={1} />}
      {remark !== "" && (
        <AppText variant="caption" tone="secondary">
          {remark}
        </AppText>
      )}
    </Card>
  );
  if (!hasMatches) return card;
  const startedYesterday = session !== undefined && session.record.matchCount > today.matchCount;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={translate("recap.title")}
      onPress={() =>
        openRecap(startedYesterday ? session.lastPlayedAt : Date.now(), startedYesterday)
      }
    >
      {card}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: SPACING.small },
  record: { flexGrow: 1, flexShrink: 1 },
});
