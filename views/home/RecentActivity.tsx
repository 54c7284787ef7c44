import { Fragment } from "react";
import { View } from "react-native";
import { EmptyState, ListIcon, RowGroup, SectionHeading } from "../../components";
import { formatDate, translate } from "../../i18n";
import type { Catalogue } from "../../models/entities/catalogue";
import type { Match } from "../../models/entities/entities";
import type { HomeSummary } from "../../stats/homeSummary";
import { getDayStart } from "../../utils/calendar";
import { MatchRow } from "../common/MatchRow";
import { QuickTags } from "./QuickTags";
import { TodayCard } from "./TodayCard";

interface RecentActivityProps {
  catalogue: Catalogue;
  /** The match that offers one-tap tags, if any does. */
  taggableMatch: Match | undefined;
  summary: HomeSummary;
}

const formatRecentTime = ({ playedAt, playedOn }: Match, now: number) => {
  if (playedOn === null && getDayStart(playedAt) === getDayStart(now))
    return formatDate(playedAt, "time");
  const isThisYear = new Date(playedAt).getFullYear() === new Date(now).getFullYear();
  return formatDate(playedAt, isThisYear ? "monthAndDay" : "date");
};

export const RecentActivity = ({ catalogue, taggableMatch, summary }: RecentActivityProps) => (
  <View>
    <TodayCard summary={summary} />
    {summary.recentMatches.length === 0 ? (
      <EmptyState icon={ListIcon} message={translate("common.noMatches")} />
    ) : (
      <SectionHeading title={translate("home.recentMatches")} />
    )}
    <RowGroup>
      {summary.recentMatches.map((match) => (
        <Fragment key={match.id}>
          <MatchRow catalogue={catalogue} match={match} formatTime={formatRecentTime} />
          {match === taggableMatch && <QuickTags match={match} />}
        </Fragment>
      ))}
    </RowGroup>
  </View>
);
