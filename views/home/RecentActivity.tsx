import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState, ListIcon, RowGroup, SPACING, SectionHeading } from "../../components";
import { formatDate, translate } from "../../i18n";
import type { Catalogue } from "../../models/entities/catalogue";
import type { Match } from "../../models/entities/entities";
import type { getHomeSummary } from "../../stats/homeSummary";
import type { CurrentSession } from "../../stats/sessions";
import { getDayStart } from "../../utils/calendar";
import { MatchRow } from "../common/MatchRow";
import { QuickTags } from "./QuickTags";
import { RecordCard } from "./RecordCard";

interface RecentActivityProps {
  catalogue: Catalogue;
  /** The match that offers one-tap tags, if any does. */
  taggableMatch: Match | undefined;
  summary: ReturnType<typeof getHomeSummary>;
}

const formatStreak = ({ outcome, length }: CurrentSession["streak"]) =>
  length < 2
    ? undefined
    : translate(outcome === "win" ? "home.winStreak" : "home.lossStreak", { count: length });

const formatRecentTime = ({ playedAt, playedOn }: Match, now: number) => {
  if (playedOn === null && getDayStart(playedAt) === getDayStart(now))
    return formatDate(playedAt, "time");
  const isThisYear = new Date(playedAt).getFullYear() === new Date(now).getFullYear();
  return formatDate(playedAt, isThisYear ? "monthAndDay" : "date");
};

export const RecentActivity = ({
  catalogue,
  taggableMatch,
  summary: { today, session, recentMatches },
}: RecentActivityProps) => (
  <View>
    <View style={styles.records}>
      <RecordCard title={translate("common.today")} record={today} />
      {session && (
        <RecordCard
          title={translate("home.session")}
          record={session.record}
          remark={formatStreak(session.streak)}
        />
      )}
    </View>
    {recentMatches.length === 0 ? (
      <EmptyState icon={ListIcon} message={translate("common.noMatches")} />
    ) : (
      <SectionHeading title={translate("home.recentMatches")} />
    )}
    <RowGroup>
      {recentMatches.map((match) => (
        <Fragment key={match.id}>
          <MatchRow catalogue={catalogue} match={match} formatTime={formatRecentTime} />
          {match === taggableMatch && <QuickTags match={match} />}
        </Fragment>
      ))}
    </RowGroup>
  </View>
);

const styles = StyleSheet.create({
  records: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.small },
});
